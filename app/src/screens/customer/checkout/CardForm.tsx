import { TEST_CARDS, type TestCard } from '@burger/domain';
import { space } from '@burger/theme';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { CheckRow } from '../../../components/ChoiceRows';
import { FormField } from '../../../components/FormField';
import { PillButton } from '../../../components/PillButton';
import { Column, Row } from '../../../components/Stack';
import { Tag } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useTextRoom } from '../../../components/useTextRoom';
import { useI18n } from '../../../locales';
import { serverNow, useBranch } from '../../../queries/branch';
import {
  brandOf,
  formatCardNumber,
  formatExpiry,
  formatSecurityCode,
  nextField,
  type CardFields,
} from './cardRules';
import type { Payer } from './usePayer';

const ROOM_FOR_PAIR = 280;

const testResults = ['approved', 'declined', 'insufficient_funds'] as const;

function TestCards({ payer }: { payer: Payer }): ReactNode {
  const { t } = useI18n();
  const fill = (result: TestCard['result']): void => {
    payer.clearFailure();
    payer.form.reset({
      number: formatCardNumber(TEST_CARDS.find((card) => card.result === result)?.number ?? ''),
      expiry: formatExpiry(`12/${serverNow().getUTCFullYear() + 3}`),
      cvc: '123',
      name: 'Test Customer',
    });
  };
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted">
        {t('checkout.card.testCards')}
      </Text>
      <Row wrap gap="xs">
        {testResults.map((result) => (
          <PillButton
            key={result}
            small
            variant="secondary"
            label={t(`checkout.card.test.${result}`)}
            aria-label={t('checkout.card.testCard', { kind: t(`checkout.card.test.${result}`) })}
            style={styles.testCard}
            onPress={() => fill(result)}
          />
        ))}
      </Row>
    </Column>
  );
}

export function CardForm({ payer }: { payer: Payer }): ReactNode {
  const { t } = useI18n();
  const { control, setValue, setFocus, getValues, formState } = payer.form;
  const brand = brandOf(useWatch({ control, name: 'number' }));
  const demo = useBranch().data?.demo;
  const half = useTextRoom() >= ROOM_FOR_PAIR ? styles.half : styles.whole;
  const digits = (name: keyof CardFields, format: (typed: string) => string) =>
    ({
      control,
      name,
      ltr: true,
      inputMode: 'numeric',
      onChangeText(typed: string) {
        setValue(name, format(typed), { shouldValidate: formState.isSubmitted });
        payer.clearFailure();
        // A phone's number pad has no key for moving on.
        const next = nextField(getValues(), name, serverNow());
        if (next) setFocus(next);
      },
    }) as const;
  return (
    <Column gap="md">
      {demo && <TestCards payer={payer} />}
      <FormField
        {...digits('number', formatCardNumber)}
        label={t('checkout.card.number')}
        autoComplete="cc-number"
        trailing={brand && <Tag label={t(`receipt.brands.${brand}`)} tone="info" />}
      />
      <Row wrap gap="md" style={styles.pair}>
        <FormField
          {...digits('expiry', formatExpiry)}
          label={t('checkout.card.expiry')}
          placeholder="MM/YY"
          autoComplete="cc-exp"
          style={half}
        />
        <FormField
          {...digits('cvc', formatSecurityCode)}
          label={t('checkout.card.code')}
          placeholder="CVV"
          autoComplete="cc-csc"
          style={half}
        />
      </Row>
      <FormField
        ltr
        control={control}
        name="name"
        label={t('checkout.card.name')}
        autoComplete="cc-name"
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={payer.clearFailure}
      />
      <CheckRow
        label={t('checkout.card.save')}
        description={t('checkout.card.saveHelp')}
        checked={payer.saveCard}
        onChange={payer.setSaveCard}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
  whole: { width: '100%' },
  testCard: { flexGrow: 1, paddingHorizontal: space.sm },
});
