import { useEffect, useRef, type ReactNode } from 'react';
import type { BankFrameProps } from './BankFrame';

export function BankFrame({ url, title, onLoad, onFail, onReturn }: BankFrameProps): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    const listen = ({ source, origin, data }: MessageEvent): void => {
      const page = frame.current?.contentWindow;
      if (page && source === page && origin === location.origin && data === 'payment-return') {
        onReturn(page.location.href);
      }
    };
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [onReturn]);
  // A frame also reports a load when it shows the browser's error page.
  const loaded = (): void => (navigator.onLine ? onLoad() : onFail());
  return <iframe ref={frame} src={url} title={title} onLoad={loaded} style={{ flex: 1, border: 0 }} />;
}
