import type { Role } from '@burger/domain';
import type { LinkingOptions } from '@react-navigation/native';
import { serverUrl } from '../api/urls';
import { pendingLink } from '../device/links';
import type { Routes } from './routes';

type Links = LinkingOptions<Routes>;

// `initialRouteName` puts the tabs under a screen opened by link, so that going back has somewhere to go.
const paths: Record<Role, Links['config']> = {
  customer: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Menu: '', Orders: 'orders', Favourites: 'favourites', Wallet: 'wallet' } },
      Item: 'item/:itemId',
      Cart: 'cart',
      Checkout: { path: 'checkout/:purpose', parse: { amount: Number } },
      Tracking: 'orders/:orderId',
      Receipt: 'orders/:orderId/receipt',
      Chat: 'orders/:orderId/chat',
      AddressPicker: 'address/:addressId?',
      Addresses: 'addresses',
      SavedCards: 'cards',
      Group: 'groups/:groupId',
      JoinGroup: 'group/:code?',
      AccountData: 'account',
      Settings: 'settings',
    },
  },
  staff: {
    initialRouteName: 'Board',
    screens: {
      Board: {
        path: 'staff',
        screens: {
          Queue: 'queue',
          PastOrders: 'orders',
          Inbox: 'chats',
          MenuEditor: 'menu',
          Offers: 'offers',
          Takings: 'takings',
          Branch: 'branch',
          Drivers: 'drivers',
          Settings: 'settings',
        },
      },
      StaffOrder: 'staff/orders/:orderId',
      Chat: 'staff/orders/:orderId/chat',
      AccountData: 'account',
    },
  },
  driver: {
    initialRouteName: 'Rounds',
    screens: {
      Rounds: { path: 'driver', screens: { Deliveries: 'deliveries', Settings: 'settings' } },
      AccountData: 'account',
    },
  },
};

export function linksFor(role: Role): Links {
  return { prefixes: ['burger://', serverUrl], config: paths[role], getInitialURL: pendingLink };
}
