import { largestText, radius, size, space } from '@burger/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useI18n } from '../locales';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Heading, TextLimit } from './Text';
import { makeStyles, useTheme } from './theme';

type Props = PropsWithChildren<{
  visible?: boolean;
  title: string;
  /** Called by the close button, Escape and Android's back. A tap outside does nothing, so no typing is lost. */
  onDismiss: () => void;
  /** Buttons pinned under the scrolling content. */
  actions?: ReactNode;
  wide?: boolean;
}>;

export function AppDialog({ visible = true, ...props }: Props): ReactNode {
  return visible ? <OpenDialog {...props} /> : null;
}

/** Lets a dialog tell the one beneath it that it is covered. */
const CoverContext = createContext<((covered: boolean) => void) | null>(null);

// The platform's modal holds the keyboard focus inside itself and keeps the screen's contexts; Paper's does neither.
function OpenDialog({ title, onDismiss, actions, wide, children }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useI18n();
  const [covered, setCovered] = useState(false);
  const narrow = useWindowDimensions().width < size.form;
  const coverParent = use(CoverContext);
  useEffect(() => {
    coverParent?.(true);
    return () => coverParent?.(false);
  }, [coverParent]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      aria-hidden={covered && Platform.OS === 'web'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}
    >
      <View style={[StyleSheet.absoluteFill, styles.backdrop]} />
      {/* On a phone a modal is a window of its own, out of reach of the app's provider. */}
      <SafeAreaProvider>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SafeAreaView style={[styles.centre, narrow && styles.tight]}>
            <View style={[styles.dialog, wide && styles.wide]}>
              <Row style={styles.head}>
                <TextLimit value={largestText.bar}>
                  <Heading style={styles.fill}>{title}</Heading>
                </TextLimit>
                <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
              </Row>
              <Fade from="top" />
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <CoverContext value={setCovered}>
                  <TextLimit value={largestText.page}>{children}</TextLimit>
                </CoverContext>
              </ScrollView>
              <Fade from="bottom" />
              {actions ? (
                <Row wrap style={styles.actions}>
                  <TextLimit value={largestText.bar}>{actions}</TextLimit>
                </Row>
              ) : null}
            </View>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </Modal>
  );
}

/** Lies over the content's padding, so it shows only on content that scrolls under it. */
function Fade({ from }: { from: 'top' | 'bottom' }): ReactNode {
  const styles = useStyles();
  const { surface } = useTheme().colors;
  const clear = `${surface}00`;
  return (
    <LinearGradient
      colors={from === 'top' ? [surface, clear] : [clear, surface]}
      style={[styles.fade, styles[from]]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1, minWidth: 0 },
  backdrop: { backgroundColor: colors.backdrop },
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.page },
  tight: { padding: space.sm },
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
  fade: { zIndex: 1, pointerEvents: 'none' },
  top: { height: space.sm, marginBottom: -space.sm },
  bottom: { height: space.xl, marginTop: -space.xl },
  head: { paddingStart: space.xl, paddingEnd: space.md, paddingTop: space.md },
  content: { gap: space.lg, paddingHorizontal: space.xl, paddingTop: space.sm, paddingBottom: space.xl },
  actions: {
    justifyContent: 'flex-end',
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
}));
