import { useEffect, useRef, type ReactNode } from 'react';
import type { BankFrameProps } from './BankFrame';

export function BankFrame({ url, title, onReturn }: BankFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    const listen = ({ source, origin, data }: MessageEvent): void => {
      const page = frame.current?.contentWindow;
      if (page && source === page && origin === location.origin && data === 'payment-return') {
        onReturn?.(page.location.href);
      }
    };
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onReturn]);
  return <iframe ref={frame} src={url} title={title} style={{ flex: 1, border: 0 }} />;
}
