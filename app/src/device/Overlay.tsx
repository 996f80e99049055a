import type { PropsWithChildren, ReactNode } from 'react';

/** Draws its children above the rest of the app. On a phone, coming last is enough. */
export function Overlay({ children }: PropsWithChildren): ReactNode {
  return children;
}
