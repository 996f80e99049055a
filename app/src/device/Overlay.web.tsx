import type { PropsWithChildren, ReactNode } from 'react';
import { createPortal } from 'react-dom';

const ABOVE_DIALOGS = 10_000;

export function Overlay({ children }: PropsWithChildren): ReactNode {
  return createPortal(
    <div style={{ position: 'fixed', insetInline: 0, top: 0, zIndex: ABOVE_DIALOGS }}>{children}</div>,
    document.body,
  );
}
