import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Loading } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { useI18n } from '../locales';
import { useAfterFirstScreen } from '../queries/firstScreen';
import { ItemScreen } from '../screens/customer/item/ItemScreen';
import { MenuScreen } from '../screens/customer/menu/MenuScreen';
import { deferred } from './deferred';
import { Stack, stackOptions, useTabOptions } from './options';
import type { CustomerTabs } from './routes';

const Tab = createBottomTabNavigator<CustomerTabs>();

/** Stands in for a screen whose code is on its way, so that a slow connection still leaves a way back. */
function Arriving(): ReactNode {
  const { t } = useI18n();
  const { name } = useRoute<RouteProp<Record<keyof typeof later, undefined>>>();
  return (
    <Screen title={t(`common.screens.${name}`)}>
      <Loading />
    </Screen>
  );
}

const arriving: ReactNode = <Arriving />;

const later = {
  Orders: deferred('OrdersScreen', arriving),
  Favourites: deferred('FavouritesScreen', arriving),
  Wallet: deferred('WalletScreen', arriving),
  Cart: deferred('CartScreen', arriving),
  Checkout: deferred('CheckoutScreen', arriving),
  Tracking: deferred('TrackingScreen', arriving),
  Receipt: deferred('ReceiptScreen', arriving),
  AddressPicker: deferred('AddressPickerScreen', arriving),
  Addresses: deferred('AddressesScreen', arriving),
  SavedCards: deferred('SavedCardsScreen', arriving),
  Group: deferred('GroupScreen', arriving),
  JoinGroup: deferred('JoinGroupScreen', arriving),
  AccountData: deferred('AccountDataScreen', arriving),
  Settings: deferred('SettingsScreen', arriving),
  Chat: deferred('ChatScreen', arriving),
};

const GroupBar = deferred('GroupBar', null);
const CartShortcut = deferred('CartShortcut', null);

function Shortcuts(): ReactNode {
  return useAfterFirstScreen() && Platform.OS === 'web' && <CartShortcut />;
}

function TabBar(props: BottomTabBarProps): ReactNode {
  const started = useAfterFirstScreen();
  return (
    <>
      {started && <GroupBar />}
      <BottomTabBar {...props} />
    </>
  );
}

function Tabs(): ReactNode {
  return (
    <>
      <Shortcuts />
      <Tab.Navigator screenOptions={useTabOptions()} tabBar={(props) => <TabBar {...props} />}>
        <Tab.Screen name="Menu" component={MenuScreen} />
        <Tab.Screen name="Orders" component={later.Orders} />
        <Tab.Screen name="Favourites" component={later.Favourites} />
        <Tab.Screen name="Wallet" component={later.Wallet} />
      </Tab.Navigator>
    </>
  );
}

export function CustomerNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Item" component={ItemScreen} />
      <Stack.Screen name="Cart" component={later.Cart} />
      <Stack.Screen name="Checkout" component={later.Checkout} />
      <Stack.Screen name="Tracking" component={later.Tracking} />
      <Stack.Screen name="Receipt" component={later.Receipt} />
      <Stack.Screen name="AddressPicker" component={later.AddressPicker} />
      <Stack.Screen name="Addresses" component={later.Addresses} />
      <Stack.Screen name="SavedCards" component={later.SavedCards} />
      <Stack.Screen name="Group" component={later.Group} />
      <Stack.Screen name="JoinGroup" component={later.JoinGroup} />
      <Stack.Screen name="AccountData" component={later.AccountData} />
      <Stack.Screen name="Settings" component={later.Settings} />
      <Stack.Screen name="Chat" component={later.Chat} />
    </Stack.Navigator>
  );
}
