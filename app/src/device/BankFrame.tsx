import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

export type BankFrameProps = {
  url: string;
  title: string;
  returnUrl: string;
  onLoad: () => void;
  /** The page did not load, or a phone discarded it while the payer was in another app. */
  onFail: () => void;
  /** Called with the address that the bank sent the payer back to. */
  onReturn: (address: string) => void;
};

export function BankFrame({ url, title, returnUrl, onLoad, onFail, onReturn }: BankFrameProps): ReactNode {
  return (
    <WebView
      accessibilityLabel={title}
      source={{ uri: url }}
      onLoad={onLoad}
      onError={onFail}
      onContentProcessDidTerminate={onFail}
      onRenderProcessGone={onFail}
      onNavigationStateChange={(page) => page.url.startsWith(returnUrl) && onReturn(page.url)}
    />
  );
}
