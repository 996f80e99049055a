import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { ItemScreen } from '../screens/customer/item/ItemScreen';
import { MenuScreen } from '../screens/customer/menu/MenuScreen';
import { deferred } from './deferred';
import { Stack, stackOptions, useTabOptions } from './options';
import type { CustomerTabs } from './routes';
import { useAfterFirstScreen } from '../queries/firstScreen';

const Tab = createBottomTabNavigator<CustomerTabs>();

const later = {
  Orders: deferred('OrdersScreen'),
  Favourites: deferred('FavouritesScreen'),
  Wallet: deferred('WalletScreen'),
  Cart: deferred('CartScreen'),
  Checkout: deferred('CheckoutScreen'),
  Tracking: deferred('TrackingScreen'),
  Receipt: deferred('ReceiptScreen'),
  AddressPicker: deferred('AddressPickerScreen'),
  Addresses: deferred('AddressesScreen'),
  SavedCards: deferred('SavedCardsScreen'),
  Group: deferred('GroupScreen'),
  JoinGroup: deferred('JoinGroupScreen'),
  AccountData: deferred('AccountDataScreen'),
  Settings: deferred('SettingsScreen'),
  Chat: deferred('ChatScreen'),
};

const GroupBar = deferred('GroupBar', null);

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
    <Tab.Navigator screenOptions={useTabOptions()} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Menu" component={MenuScreen} />
      <Tab.Screen name="Orders" component={later.Orders} />
      <Tab.Screen name="Favourites" component={later.Favourites} />
      <Tab.Screen name="Wallet" component={later.Wallet} />
    </Tab.Navigator>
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
