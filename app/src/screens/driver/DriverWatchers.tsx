import type { ReactNode } from 'react';

/** Mounted above every driver screen: the place for what must run, or show, whichever screen is open. */
export function DriverWatchers(): ReactNode {
  return null;
}
