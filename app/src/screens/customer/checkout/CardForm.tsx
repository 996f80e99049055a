import { TEST_CARDS, type TestCard } from '@burger/domain';
import { StyleSheet } from 'react-native';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { CheckRow } from '../../../components/ChoiceRows';
import { FormField } from '../../../components/FormField';
import { PillButton } from '../../../components/PillButton';
import { Column, Row } from '../../../components/Stack';
import { Tag } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { serverNow, useBranch } from '../../../queries/branch';
import {
  brandOf,
  formatCardNumber,
  formatExpiry,
  formatSecurityCode,
  type CardFields,
  type CheckedCard,
} from './cardRules';

export type CardFormState = UseFormReturn<CardFields, unknown, CheckedCard>;

const testResults = ['approved', 'declined', 'insufficient_funds'] as const;

function TestCards({ form }: { form: CardFormState }): ReactNode {
  const { t } = useI18n();
  const fill = (result: TestCard['result']): void =>
    form.reset({
      number: formatCardNumber(TEST_CARDS.find((card) => card.result === result)?.number ?? ''),
      expiry: formatExpiry(`12/${serverNow().getUTCFullYear() + 3}`),
      cvc: '123',
      name: 'Test Customer',
    });
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted">
        {t('checkout.card.testCards')}
      </Text>
      <Row wrap>
        {testResults.map((result) => (
          <PillButton
            key={result}
            small
            variant="secondary"
            label={t(`checkout.card.test.${result}`)}
            onPress={() => fill(result)}
          />
        ))}
      </Row>
    </Column>
  );
}

type Props = { form: CardFormState; save: boolean; onSaveChange: (save: boolean) => void };

export function CardForm({ form, save, onSaveChange }: Props): ReactNode {
  const { t } = useI18n();
  const { control, setValue, formState } = form;
  const brand = brandOf(useWatch({ control, name: 'number' }));
  const demo = useBranch().data?.demo;
  const digits = (name: keyof CardFields, format: (typed: string) => string) =>
    ({
      control,
      name,
      ltr: true,
      inputMode: 'numeric',
      onChangeText: (typed: string) =>
        setValue(name, format(typed), { shouldValidate: formState.isSubmitted }),
    }) as const;
  return (
    <Column gap="md">
      {demo && <TestCards form={form} />}
      <FormField
        {...digits('number', formatCardNumber)}
        label={t('checkout.card.number')}
        autoComplete="cc-number"
        trailing={brand && <Tag label={t(`receipt.brands.${brand}`)} tone="info" />}
      />
      <Row gap="md" style={styles.pair}>
        <FormField
          {...digits('expiry', formatExpiry)}
          label={t('checkout.card.expiry')}
          placeholder="MM/YY"
          autoComplete="cc-exp"
          style={styles.half}
        />
        <FormField
          {...digits('cvc', formatSecurityCode)}
          label={t('checkout.card.code')}
          placeholder="CVV"
          autoComplete="cc-csc"
          style={styles.half}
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
      />
      <CheckRow
        label={t('checkout.card.save')}
        description={t('checkout.card.saveHelp')}
        checked={save}
        onChange={onSaveChange}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, half: { flex: 1 } });
