import type { SavedCard } from '@burger/domain';
import { useState, type ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { cardName } from '../../../components/cardNames';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useI18n } from '../../../locales';
import { useDeleteCard, useSavedCards } from '../../../queries/payments';

function SavedCardRow({ card: { id, brand, lastFour, month, year } }: { card: SavedCard }): ReactNode {
  const { t } = useI18n();
  const removal = useDeleteCard();
  const [asking, setAsking] = useState(false);
  const name = cardName(t, brand, lastFour);
  return (
    <Card>
      <ListRow
        icon="credit-card-outline"
        label={name}
        description={t('wallet.cards.expires', { date: `${String(month).padStart(2, '0')}/${year}` })}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t('common.removeNamed', { name })}
            onPress={() => setAsking(true)}
          />
        }
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('wallet.cards.removeTitle')}
        message={name}
        confirmLabel={t('common.remove')}
        loading={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate(id)}
        onDismiss={() => setAsking(false)}
      />
    </Card>
  );
}

export function SavedCardsScreen(): ReactNode {
  const { t } = useI18n();
  const query = useSavedCards();
  return (
    <Screen title={t('common.screens.SavedCards')}>
      <QueryState query={query}>
        {(cards) =>
          cards.length === 0 ? (
            <EmptyState
              icon="credit-card-outline"
              title={t('wallet.cards.none')}
              message={t('wallet.cards.noneHelp')}
            />
          ) : (
            cards.map((card) => <SavedCardRow key={card.id} card={card} />)
          )
        }
      </QueryState>
    </Screen>
  );
}
