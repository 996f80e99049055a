import type { OrderStatus } from '@burger/domain';
import { radius, size, space, statusTones, type Tone } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useI18n } from '../locales';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';

type TagProps = { label: string; tone?: Tone; icon?: IconName };

/** A small coloured label. It takes its own width inside a Row. */
export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} tone={tone} size={size.iconSmall} />}
      <Text variant="caption" bold tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

export function StatusPill({ status }: { status: OrderStatus }): ReactNode {
  const { t } = useI18n();
  return <Tag label={t(`common.status.${status}`)} tone={statusTones[status]} />;
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.dialog,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
});
