import { radius, size, space } from '@burger/theme';
import { useState, type ComponentType, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PillButton } from '../../components/PillButton';
import { makeStyles } from '../../components/theme';
import { useI18n } from '../../locales';
import { useBranch } from '../../queries/branch';
import { useAppDispatch, useAppSelector } from '../../store';
import { settingsChanged } from '../../store/settings';
import type { CodeStepProps } from './CodeStep';
import { DemoAccounts } from './DemoAccounts';
import { NameStep } from './NameStep';
import { PhoneStep, type SentCode } from './PhoneStep';
import { Shapes } from './Shapes';
import { Wordmark } from './Wordmark';

function LanguageSwitch(): ReactNode {
  const styles = useStyles();
  const { t, locale } = useI18n();
  const dispatch = useAppDispatch();
  return (
    <PillButton
      small
      variant="secondary"
      icon="translate"
      label={t('signIn.otherLanguage')}
      onPress={() => dispatch(settingsChanged({ locale: locale === 'ar' ? 'en' : 'ar' }))}
      style={styles.language}
    />
  );
}

/** On the web the code's boxes arrive later, since their library brings all of react-native-web with it. */
type Props = { CodeStep: ComponentType<CodeStepProps>; prefetchCodeStep: () => void };

function PhoneAndCode({ CodeStep, prefetchCodeStep }: Props): ReactNode {
  const demo = useBranch().data?.demo;
  const [sent, setSent] = useState<SentCode>();
  const [awaitingCode, setAwaitingCode] = useState(false);
  function onSent(code: SentCode): void {
    setSent(code);
    setAwaitingCode(true);
  }
  if (sent && awaitingCode)
    return <CodeStep sent={sent} onSent={onSent} onChangePhone={() => setAwaitingCode(false)} />;
  return (
    <>
      <PhoneStep lastSent={sent} onTyping={prefetchCodeStep} onSent={onSent} />
      {demo && <DemoAccounts />}
    </>
  );
}

export function WelcomeScreen(props: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const needsName = useAppSelector((state) => state.session.user !== null);
  return (
    <View style={styles.page}>
      <Shapes />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingTop: top + space.page, paddingBottom: bottom + space.xl },
        ]}
      >
        <LanguageSwitch />
        <View style={styles.centre}>
          <Wordmark />
          <View style={styles.sheet}>{needsName ? <NameStep /> : <PhoneAndCode {...props} />}</View>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: space.page },
  language: { alignSelf: 'flex-start', borderWidth: 0 },
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    gap: space.xl,
    width: '100%',
    maxWidth: size.form,
  },
  sheet: { gap: space.lg, padding: space.xl, borderRadius: radius.dialog, backgroundColor: colors.page },
}));
