import { useState, type ReactNode } from 'react';
import { ErrorBanner } from '../../components/Banner';
import { PillButton } from '../../components/PillButton';
import { Heading } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useI18n } from '../../locales';
import { signOut, useUpdateMe } from '../../queries/me';

export function NameStep(): ReactNode {
  const { t, errorText } = useI18n();
  const [name, setName] = useState('');
  const save = useUpdateMe();
  const submit = (): void => save.mutate({ name });
  // The server holds the rule for names, and its refusal belongs beside the field.
  const refusal = save.error?.isRefusal ? save.error : undefined;
  return (
    <>
      <Heading>{t('signIn.nameTitle')}</Heading>
      <TextField
        autoFocus
        icon="account-outline"
        label={t('signIn.name')}
        hint={t('signIn.nameHint')}
        error={refusal && errorText(refusal)}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
      />
      {!refusal && <ErrorBanner error={save.error} onRetry={submit} />}
      <PillButton label={t('common.continue')} loading={save.isPending} onPress={submit} />
      <PillButton small variant="text" label={t('signIn.changePhone')} onPress={signOut} />
    </>
  );
}
