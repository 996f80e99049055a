import { DEFAULT_PREP_MINUTES, limits, type Order } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FilterPills } from '../../../components/FilterPills';
import { Row } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useStaffMove } from './useStaffMove';

const usualMinutes = [10, 15, 20, 30, 45];
const STEP = 5;

export function AcceptDialog({ order, onClose }: { order: Order; onClose: () => void }): ReactNode {
  const { t } = useI18n();
  const [prepMinutes, setPrepMinutes] = useState(DEFAULT_PREP_MINUTES);
  const move = useStaffMove(order, onClose);
  const label = t('staff.accept.minutes');
  return (
    <ConfirmDialog
      title={t('staff.accept.title', { number: order.number })}
      message={t('staff.accept.help')}
      confirmLabel={t('staff.accept.confirm')}
      cancelLabel={t('common.back')}
      loading={move.pending}
      error={move.error}
      onConfirm={() => move.send({ status: 'accepted', prepMinutes })}
      onDismiss={onClose}
    >
      <FilterPills
        wrap
        label={label}
        options={usualMinutes.map((value) => ({ value, label: t('staff.accept.short', { minutes: value }) }))}
        value={prepMinutes}
        onChange={setPrepMinutes}
      />
      <Row spread wrap>
        <Text bold>{label}</Text>
        <Stepper
          label={label}
          value={prepMinutes}
          onChange={setPrepMinutes}
          min={STEP}
          max={limits.prepMinutes}
          step={STEP}
        />
      </Row>
    </ConfirmDialog>
  );
}
