import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../components/theme';
import { useBranch } from '../queries/branch';
import { DemoBar } from '../screens/demo/DemoBar';
import { deferred } from './deferred';

const DemoControls = deferred('DemoControls', null);

/** Keeps the screens clear of the status bar, the notch and the keyboard, under the demo's bar. */
export function Frame({ fullBleed, children }: PropsWithChildren<{ fullBleed?: boolean }>): ReactNode {
  const styles = useStyles();
  const branch = useBranch().data;
  const insets = useSafeAreaInsets();
  const inset = !fullBleed || branch?.demo;
  const remaining = useMemo(
    () => (inset ? { ...insets, top: 0, left: 0, right: 0 } : insets),
    [inset, insets],
  );
  const margins = { paddingTop: insets.top, paddingHorizontal: Math.max(insets.left, insets.right) };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View role="main" style={[styles.page, inset && margins]}>
        {branch?.demo && <DemoBar branch={branch} Controls={DemoControls} />}
        <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.page } }));
