import { radius, size, space } from '@burger/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useI18n } from '../locales';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Heading } from './Text';
import { makeStyles } from './theme';

type Props = PropsWithChildren<{
  visible?: boolean;
  title: string;
  /** Called by the close button, Escape and Android's back. A tap outside does nothing, so no typing is lost. */
  onDismiss: () => void;
  /** Buttons pinned under the scrolling content. */
  actions?: ReactNode;
  wide?: boolean;
}>;

// The platform's modal holds the keyboard focus inside itself and keeps the screen's contexts; Paper's does neither.
export function AppDialog({ visible = true, title, onDismiss, actions, wide, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useI18n();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View style={[StyleSheet.absoluteFill, styles.backdrop]} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.centre}>
          <View style={[styles.dialog, wide && styles.wide]}>
            <Row style={styles.head}>
              <Heading style={styles.fill}>{title}</Heading>
              <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
            {actions ? (
              <Row wrap style={styles.actions}>
                {actions}
              </Row>
            ) : null}
          </View>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.page },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.dialog,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  wide: { maxWidth: size.content },
  head: { paddingStart: space.xl, paddingEnd: space.md, paddingTop: space.md },
  content: { gap: space.lg, paddingHorizontal: space.xl, paddingTop: space.sm, paddingBottom: space.xl },
  actions: {
    justifyContent: 'flex-end',
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
}));
