import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { PillButton } from '../../../components/PillButton';
import { Loading } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { BankFrame } from '../../../device/BankFrame';
import { useI18n } from '../../../locales';
import { bankReturnUrl } from '../../../queries/checkout';

type Props = {
  url: string;
  note?: string;
  cancelling?: boolean;
  /** Why cancelling failed. */
  error?: unknown;
  onCancel: () => void;
  onReturn: (address: string) => void;
};

/** The bank's 3-D Secure page. */
export function BankPage({ url, note, cancelling, error, onCancel, onReturn }: Props): ReactNode {
  const { t } = useI18n();
  const [page, setPage] = useState<'loading' | 'shown' | 'failed'>('loading');
  const [reloads, setReloads] = useState(0);
  // Every way back cancels the payment. If that fails, the next one leaves it to be followed from outside.
  usePreventRemove(!error, onCancel);

  const title = t('checkout.bank.title');
  const reload = {
    label: t('checkout.bank.reload'),
    onPress() {
      setPage('loading');
      setReloads(reloads + 1);
    },
  };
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
    <Screen title={title} scroll={false} actions={<IconButton icon="refresh" {...reload} />} foot={foot}>
      {page === 'failed' ? (
        <EmptyState icon="cloud-alert-outline" title={t('checkout.bank.failed')} action={reload} />
      ) : (
        <BankFrame
          key={reloads}
          url={url}
          title={title}
          returnUrl={bankReturnUrl}
          onLoad={() => setPage('shown')}
          onFail={() => setPage('failed')}
          onReturn={onReturn}
        />
      )}
      {page === 'loading' && (
        <View style={[StyleSheet.absoluteFill, styles.seeThrough]}>
          <Loading />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ seeThrough: { pointerEvents: 'none' } });
