import type { ReactNode } from 'react';

/** Mounted above every staff screen: the place for what must run, or show, whichever screen is open. */
export function StaffWatchers(): ReactNode {
  return null;
}
