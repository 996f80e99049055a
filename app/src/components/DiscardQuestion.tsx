import type { ReactNode } from 'react';
import { useI18n } from '../locales';
import { ConfirmDialog } from './ConfirmDialog';

export function DiscardQuestion({
  onDiscard,
  onKeep,
}: {
  onDiscard: () => void;
  onKeep: () => void;
}): ReactNode {
  const { t } = useI18n();
  return (
    <ConfirmDialog
      danger
      title={t('common.discardTitle')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onDiscard}
      onDismiss={onKeep}
    />
  );
}
