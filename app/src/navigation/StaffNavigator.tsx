import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AccountDataScreen } from '../screens/customer/account/AccountDataScreen';
import { ChatScreen } from '../screens/shared/chat/ChatScreen';
import { SettingsScreen } from '../screens/shared/settings/SettingsScreen';
import { BranchScreen } from '../screens/staff/branch/BranchScreen';
import { DriversScreen } from '../screens/staff/drivers/DriversScreen';
import { InboxScreen } from '../screens/staff/inbox/InboxScreen';
import { MenuEditorScreen } from '../screens/staff/menu/MenuEditorScreen';
import { OffersScreen } from '../screens/staff/offers/OffersScreen';
import { StaffOrderScreen } from '../screens/staff/order/StaffOrderScreen';
import { PastOrdersScreen } from '../screens/staff/past-orders/PastOrdersScreen';
import { QueueScreen } from '../screens/staff/queue/QueueScreen';
import { StaffWatchers } from '../screens/staff/StaffWatchers';
import { TakingsScreen } from '../screens/staff/takings/TakingsScreen';
import { Stack, stackOptions } from './options';
import type { StaffTabs } from './routes';
import { StaffSidebar } from './StaffSidebar';
import { StaffTopBar } from './StaffTopBar';

const Tab = createBottomTabNavigator<StaffTabs>();

function Board(): ReactNode {
  // Tab screens count on a bottom bar to clear the home bar, and this one is at the side.
  const sceneStyle = { paddingBottom: useSafeAreaInsets().bottom };
  return (
    <Tab.Navigator
      tabBar={(props) => <StaffSidebar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: 'left', sceneStyle }}
    >
      <Tab.Screen name="Queue" component={QueueScreen} />
      <Tab.Screen name="PastOrders" component={PastOrdersScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="MenuEditor" component={MenuEditorScreen} />
      <Tab.Screen name="Offers" component={OffersScreen} />
      <Tab.Screen name="Takings" component={TakingsScreen} />
      <Tab.Screen name="Branch" component={BranchScreen} />
      <Tab.Screen name="Drivers" component={DriversScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function StaffNavigator(): ReactNode {
  return (
    <>
      <StaffTopBar />
      <StaffWatchers />
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Board" component={Board} />
        <Stack.Screen name="StaffOrder" component={StaffOrderScreen} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="AccountData" component={AccountDataScreen} />
      </Stack.Navigator>
    </>
  );
}
