import { radius, size, space, type Tone } from '@burger/theme';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useI18n } from '../locales';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

export type Action = { label: string; onPress: () => void };

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Banner({ message, title, tone = 'info', icon, action, style, testID }: Props): ReactNode {
  const { tones } = useTheme();
  const urgent = tone === 'danger' || tone === 'warning';
  return (
    <Row
      gap="md"
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      testID={testID}
      style={[styles.banner, { backgroundColor: tones[tone].fill }, style]}
    >
      <Icon name={icon ?? (urgent ? 'alert-circle-outline' : 'information-outline')} tone={tone} />
      <Row fill wrap style={styles.body}>
        <Column style={styles.words}>
          {title ? (
            <Text variant="label" bold tone={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="label" tone={tone}>
            {message}
          </Text>
        </Column>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" bold tone={tone} style={styles.link}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

/** A failed call in the user's language, or nothing while `error` is empty. */
export function ErrorBanner({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactNode {
  const { t, errorText } = useI18n();
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      message={errorText(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: size.target, paddingHorizontal: space.md, borderRadius: radius.photo },
  body: { rowGap: 0, justifyContent: 'flex-end' },
  words: { flex: 1, minWidth: '55%', paddingVertical: space.sm },
  action: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.small,
  },
  link: { textDecorationLine: 'underline' },
});
