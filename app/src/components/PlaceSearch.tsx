import type { Place } from '@burger/domain';
import debounce from 'lodash.debounce';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ErrorBanner } from './Banner';
import { ListRow } from './ListRow';
import { Loading } from './QueryState';
import { SearchField } from './SearchField';
import { Column } from './Stack';
import { Text } from './Text';
import { useI18n } from '../locales';
import { isolated } from '../locales/isolated';
import { usePlaces } from '../queries/addresses';

const TYPING_PAUSE = 250;
const MOST_SHOWN = 5;

type Props = { onChoose: (place: Place) => void };

function Matches({ search, onChoose }: Props & { search: string }): ReactNode {
  const { t, name } = useI18n();
  const { data, error, refetch } = usePlaces(search);
  if (error) return <ErrorBanner error={error} onRetry={() => void refetch()} />;
  if (!data) return <Loading />;
  if (data.length === 0)
    return (
      <Text role="status" variant="label" color="muted">
        {t('delivery.noPlaces')}
      </Text>
    );
  return data
    .slice(0, MOST_SHOWN)
    .map((place) => (
      <ListRow
        key={place.nameEn}
        icon={place.approximate ? 'map-marker-radius-outline' : 'map-marker-outline'}
        label={isolated(name(place))}
        description={t(place.approximate ? 'delivery.approximate' : 'delivery.exact')}
        onPress={() => onChoose(place)}
      />
    ));
}

export function PlaceSearch({ onChoose }: Props): ReactNode {
  const { t } = useI18n();
  const [typed, setTyped] = useState('');
  const [{ search, erasing }, setSearch] = useState({ search: '', erasing: false });
  const [searchSoon] = useState(() => debounce(setSearch, TYPING_PAUSE));
  useEffect(() => () => searchSoon.cancel(), [searchSoon]);

  // Coordinates leave nothing to choose, and people go straight from pasting them to Save.
  // Half-erased ones still parse, as a place streets away.
  const { data, isPlaceholderData } = usePlaces(search);
  const exact = erasing || isPlaceholderData ? undefined : data?.find(({ approximate }) => !approximate);
  const goTo = useEffectEvent(onChoose);
  useEffect(() => {
    if (exact) goTo(exact);
  }, [exact]);

  function type(text: string): void {
    setTyped(text);
    searchSoon({ search: text.trim(), erasing: typed.includes(text) });
    if (!text) searchSoon.flush();
  }
  function choose(place: Place): void {
    type('');
    Keyboard.dismiss();
    onChoose(place);
  }
  return (
    <Column gap="xs">
      <SearchField label={t('delivery.search')} value={typed} onChangeText={type} />
      {search ? <Matches search={search} onChoose={choose} /> : null}
    </Column>
  );
}
