import { largestText, size, space } from '@burger/theme';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { Platform, ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusReturn } from '../device/focusReturn';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader, type HeaderProps } from './ScreenHeader';
import { TextLimit } from './Text';
import { makeStyles } from './theme';

type Props = PropsWithChildren<HeaderProps> & {
  /** Replaces the usual header. With neither this nor a title there is none. */
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard and the home bar. */
  foot?: ReactNode;
  /** Turn off for a screen that holds its own list or map: the content then fills the page, unpadded. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** For staff boards, which use more of a wide display. */
  wide?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
};

// A browser keeps a tab that was left in the page, where the keyboard would still reach its buttons.
const outOfReach = Platform.select<object>({ web: { visibility: 'hidden' } });

/** The app's frame keeps every screen clear of the status bar, the notch and the keyboard. */
export function Screen({
  header,
  foot,
  scroll = true,
  scrollRef,
  wide,
  contentStyle,
  children,
  ...headerProps
}: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const focused = useIsFocused();
  const focusReturn = useFocusReturn(focused);
  const column = [styles.column, wide && styles.wide];
  return (
    <View
      {...focusReturn}
      style={[styles.page, !inTabs && { paddingBottom: bottom }, !focused && outOfReach]}
    >
      <View style={column}>
        <TextLimit value={largestText.bar}>
          {header ?? (headerProps.title !== undefined && <ScreenHeader {...headerProps} />)}
          <OfflineBanner />
        </TextLimit>
      </View>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill, contentStyle]}>{children}</View>
      )}
      {foot ? (
        <View style={styles.footEdge}>
          <View style={[column, styles.foot]}>
            <TextLimit value={largestText.bar}>{foot}</TextLimit>
          </View>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  wide: { maxWidth: size.wideContent },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  footEdge: { borderTopWidth: size.hairline, borderColor: colors.hairline },
  foot: { gap: space.sm, paddingHorizontal: space.page, paddingVertical: space.md },
}));
