import { riyadhWallClock, type Takings } from '@burger/domain';
import { size, space } from '@burger/theme';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { PillButton } from '../../../components/PillButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Column, Row } from '../../../components/Stack';
import { Heading, Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useServerNow } from '../../../queries/branch';
import { useTakings } from '../../../queries/staff';
import { RefundRow } from '../refunds/RefundRow';
import { TakingsFigures } from './TakingsFigures';

function Refunds({ title, refunds }: { title: string; refunds: Takings['refunds'] }): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Card role="group" aria-label={title} style={styles.refunds}>
      <Heading>{title}</Heading>
      {refunds.length === 0 && <Text color="muted">{t('staff.takings.noRefunds')}</Text>}
      {refunds.map(({ orderId, orderNumber, method, byName, ...refund }) => (
        <Row key={refund.id} wrap>
          <Column style={styles.refund}>
            <RefundRow refund={refund} method={method} byName={byName} />
          </Column>
          {orderId && orderNumber ? (
            <PillButton
              small
              variant="text"
              label={t('common.orderNumber', { number: orderNumber })}
              onPress={() => navigation.navigate('StaffOrder', { orderId })}
            />
          ) : null}
        </Row>
      ))}
    </Card>
  );
}

function Shift({ takings }: { takings: Takings }): ReactNode {
  const { t } = useI18n();
  const reversals = takings.refunds.filter(({ cause }) => cause === 'reversal');
  return (
    <>
      <TakingsFigures takings={takings} />
      <Refunds
        title={t('staff.refund.heading')}
        refunds={takings.refunds.filter(({ cause }) => cause !== 'reversal')}
      />
      {reversals.length > 0 && <Refunds title={t('staff.takings.reversals')} refunds={reversals} />}
    </>
  );
}

export function TakingsScreen(): ReactNode {
  const { t, date: dayOf } = useI18n();
  const [date, setDate] = useState<string>();
  const takings = useTakings(date, useIsFocused());
  const now = +useServerNow();
  const shift = takings.data;
  const step = (days: number): void =>
    setDate(shift && riyadhWallClock(shift.from).add(days, 'day').format('YYYY-MM-DD'));
  const steps = (
    <Row>
      {date && (
        <PillButton
          small
          variant="text"
          label={t('staff.takings.current')}
          onPress={() => setDate(undefined)}
        />
      )}
      <IconButton
        icon="chevron-left"
        fill="surface"
        label={t('staff.takings.previous')}
        disabled={!shift}
        onPress={() => step(-1)}
      />
      <IconButton
        icon="chevron-right"
        fill="surface"
        label={t('staff.takings.next')}
        disabled={!shift || Date.parse(shift.to) > now}
        onPress={() => step(1)}
      />
    </Row>
  );
  return (
    <Screen
      title={t('common.screens.Takings')}
      subtitle={shift && t('staff.takings.shift', { from: dayOf(shift.from) })}
      actions={steps}
    >
      <QueryState query={takings}>{(data) => <Shift takings={data} />}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  refunds: { gap: space.xl },
  refund: { flexGrow: 1, flexShrink: 1, flexBasis: size.ticket },
});
