import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

export type BankFrameProps = {
  url: string;
  title: string;
  returnUrl: string;
  /** Called with the address that the bank sent the payer back to. */
  onReturn?: (address: string) => void;
};

export function BankFrame({ url, title, returnUrl, onReturn }: BankFrameProps): ReactNode {
  return (
    <WebView
      startInLoadingState
      aria-label={title}
      source={{ uri: url }}
      onNavigationStateChange={(page) => page.url.startsWith(returnUrl) && onReturn?.(page.url)}
    />
  );
}
