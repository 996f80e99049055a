import { sum, type Order } from '@burger/domain';
import { statusTones } from '@burger/theme';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DeliveryMap } from '../../components/DeliveryMap';
import { Door } from '../../components/Door';
import { IconButton } from '../../components/IconButton';
import { inlinePhone } from '../../components/inlinePhone';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { StatusPill } from '../../components/StatusPill';
import { Heading, Text } from '../../components/Text';
import { useHandOff } from '../../components/useHandOff';
import { dial } from '../../device/handOff';
import { useI18n } from '../../locales';
import { NextStep } from './NextStep';

function Contact({ name, phone, note }: { name: string; phone: string; note?: string }): ReactNode {
  const { t } = useI18n();
  const handOff = useHandOff();
  return (
    <ListRow
      icon={note ? 'gift-outline' : 'account-outline'}
      label={name}
      description={[inlinePhone(phone), note].filter(Boolean).join(' · ')}
      trailing={
        <IconButton
          icon="phone-outline"
          fill="tint"
          label={t('driver.callNamed', { name })}
          onPress={() => handOff(dial(phone))}
        />
      }
    />
  );
}

export function DeliveryCard({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const { address, customer, recipientName, recipientPhone, giftNote } = order;
  return (
    <Card stripe={statusTones[order.status]} testID={`delivery-${order.number}`}>
      <Row spread wrap>
        <Heading>{t('common.orderNumber', { number: order.number })}</Heading>
        <StatusPill status={order.status} />
      </Row>
      <Text variant="label" color="muted">
        {t('common.items', { count: sum(order.lines.map(({ qty }) => qty)) })} · {t('driver.paid')}
      </Text>

      {address && <Door address={address} />}
      {recipientName && recipientPhone ? (
        <Contact name={recipientName} phone={recipientPhone} note={t('driver.recipient')} />
      ) : null}
      {giftNote ? <Banner tone="ready" icon="gift-outline" message={giftNote} /> : null}
      {customer?.phone ? <Contact name={customer.name} phone={customer.phone} /> : null}
      <NextStep order={order} />
      <DeliveryMap order={order} />
    </Card>
  );
}
