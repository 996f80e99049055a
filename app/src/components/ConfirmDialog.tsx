import type { PropsWithChildren, ReactNode } from 'react';
import { useI18n } from '../locales';
import { AppDialog } from './AppDialog';
import { ErrorBanner } from './Banner';
import { PillButton } from './PillButton';
import { Text } from './Text';

type Props = PropsWithChildren<{
  visible?: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  loading?: boolean;
  /** The confirmed call's failure, shown inside the dialog. */
  error?: unknown;
  onConfirm: () => void;
  onDismiss: () => void;
}>;

export function ConfirmDialog(props: Props): ReactNode {
  const { t } = useI18n();
  const {
    visible,
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    danger,
    onDismiss,
  } = props;
  const actions = (
    <>
      <PillButton small variant="secondary" label={cancelLabel} onPress={onDismiss} />
      <PillButton
        small
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        loading={props.loading}
        onPress={props.onConfirm}
      />
    </>
  );
  return (
    <AppDialog visible={visible} title={title} onDismiss={onDismiss} actions={actions}>
      {message ? <Text color="muted">{message}</Text> : null}
      {props.children}
      <ErrorBanner error={props.error} />
    </AppDialog>
  );
}
