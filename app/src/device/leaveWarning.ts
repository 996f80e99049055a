/** A phone gives an app no say in being closed. */
export const useLeaveWarning = (_unsaved: boolean): void => undefined;
