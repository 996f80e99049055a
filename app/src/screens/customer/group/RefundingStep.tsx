import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { PillButton } from '../../../components/PillButton';
import { useI18n } from '../../../locales';

type Props = {
  kind: 'withdraw' | 'leave' | 'remove' | 'cancel';
  /** Whose food and money it concerns. */
  name?: string;
  step: { isPending: boolean; error: unknown; reset: () => void };
  onConfirm: () => Promise<unknown>;
};

/** Withdrawing, leaving, removing and cancelling all send money to a balance, so each asks first. */
export function RefundingStep({ kind, name = '', step, onConfirm }: Props): ReactNode {
  const { t } = useI18n();
  const [asking, setAsking] = useState(false);
  const label = t(`groups.${kind}`);
  function close(): void {
    setAsking(false);
    step.reset();
  }
  return (
    <>
      <PillButton small variant="text" label={label} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title={label}
        message={t(`groups.refunds.${kind}`, { name })}
        confirmLabel={t(`groups.confirm.${kind}`)}
        cancelLabel={t('common.back')}
        loading={step.isPending}
        error={step.error}
        onConfirm={() => void onConfirm().then(close, () => {})}
        onDismiss={close}
      />
    </>
  );
}
