// On the web everything here is one chunk, fetched once the first screen is showing. One, because code that two
// chunks share (zod, react-hook-form) is moved into the first load.
import '../device/validation';
import '../locales/deferred';

export { AccountDataScreen } from '../screens/customer/account/AccountDataScreen';
export { AddressesScreen } from '../screens/customer/addresses/AddressesScreen';
export { AddressPickerScreen } from '../screens/customer/addresses/AddressPickerScreen';
export { SavedCardsScreen } from '../screens/customer/cards/SavedCardsScreen';
export { CartScreen } from '../screens/customer/cart/CartScreen';
export { CartShortcut } from '../screens/customer/cart/CartShortcut';
export { CheckoutScreen } from '../screens/customer/checkout/CheckoutScreen';
export { CustomerWatchers } from '../screens/customer/CustomerWatchers';
export { FavouritesScreen } from '../screens/customer/favourites/FavouritesScreen';
export { GroupBar } from '../screens/customer/group/GroupBar';
export { GroupScreen } from '../screens/customer/group/GroupScreen';
export { JoinGroupScreen } from '../screens/customer/group/JoinGroupScreen';
export { OrdersScreen } from '../screens/customer/orders/OrdersScreen';
export { ReceiptScreen } from '../screens/customer/receipt/ReceiptScreen';
export { TrackingScreen } from '../screens/customer/tracking/TrackingScreen';
export { WalletScreen } from '../screens/customer/wallet/WalletScreen';
export { DemoControls } from '../screens/demo/DemoControls';
export { ChatScreen } from '../screens/shared/chat/ChatScreen';
export { SettingsScreen } from '../screens/shared/settings/SettingsScreen';
export { CodeStep } from '../screens/sign-in/CodeStep';
export { DriverNavigator } from './DriverNavigator';
export { StaffNavigator } from './StaffNavigator';
