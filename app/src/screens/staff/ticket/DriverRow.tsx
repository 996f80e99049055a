import { isActive, type Order } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { AppDialog } from '../../../components/AppDialog';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { RadioRow } from '../../../components/ChoiceRows';
import { inlinePhone } from '../../../components/inlinePhone';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Column } from '../../../components/Stack';
import { useI18n } from '../../../locales';
import { useAssignDriver, useDrivers, useQueue } from '../../../queries/staff';

function DriverDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const { t } = useI18n();
  const drivers = useDrivers();
  const queue = useQueue().data ?? [];
  const assign = useAssignDriver();
  const title = t('staff.assign.title', { number: order.number });
  const choice = (driverId: string | null) => ({
    checked: driverId === order.driverId,
    disabled: assign.isPending,
    onPress: () => assign.mutate({ orderId: order.id, driverId }, { onSuccess: onClose }),
  });
  return (
    <AppDialog title={title} onDismiss={onClose}>
      <QueryState query={drivers}>
        {(people) =>
          people.length === 0 ? (
            <Banner message={t('staff.assign.noDrivers')} />
          ) : (
            <Column role="radiogroup" aria-label={title}>
              {people.map(({ id, name, phone }) => (
                <RadioRow
                  key={id}
                  label={name || inlinePhone(phone ?? '')}
                  description={t('staff.assign.load', {
                    total: queue.filter((other) => other.driverId === id).length,
                  })}
                  {...choice(id)}
                />
              ))}
              <RadioRow label={t('staff.assign.nobody')} {...choice(null)} />
            </Column>
          )
        }
      </QueryState>
      <ErrorBanner error={assign.error} />
    </AppDialog>
  );
}

/** Who takes a delivery, and where. Until it is finished, a press changes the driver. */
export function DriverRow({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const [choosing, setChoosing] = useState(false);
  const active = isActive(order.status);
  const unassigned = t(active ? 'staff.assign.action' : 'staff.assign.nobody');
  return (
    <>
      <ListRow
        icon="moped-outline"
        label={order.driver ? order.driver.name || t('common.roles.driver') : unassigned}
        description={order.address?.line || order.address?.label}
        danger={active && !order.driver}
        onPress={active ? () => setChoosing(true) : undefined}
      />
      {choosing && <DriverDialog order={order} onClose={() => setChoosing(false)} />}
    </>
  );
}
