import type { ReactNode } from 'react';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import { BankFrame } from '../../../device/BankFrame';
import { useI18n } from '../../../locales';
import { bankReturnUrl } from '../../../queries/checkout';

type Props = {
  url: string;
  note?: string;
  cancelling?: boolean;
  error?: unknown;
  onCancel: () => void;
  onReturn?: (address: string) => void;
};

/** The bank's 3-D Secure page. */
export function BankPage({ url, note, cancelling, error, onCancel, onReturn }: Props): ReactNode {
  const { t } = useI18n();
  const title = t('checkout.bank.title');
  const foot = (
    <>
      {note ? <Banner message={note} /> : null}
      <ErrorBanner error={error} />
      <PillButton
        variant="secondary"
        label={t('checkout.bank.cancel')}
        loading={cancelling}
        onPress={onCancel}
      />
    </>
  );
  return (
    <Screen title={title} scroll={false} onBack={onCancel} foot={foot}>
      <BankFrame url={url} title={title} returnUrl={bankReturnUrl} onReturn={onReturn} />
    </Screen>
  );
}
