import { driverInputSchema } from '@burger/domain/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FormField } from '../../../components/FormField';
import { useI18n } from '../../../locales';
import { useAddDriver } from '../../../queries/staff';

export function AddDriverDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useI18n();
  const add = useAddDriver();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(driverInputSchema),
    defaultValues: { phone: '', name: '' },
  });
  const submit = handleSubmit((driver) => add.mutate(driver, { onSuccess: onClose }));
  return (
    <ConfirmDialog
      title={t('staff.drivers.add')}
      message={t('staff.drivers.addHelp')}
      confirmLabel={t('common.add')}
      loading={add.isPending}
      error={add.error}
      onConfirm={() => void submit()}
      onDismiss={onClose}
    >
      <FormField ltr control={control} name="phone" inputMode="tel" label={t('staff.drivers.phone')} />
      <FormField
        control={control}
        name="name"
        label={t('staff.drivers.name')}
        onSubmitEditing={() => void submit()}
      />
    </ConfirmDialog>
  );
}
