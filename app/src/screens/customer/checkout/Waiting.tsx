import { SECOND } from '@burger/domain';
import { size } from '@burger/theme';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ErrorBanner } from '../../../components/Banner';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import { Column } from '../../../components/Stack';
import { Heading, Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme';
import { useI18n } from '../../../locales';
import { askAgain, useCancelAttempt } from '../../../queries/checkout';
import { useOnline } from '../../../queries/connection';
import type { Attempt } from '../../../store/payment';
import { BankPage } from './BankPage';

const SLOW_AFTER = 6 * SECOND;

function useSituation(): 'sending' | 'slow' | 'lost' {
  const online = useOnline();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER);
    return () => clearTimeout(timer);
  }, []);
  if (!online) return 'lost';
  return slow ? 'slow' : 'sending';
}

/** `wayOut` is offered once the answer is slow. */
function Confirming({ wayOut }: { wayOut: ReactNode }): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const situation = useSituation();
  return (
    <Screen title={t('common.screens.Checkout')} foot={situation === 'slow' && wayOut}>
      <Column fill gap="md" role="status" aria-live="polite" style={styles.centre}>
        <ActivityIndicator aria-hidden size="large" color={colors.green} />
        <Heading align="center">{t(`checkout.waiting.${situation}.title`)}</Heading>
        <Text color="muted" align="center">
          {t(`checkout.waiting.${situation}.help`)}
        </Text>
      </Column>
    </Screen>
  );
}

/** Takes the form's place until the payment's end is known, so it cannot be sent twice. */
export function Waiting({ attempt: { key, id, actionUrl } }: { attempt: Attempt }): ReactNode {
  const { t } = useI18n();
  const [backFromBank, setBackFromBank] = useState(false);
  const { mutate, isPending, error } = useCancelAttempt(key);

  if (id && actionUrl && !backFromBank) {
    const onReturn = (): void => {
      setBackFromBank(true);
      askAgain();
    };
    return (
      <BankPage
        url={actionUrl}
        cancelling={isPending}
        error={error}
        onCancel={() => mutate(id)}
        onReturn={onReturn}
      />
    );
  }
  const wayOut = id && (
    <>
      <ErrorBanner error={error} />
      <PillButton
        variant="secondary"
        label={t('checkout.bank.cancel')}
        loading={isPending}
        onPress={() => mutate(id)}
      />
    </>
  );
  return <Confirming wayOut={wayOut} />;
}

const styles = StyleSheet.create({
  centre: { justifyContent: 'center', alignSelf: 'center', maxWidth: size.form },
});
