import type { Scheme } from '@burger/theme';

/** On a phone the status bar and each keyboard are told by their own props. */
export const applyColorScheme = (_scheme: Scheme): void => undefined;
