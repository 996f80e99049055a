import { userPatchSchema } from '@burger/domain/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FormField } from '../../../components/FormField';
import { useI18n } from '../../../locales';
import { useMe, useUpdateMe } from '../../../queries/me';

export function NameDialog({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useI18n();
  const { name } = useMe();
  const update = useUpdateMe();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(userPatchSchema),
    defaultValues: { name },
  });
  const save = (): void => void handleSubmit((patch) => update.mutate(patch, { onSuccess: onDismiss }))();
  return (
    <ConfirmDialog
      title={t('settings.editName')}
      confirmLabel={t('common.save')}
      loading={update.isPending}
      error={update.error}
      onConfirm={save}
      onDismiss={onDismiss}
    >
      <FormField
        autoFocus
        control={control}
        name="name"
        label={t('signIn.name')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={save}
      />
    </ConfirmDialog>
  );
}
