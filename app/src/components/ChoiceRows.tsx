import { radius, size, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { makeStyles } from './theme';

type RowProps = Omit<ListRowProps, 'onPress' | 'trailing'> & { checked: boolean };
type ToggleProps = RowProps & { onChange: (checked: boolean) => void };

/** Put these inside a view with `role="radiogroup"` and a label. */
export function RadioRow({ checked, ...row }: RowProps & { onPress: () => void }): ReactNode {
  const mark = (
    <Icon name={checked ? 'radiobox-marked' : 'radiobox-blank'} color={checked ? 'green' : 'outline'} />
  );
  return <ListRow role="radio" aria-checked={checked} trailing={mark} {...row} />;
}

export function CheckRow({ checked, onChange, ...row }: ToggleProps): ReactNode {
  const mark = (
    <Icon
      name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={checked ? 'green' : 'outline'}
    />
  );
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      trailing={mark}
      onPress={() => onChange(!checked)}
      {...row}
    />
  );
}

export function SwitchRow({ checked, onChange, ...row }: ToggleProps): ReactNode {
  const styles = useStyles();
  // Drawn rather than a real switch, which would be a second control inside the row.
  const mark = (
    <View style={[styles.track, checked && styles.trackOn]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={checked}
      trailing={mark}
      onPress={() => onChange(!checked)}
      {...row}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    width: size.control,
    padding: space.xs,
    borderRadius: radius.pill,
    alignItems: 'flex-start',
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.green },
  thumb: { width: size.icon, height: size.icon, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
