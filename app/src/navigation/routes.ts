import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PayTarget } from '../store/payment';

export type CustomerTabs = Record<'Menu' | 'Orders' | 'Favourites' | 'Wallet', undefined>;

export type StaffTabs = Record<
  'Queue' | 'PastOrders' | 'Inbox' | 'MenuEditor' | 'Offers' | 'Takings' | 'Branch' | 'Drivers' | 'Settings',
  undefined
>;

export type DriverTabs = Record<'Deliveries' | 'Settings', undefined>;

/** Every stack screen. A role's navigator registers only its own. */
export type Routes = {
  Tabs: NavigatorScreenParams<CustomerTabs> | undefined;
  Item: { itemId: string; lineKey?: string };
  Cart: undefined;
  Checkout: PayTarget;
  Tracking: { orderId: string };
  Receipt: { orderId: string };
  AddressPicker: { addressId?: string } | undefined;
  Addresses: undefined;
  SavedCards: undefined;
  Group: { groupId: string };
  JoinGroup: { code?: string } | undefined;
  AccountData: undefined;
  Settings: undefined;
  Chat: { orderId: string };
  Board: NavigatorScreenParams<StaffTabs> | undefined;
  StaffOrder: { orderId: string };
  Rounds: NavigatorScreenParams<DriverTabs> | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's own interface
    interface RootParamList extends Routes {}
  }
}
