import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useI18n } from '../locales';
import { useBranch } from '../queries/branch';
import { useIsPassOffered, useOpenPass } from '../queries/stamps';
import { ErrorBanner } from './Banner';
import { PillButton } from './PillButton';
import { Column } from './Stack';
import { Text } from './Text';

export function AddToWalletButton(): ReactNode {
  const { t } = useI18n();
  const offered = useIsPassOffered();
  const open = useOpenPass();
  const isDemo = useBranch().data?.demo;
  if (!offered || Platform.OS === 'android') return null;
  return (
    <Column gap="xs">
      <PillButton
        variant="secondary"
        icon="wallet-plus-outline"
        label={t('stamps.addToWallet')}
        loading={open.isPending}
        onPress={() => open.mutate()}
      />
      {isDemo && (
        <Text variant="caption" color="muted" align="center">
          {t('stamps.demoPass')}
        </Text>
      )}
      <ErrorBanner error={open.error} />
    </Column>
  );
}
