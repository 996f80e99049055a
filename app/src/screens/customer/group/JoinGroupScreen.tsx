import { useEffect, useState, type ReactNode } from 'react';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useI18n } from '../../../locales';
import type { ScreenProps } from '../../../navigation/routes';
import { useJoinGroup } from '../../../queries/groups';

export function JoinGroupScreen({ navigation, route }: ScreenProps<'JoinGroup'>): ReactNode {
  const { t, errorText } = useI18n();
  const [code, setCode] = useState(route.params?.code ?? '');
  const { mutate, data: joined, error, isPending } = useJoinGroup();
  const refusal = error?.code === 'not_found' ? t('groups.unknownCode') : error && errorText(error);

  useEffect(() => {
    if (joined) navigation.replace('Group', { groupId: joined.id });
  }, [joined, navigation]);

  return (
    <Screen
      title={t('common.screens.JoinGroup')}
      foot={<PillButton label={t('groups.join')} loading={isPending} onPress={() => mutate(code)} />}
    >
      <TextField
        ltr
        label={t('groups.code')}
        hint={t('groups.codeHelp')}
        error={refusal ?? undefined}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => mutate(code)}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
