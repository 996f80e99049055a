import type { Branch } from '@burger/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/ChoiceRows';
import { PillButton } from '../../../components/PillButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/toast';
import { useI18n } from '../../../locales';
import { useBranch } from '../../../queries/branch';
import { useEditBranch } from '../../../queries/editor';
import { BranchFields } from './BranchFields';
import { branchFormSchema, branchValues, withoutUnmovedPin } from './branchForm';

export function BranchScreen(): ReactNode {
  const { t } = useI18n();
  const branch = useBranch();
  if (branch.data) return <BranchEditor branch={branch.data} />;
  return (
    <Screen title={t('common.screens.Branch')}>
      <QueryState query={branch}>{() => null}</QueryState>
    </Screen>
  );
}

function BranchEditor({ branch }: { branch: Branch }): ReactNode {
  const { t, errorText } = useI18n();
  const save = useEditBranch();
  // A change from another device arrives in the fields that were not touched here.
  const form = useForm({
    resolver: zodResolver(branchFormSchema),
    values: branchValues(branch),
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, errors } = useFormState({ control: form.control });
  const submit = form.handleSubmit((settings) =>
    save.mutate(withoutUnmovedPin(settings, branch), {
      onSuccess: () => {
        form.reset(branchValues({ ...branch, ...settings }), { keepDirtyValues: false });
        showToast({ message: t('common.saved') });
      },
    }),
  );
  const foot = (
    <>
      <ErrorBanner error={Object.keys(errors).length > 0 ? 'invalid_input' : save.error} />
      <PillButton label={t('common.save')} loading={save.isPending} onPress={submit} />
    </>
  );
  return (
    <Screen
      title={t('common.screens.Branch')}
      subtitle={isDirty ? t('editor.branch.unsaved') : undefined}
      foot={foot}
    >
      {!branch.isSetUp && <Banner tone="warning" message={errorText('branch_not_set_up')} />}
      <PauseCard paused={branch.isPaused} />
      <FormProvider {...form}>
        <BranchFields />
      </FormProvider>
    </Screen>
  );
}

function PauseCard({ paused }: { paused: boolean }): ReactNode {
  const { t } = useI18n();
  const pause = useEditBranch();
  return (
    <Card stripe={paused ? 'warning' : undefined}>
      <SwitchRow
        label={t('editor.branch.pause')}
        description={t('editor.branch.pauseHint')}
        checked={paused}
        disabled={pause.isPending}
        onChange={(isPaused) => pause.mutate({ isPaused })}
      />
      <ErrorBanner error={pause.error} />
    </Card>
  );
}
