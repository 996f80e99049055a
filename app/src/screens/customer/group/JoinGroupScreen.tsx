import { parseGroupCode } from '@burger/domain';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useI18n } from '../../../locales';
import type { Routes, ScreenProps } from '../../../navigation/routes';
import { useJoinGroup } from '../../../queries/groups';

/** A link only fills in the code. Joining shows one's name to the group, so it waits for a tap. */
function JoinForm({ linked }: { linked: string }): ReactNode {
  const { t, errorText } = useI18n();
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const [code, setCode] = useState(parseGroupCode(linked) ?? linked);
  const { mutate, reset, data: joined, error, isPending } = useJoinGroup();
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
        hint={linked ? undefined : t('groups.codeHelp')}
        error={refusal ?? undefined}
        value={code}
        onChangeText={(typed) => {
          setCode(typed);
          reset();
        }}
        onSubmitEditing={() => mutate(code)}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <EmptyState
        icon="account-group-outline"
        title={t('groups.together')}
        message={t('groups.howItWorks')}
      />
    </Screen>
  );
}

export function JoinGroupScreen({ route }: ScreenProps<'JoinGroup'>): ReactNode {
  const linked = route.params?.code ?? '';
  return <JoinForm key={linked} linked={linked} />;
}
