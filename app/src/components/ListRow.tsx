import { opacity, radius, size, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Partial<Omit<TouchableProps, 'children'>> & {
  label: string;
  description?: string;
  icon?: IconName;
  /** Drawn first, where an icon will not do. */
  leading?: ReactNode;
  /** Quiet text at the end, such as the current choice or a price. */
  value?: ReactNode;
  /** Drawn last. A row that can be pressed has a chevron here by default. */
  trailing?: ReactNode;
  danger?: boolean;
};

export function ListRow({
  label,
  description,
  icon,
  leading,
  value,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="muted" />,
  danger,
  style,
  ...rest
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={danger ? 'error' : 'green'} />}
      <Row fill wrap style={styles.words}>
        <Column style={styles.names}>
          <Text color={danger ? 'error' : 'text'}>{label}</Text>
          {description ? (
            <Text variant="label" color="muted">
              {description}
            </Text>
          ) : null}
        </Column>
        {value ? (
          <Text variant="label" color="muted">
            {value}
          </Text>
        ) : null}
      </Row>
      {trailing}
    </>
  );
  if (!onPress) {
    return (
      <View testID={rest.testID} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={[styles.row, rest.disabled && styles.disabled, style]} {...rest}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingVertical: space.sm,
    // The ripple reaches a little past the text, which stays in line with its neighbours.
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.photo,
  },
  words: { columnGap: space.md, rowGap: 0 },
  // A long value moves under the label rather than squeeze it.
  names: { flex: 1, minWidth: '50%' },
  disabled: { opacity: opacity.disabled },
});
