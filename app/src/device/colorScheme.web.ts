import type { Scheme } from '@burger/theme';

/** The browser draws focus rings and scroll bars to suit it. */
export function applyColorScheme(scheme: Scheme): void {
  document.documentElement.style.colorScheme = scheme;
}
