import type { Offer } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { offerTerms } from '../../../components/offerTerms';
import { PillButton } from '../../../components/PillButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { Tag } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { useI18n } from '../../../locales';
import { useServerNow } from '../../../queries/branch';
import { useAllOffers } from '../../../queries/editor';
import { RecordList } from '../editing/RecordList';
import { RecordRow } from '../editing/RecordRow';
import { OfferDialog } from './OfferDialog';

const stageTones = { running: 'success', scheduled: 'info', ended: 'neutral', hidden: 'warning' } as const;

function stageOf({ active, startsAt, endsAt }: Offer, now: Date): keyof typeof stageTones {
  if (now >= new Date(endsAt)) return 'ended';
  if (!active) return 'hidden';
  return now < new Date(startsAt) ? 'scheduled' : 'running';
}

export function OffersScreen(): ReactNode {
  const { t } = useI18n();
  const offers = useAllOffers();
  const [edited, setEdited] = useState<Partial<Offer>>();
  const add = <PillButton small icon="plus" label={t('editor.offers.add')} onPress={() => setEdited({})} />;
  return (
    <Screen title={t('common.screens.Offers')} actions={add} scroll={false}>
      <QueryState query={offers}>
        {(data) => (
          <RecordList
            data={data}
            ListEmptyComponent={
              <EmptyState
                icon="tag-outline"
                title={t('editor.offers.empty')}
                message={t('editor.offers.emptyHelp')}
              />
            }
            renderItem={({ item }) => <OfferRow offer={item} onEdit={() => setEdited(item)} />}
          />
        )}
      </QueryState>
      {edited && <OfferDialog offer={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}

function OfferRow({ offer, onEdit }: { offer: Offer; onEdit: () => void }): ReactNode {
  const i18n = useI18n();
  const { t, localised, dateTime } = i18n;
  const stage = stageOf(offer, useServerNow());
  const period = (
    <Row wrap>
      <Tag label={t(`editor.offers.stages.${stage}`)} tone={stageTones[stage]} />
      <Text variant="caption" color="muted">
        {t('editor.offers.between', { start: dateTime(offer.startsAt), end: dateTime(offer.endsAt) })}
      </Text>
    </Row>
  );
  return (
    <RecordRow
      title={localised(offer, 'title')}
      detail={offerTerms(offer, i18n)}
      photoKey={offer.photoKey}
      tag={period}
      onEdit={onEdit}
    />
  );
}
