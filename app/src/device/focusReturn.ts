/** A phone's screen reader keeps its own place. */
export const useFocusReturn = (_shown: boolean): object => ({});
