import { opacity, size, type Theme } from '@burger/theme';
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { useTheme } from '../components/theme';
import { useI18n } from '../locales';
import type { CustomerTabs, DriverTabs, Routes, StaffTabs } from './routes';

export const Stack = createNativeStackNavigator<Routes>();

/** Screens draw their own header. */
export const stackOptions = { headerShown: false };

type TabName = keyof (CustomerTabs & StaffTabs & DriverTabs);

/** Each tab's icon at rest, then when chosen. */
export const tabIcons: Record<TabName, [IconName, IconName]> = {
  Menu: ['food-outline', 'food'],
  Orders: ['receipt-text-outline', 'receipt-text'],
  Favourites: ['heart-outline', 'heart'],
  Wallet: ['wallet-outline', 'wallet'],
  Queue: ['clipboard-list-outline', 'clipboard-list'],
  PastOrders: ['history', 'history'],
  Inbox: ['chat-outline', 'chat'],
  MenuEditor: ['food-outline', 'food'],
  Offers: ['tag-outline', 'tag'],
  Takings: ['chart-box-outline', 'chart-box'],
  Branch: ['store-outline', 'store'],
  Drivers: ['moped-outline', 'moped'],
  Deliveries: ['moped-outline', 'moped'],
  Settings: ['cog-outline', 'cog'],
};

const barLook = ({ colors, type }: Theme, homeBar: number): BottomTabNavigationOptions => ({
  headerShown: false,
  tabBarLabelPosition: 'below-icon',
  tabBarHideOnKeyboard: true,
  tabBarActiveTintColor: colors.green,
  tabBarInactiveTintColor: colors.muted,
  // As in the platforms' own bars, a label keeps its size: four have to fit side by side.
  tabBarAllowFontScaling: false,
  tabBarLabelStyle: { ...type.sizeUpTo('caption', 1), flexShrink: 0 },
  tabBarButton: (props) => <PlatformPressable {...props} pressOpacity={opacity.disabled} />,
  tabBarStyle: { height: size.tabBar + homeBar },
});

export function useTabOptions(): (tab: { route: { name: TabName } }) => BottomTabNavigationOptions {
  const { t } = useI18n();
  const look = barLook(useTheme(), useSafeAreaInsets().bottom);
  return ({ route: { name } }) => ({
    ...look,
    title: t(`common.screens.${name}`),
    tabBarAccessibilityLabel: t(`common.screens.${name}`),
    tabBarIcon: ({ focused }) => (
      <Icon name={tabIcons[name][focused ? 1 : 0]} color={focused ? 'green' : 'muted'} />
    ),
  });
}
