// A phone runs one copy of the app, so nothing else writes to its storage.
export const onSavedElsewhere: (key: string, listener: () => void, signal: AbortSignal) => void = () =>
  undefined;

export const onTabFocus: (listener: () => void, signal: AbortSignal) => void = () => undefined;
