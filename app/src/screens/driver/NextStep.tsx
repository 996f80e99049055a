import type { Order } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { Banner, ErrorBanner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { PillButton } from '../../components/PillButton';
import { useI18n } from '../../locales';
import { useBranch } from '../../queries/branch';
import { useMoveOrder } from '../../queries/orders';
import { useLocationSharing } from './LocationSharing';

function PickUp({ order: { id } }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const move = useMoveOrder();
  return (
    <>
      <ErrorBanner error={move.error} />
      <PillButton
        label={t('driver.pickedUp')}
        loading={move.isPending}
        onPress={() => move.mutate({ id, status: 'out_for_delivery' })}
      />
    </>
  );
}

function HandOver({ order: { id, number, address } }: { order: Order }): ReactNode {
  const { t } = useI18n();
  const move = useMoveOrder();
  const branch = useBranch().data;
  const { simulate } = useLocationSharing();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <PillButton label={t('driver.delivered')} onPress={() => setAsking(true)} />
      {branch?.demo && address && (
        <PillButton
          small
          variant="text"
          label={t('driver.simulate')}
          onPress={() => simulate?.({ orderId: id, from: branch, to: address })}
        />
      )}
      {asking && (
        <ConfirmDialog
          title={t('driver.deliveredTitle', { number })}
          message={t('driver.deliveredHelp')}
          confirmLabel={t('driver.confirmDelivered')}
          loading={move.isPending}
          error={move.error}
          onConfirm={() => move.mutate({ id, status: 'completed' })}
          onDismiss={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function NextStep({ order }: { order: Order }): ReactNode {
  const { t } = useI18n();
  if (order.status === 'ready') return <PickUp order={order} />;
  if (order.status === 'out_for_delivery') return <HandOver order={order} />;
  return <Banner tone="neutral" icon="chef-hat" message={t('driver.notReady')} />;
}
