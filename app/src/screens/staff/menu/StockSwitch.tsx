import type { AvailabilityInput, Option } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import type { Stocked } from '../../../api/editor';
import { AppDialog } from '../../../components/AppDialog';
import { ErrorBanner } from '../../../components/Banner';
import { SwitchRow } from '../../../components/ChoiceRows';
import { PillButton } from '../../../components/PillButton';
import { Row } from '../../../components/Stack';
import { Tag } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { useI18n } from '../../../locales';
import { useSetAvailability } from '../../../queries/editor';
import { useIsWide } from '../useIsWide';

type Stock = Pick<Option, 'id' | 'nameAr' | 'nameEn' | 'available' | 'soldOutUntil'>;

export function SoldOutTag({ record }: { record: Stock }): ReactNode {
  const { t, dateTime } = useI18n();
  if (record.available) return null;
  const { soldOutUntil } = record;
  return (
    <Row>
      <Tag
        tone="danger"
        label={
          soldOutUntil ? t('editor.stock.backAt', { time: dateTime(soldOutUntil) }) : t('common.soldOut')
        }
      />
    </Row>
  );
}

/** Switching on is immediate; switching off asks for how long. */
export function StockSwitch({
  collection,
  record,
}: Pick<Stocked, 'collection'> & { record: Stock }): ReactNode {
  const { t, name, errorText } = useI18n();
  const change = useSetAvailability();
  const [asking, setAsking] = useState(false);
  const wide = useIsWide();
  const target = { collection, id: record.id };

  const close = (): void => {
    setAsking(false);
    change.reset();
  };
  const restock = (): void =>
    change.mutate(
      { ...target, available: true },
      { onError: (error) => showToast({ kind: 'error', message: errorText(error) }), onSettled: close },
    );
  const sellOut = (untilNextOpening: AvailabilityInput['untilNextOpening']) => ({
    loading: change.isPending && change.variables.untilNextOpening === untilNextOpening,
    onPress: () => change.mutate({ ...target, available: false, untilNextOpening }, { onSuccess: close }),
  });

  return (
    <>
      {wide && record.available && (
        <Text aria-hidden variant="label" color="muted">
          {t('editor.stock.onSale')}
        </Text>
      )}
      <SwitchRow
        label=""
        aria-label={t('editor.stock.available', { name: name(record) })}
        checked={record.available}
        onChange={(on) => (on ? restock() : setAsking(true))}
      />
      <AppDialog
        visible={asking}
        title={t('editor.stock.question', { name: name(record) })}
        onDismiss={close}
      >
        <PillButton label={t('editor.stock.untilOpening')} {...sellOut(true)} />
        <PillButton variant="secondary" label={t('editor.stock.untilSwitched')} {...sellOut(false)} />
        <ErrorBanner error={change.error} />
      </AppDialog>
    </>
  );
}
