import { isCalledOff, statusPath, type Order, type OrderStatus } from '@burger/domain';
import { size, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../components/theme';
import { useI18n } from '../../../locales';

function Mark({ status, reached }: { status: OrderStatus; reached: boolean }): ReactNode {
  if (isCalledOff(status)) return <Icon name="close-circle" color="error" />;
  return reached ? (
    <Icon name="check-circle" color="green" />
  ) : (
    <Icon name="circle-outline" color="outline" />
  );
}

export function Timeline({ order }: { order: Order }): ReactNode {
  const styles = useStyles();
  const { t, time } = useI18n();
  const steps = isCalledOff(order.status)
    ? order.timeline.map((step) => step.status)
    : statusPath(order.fulfilment);
  return (
    <Card role="list" aria-label={t('orders.progress')} style={styles.card}>
      {steps.map((status, index) => {
        const at = order.timeline.find((step) => step.status === status)?.at;
        return (
          <View key={status} role="listitem">
            {index > 0 && <View style={[styles.link, at !== undefined && styles.passed]} />}
            <Row gap="md">
              <View>
                <Mark status={status} reached={at !== undefined} />
              </View>
              <Text bold={status === order.status} color={at ? 'text' : 'muted'} style={styles.name}>
                {t(`common.status.${status}`)}
              </Text>
              {at && (
                <Text variant="label" color="muted">
                  {time(at)}
                </Text>
              )}
            </Row>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 0 },
  link: {
    width: size.hairline * 2,
    height: space.lg,
    marginStart: size.icon / 2 - size.hairline,
    backgroundColor: colors.hairline,
  },
  passed: { backgroundColor: colors.green },
  name: { flex: 1 },
}));
