import { isOrderable, type MenuItem } from '@burger/domain';
import { size } from '@burger/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FavouriteButton } from '../../../components/FavouriteButton';
import { ListRow } from '../../../components/ListRow';
import { Photo } from '../../../components/Photo';
import { Column, Row } from '../../../components/Stack';
import { Tag } from '../../../components/StatusPill';
import { useI18n } from '../../../locales';

export function FavouriteItem({ item }: { item: MenuItem }): ReactNode {
  const { t, name, money } = useI18n();
  const navigation = useNavigation();
  return (
    <Row>
      <Column fill>
        <ListRow
          testID="favourite"
          leading={<Photo photoKey={item.photoKey} size={size.thumbnail} />}
          label={name(item)}
          description={money(item.priceHalalas)}
          trailing={isOrderable(item) ? null : <Tag label={t('common.soldOut')} />}
          onPress={() => navigation.navigate('Item', { itemId: item.id })}
        />
      </Column>
      <FavouriteButton itemId={item.id} />
    </Row>
  );
}
