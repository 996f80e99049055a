import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useI18n } from '../../../locales';
import { useDeleteAccount } from '../../../queries/privacy';

/** Asks a second time, naming the amount, if the server says that a balance would be lost. */
export function DeleteAccountDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t, money } = useI18n();
  const [balance, setBalance] = useState<number>();
  const deletion = useDeleteAccount();
  const forfeitBalance = balance !== undefined;
  const amount = money(balance ?? 0);

  const confirm = (): void =>
    deletion.mutate(
      { forfeitBalance },
      {
        onError: ({ code, details }) => {
          if (code === 'balance_remains') setBalance(details.balanceHalalas);
        },
      },
    );

  return (
    <ConfirmDialog
      danger
      title={forfeitBalance ? t('settings.delete.balanceTitle', { amount }) : t('settings.delete.title')}
      message={t(forfeitBalance ? 'settings.delete.balanceMessage' : 'settings.delete.message')}
      confirmLabel={forfeitBalance ? t('settings.delete.forfeit', { amount }) : t('settings.delete.action')}
      loading={deletion.isPending}
      error={deletion.error?.code === 'balance_remains' ? undefined : deletion.error}
      onConfirm={confirm}
      onDismiss={onDismiss}
    />
  );
}
