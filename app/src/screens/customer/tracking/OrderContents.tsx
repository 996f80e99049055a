import type { Order } from '@burger/domain';
import type { ReactNode } from 'react';
import { AmountRow } from '../../../components/AmountRow';
import { Card } from '../../../components/Card';
import { describeAddress } from '../../../components/describeAddress';
import { LineChoices } from '../../../components/LineChoices';
import { LinesByPerson } from '../../../components/LinesByPerson';
import { ListRow } from '../../../components/ListRow';
import { Column } from '../../../components/Stack';
import { Heading } from '../../../components/Text';
import { TotalsRows } from '../../../components/TotalsRows';
import { useI18n } from '../../../locales';
import { useBranch } from '../../../queries/branch';

function Handover({ order: { fulfilment, address, recipientName, giftNote } }: { order: Order }): ReactNode {
  const i18n = useI18n();
  const { t, name } = i18n;
  const { data: branch } = useBranch();
  const pickup = fulfilment === 'pickup';
  const destination = address ? describeAddress(address, i18n) || address.label : undefined;
  return (
    <Column>
      <ListRow
        icon={pickup ? 'storefront-outline' : 'map-marker-outline'}
        label={t(`common.fulfilment.${fulfilment}`)}
        description={pickup ? branch && name(branch) : destination}
      />
      {recipientName && (
        <ListRow
          icon="gift-outline"
          label={t('orders.giftFor', { name: recipientName })}
          description={giftNote ?? undefined}
        />
      )}
    </Column>
  );
}

export function OrderContents({ order }: { order: Order }): ReactNode {
  const { t, name } = useI18n();
  return (
    <>
      <Card>
        <Heading>{t('common.screens.Tracking')}</Heading>
        <LinesByPerson lines={order.lines}>
          {(line) => (
            <Column>
              <AmountRow
                label={t('orders.line', { qty: line.qty, name: name(line) })}
                amount={line.lineTotal}
              />
              <LineChoices line={line} />
            </Column>
          )}
        </LinesByPerson>
        <Handover order={order} />
      </Card>
      <Card>
        <TotalsRows totals={order} />
      </Card>
    </>
  );
}
