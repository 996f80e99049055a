import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useI18n } from '../../../locales';
import { useDeleteAccount } from '../../../queries/privacy';

/** Asks a second time, naming the amount, if the server says that a balance would be lost. */
export function DeleteAccountDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t, money } = useI18n();
  const [balance, setBalance] = useState(0);
  const deletion = useDeleteAccount();
  const forfeits = balance > 0;
  const amount = money(balance);

  const confirm = (): void =>
    deletion.mutate(
      { forfeitHalalas: balance },
      {
        onError: ({ code, details }) => {
          if (code === 'balance_remains') setBalance(details.balanceHalalas ?? 0);
        },
      },
    );

  return (
    <ConfirmDialog
      danger
      title={forfeits ? t('settings.delete.balanceTitle', { amount }) : t('settings.delete.title')}
      message={t(forfeits ? 'settings.delete.balanceMessage' : 'settings.delete.message')}
      confirmLabel={forfeits ? t('settings.delete.forfeit', { amount }) : t('settings.delete.action')}
      loading={deletion.isPending}
      error={deletion.error?.code === 'balance_remains' ? undefined : deletion.error}
      onConfirm={confirm}
      onDismiss={onDismiss}
    />
  );
}
