import { largestText, radius, size, space } from '@burger/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Overlay } from '../device/Overlay';
import type { Action } from './Banner';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text, TextLimit } from './Text';
import { makeStyles } from './theme';
import { Touchable } from './Touchable';

type Notice = {
  message: string;
  title?: string;
  kind?: 'success' | 'info' | 'error';
  action?: Action;
  /** Called when the toast itself is tapped. */
  onPress?: () => void;
};

const icons = { success: 'check-circle', info: 'bell-outline', error: 'alert-circle' } as const;

export function showToast(notice: Notice): void {
  const needsTime = notice.action ?? notice.onPress ?? notice.kind === 'error';
  Toast.show({ type: 'notice', props: notice, visibilityTime: needsTime ? 7000 : 3000 });
}

function NoticeCard({ message, title, kind = 'success', action, onPress }: Notice): ReactNode {
  const styles = useStyles();
  const closeThen = (next?: () => void) => () => {
    Toast.hide();
    next?.();
  };
  return (
    <View style={styles.frame}>
      <Row role="alert" aria-live="polite" style={styles.card}>
        <Touchable onPress={closeThen(onPress)} style={styles.body}>
          <Icon name={icons[kind]} color={kind === 'error' ? 'accent' : 'inverseAction'} />
          <Column fill>
            {title ? (
              <Text variant="label" bold color="onInverse">
                {title}
              </Text>
            ) : null}
            <Text variant="label" color="onInverse">
              {message}
            </Text>
          </Column>
        </Touchable>
        {action && (
          <Touchable onPress={closeThen(action.onPress)} style={styles.action}>
            <Text variant="label" bold color="inverseAction">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const config: ToastConfig = {
  notice: ({ isVisible, props }) =>
    isVisible ? (
      <TextLimit value={largestText.bar}>
        <NoticeCard {...props} />
      </TextLimit>
    ) : null,
};

/** Toasts come from the top, where they cover neither the pinned button nor the keyboard. */
export function Toasts(): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Overlay>
      <Toast config={config} topOffset={top + space.sm} />
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { width: '100%', maxWidth: size.dialog, paddingHorizontal: space.page },
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.inverse },
  // The card would clip a focus ring drawn outside its buttons.
  body: {
    outlineOffset: -space.xs,
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
  },
  action: {
    outlineOffset: -space.xs,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
}));
