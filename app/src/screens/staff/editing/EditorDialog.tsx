import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Collection, Inputs } from '../../../api/editor';
import { AppDialog } from '../../../components/AppDialog';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { DiscardQuestion } from '../../../components/DiscardQuestion';
import { PillButton } from '../../../components/PillButton';
import { showToast } from '../../../components/toast';
import { useLeaveWarning } from '../../../device/leaveWarning';
import { useI18n } from '../../../locales';
import { useDeleteRecord, useSaveRecord } from '../../../queries/editor';
import { useIsUploadingPhoto } from '../../../queries/media';
import { FormProblem } from './FormProblem';

type Props<Name extends Collection, Values extends FieldValues> = PropsWithChildren<{
  collection: Name;
  /** Left out for a new record. */
  id: string | undefined;
  form: UseFormReturn<Values, unknown, Inputs[Name]>;
  wide?: boolean;
  onSaved?: (input: Inputs[Name]) => void;
  onClose: () => void;
}>;

/** Saves or deletes one record, and asks before it drops what was typed. */
export function EditorDialog<Name extends Collection, Values extends FieldValues>({
  collection,
  id,
  form,
  wide,
  onSaved,
  onClose,
  children,
}: Props<Name, Values>): ReactNode {
  const { t } = useI18n();
  const save = useSaveRecord(collection, id);
  const uploading = useIsUploadingPhoto();
  const { isDirty } = useFormState({ control: form.control });
  const [question, setQuestion] = useState<'discard' | 'delete'>();
  const kind: Collection = collection;
  const unsaved = isDirty || uploading;
  useLeaveWarning(unsaved);

  const saved = (_: unknown, input: Inputs[Name]): void => {
    showToast({ message: t('common.saved') });
    onSaved?.(input);
    onClose();
  };
  const submit = form.handleSubmit((input) => save.mutate(input, { onSuccess: saved }));
  const dismiss = (): void => (unsaved ? setQuestion('discard') : onClose());
  const keepEditing = (): void => setQuestion(undefined);

  const actions = (
    <>
      <View style={styles.wholeLine}>
        <FormProblem saveError={save.error} />
      </View>
      {id && (
        <PillButton
          small
          variant="danger"
          label={t('common.delete')}
          onPress={() => setQuestion('delete')}
          style={styles.apart}
        />
      )}
      <PillButton small variant="secondary" label={t('common.cancel')} onPress={dismiss} />
      <PillButton
        small
        label={t('common.save')}
        loading={save.isPending}
        disabled={uploading}
        onPress={submit}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <AppDialog
        wide={wide}
        title={t(`editor.${kind}.${id ? 'edit' : 'add'}`)}
        onDismiss={dismiss}
        actions={actions}
      >
        {children}
        {question === 'discard' && <DiscardQuestion onDiscard={onClose} onKeep={keepEditing} />}
        {id && question === 'delete' && (
          <DeleteQuestion collection={collection} id={id} onDeleted={onClose} onDismiss={keepEditing} />
        )}
      </AppDialog>
    </FormProvider>
  );
}

type DeleteProps = { collection: Collection; id: string; onDeleted: () => void; onDismiss: () => void };

function DeleteQuestion({ collection, id, onDeleted, onDismiss }: DeleteProps): ReactNode {
  const { t } = useI18n();
  const deletion = useDeleteRecord(collection);
  return (
    <ConfirmDialog
      danger
      title={t(`editor.${collection}.deleteTitle`)}
      message={t(`editor.${collection}.deleteHelp`)}
      confirmLabel={t('common.delete')}
      loading={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(id, { onSuccess: onDeleted })}
      onDismiss={onDismiss}
    />
  );
}

const styles = StyleSheet.create({ wholeLine: { width: '100%' }, apart: { marginEnd: 'auto' } });
