import { radius, size } from '@burger/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useI18n } from '../locales';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { makeStyles } from './theme';

type Props = {
  /** What is being counted, for screen readers: "Quantity", or an item's name. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  disabled?: boolean;
};

export function Stepper({ label, value, onChange, min, max, step = 1, disabled }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useI18n();
  return (
    <View role="group" aria-label={label} style={styles.pill}>
      <IconButton
        icon="minus"
        color="green"
        label={t('common.decrease', { name: label })}
        disabled={disabled || value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text bold align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        color="green"
        label={t('common.increase', { name: label })}
        disabled={disabled || value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  value: { minWidth: size.icon },
}));
