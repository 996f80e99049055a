import { size } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useI18n } from '../../../locales';

const scale = [1, 2, 3, 4, 5];

export function Stars({ stars }: { stars: number }): ReactNode {
  const { t } = useI18n();
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('orders.rating.given', { stars })}
      style={styles.centred}
    >
      {scale.map((star) => (
        <Icon key={star} name={star <= stars ? 'star' : 'star-outline'} color="green" size={size.iconSmall} />
      ))}
    </Row>
  );
}

export function StarPicker({
  stars,
  onChange,
}: {
  stars: number;
  onChange: (stars: number) => void;
}): ReactNode {
  const { t } = useI18n();
  return (
    <Row gap="xs" role="radiogroup" aria-label={t('orders.rating.title')} style={styles.centred}>
      {scale.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-checked={star === stars}
          aria-label={t('orders.rating.stars', { count: star })}
          onPress={() => onChange(star)}
        >
          <Icon name={star <= stars ? 'star' : 'star-outline'} color="green" size={size.target} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
