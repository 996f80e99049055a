import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { AccountDataScreen } from '../screens/customer/account/AccountDataScreen';
import { DeliveriesScreen } from '../screens/driver/DeliveriesScreen';
import { DriverWatchers } from '../screens/driver/DriverWatchers';
import { LocationSharing } from '../screens/driver/LocationSharing';
import { SharingBanner } from '../screens/driver/SharingBanner';
import { SettingsScreen } from '../screens/shared/settings/SettingsScreen';
import { Stack, stackOptions, useTabOptions } from './options';
import type { DriverTabs } from './routes';

const Tab = createBottomTabNavigator<DriverTabs>();

function Rounds(): ReactNode {
  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Deliveries" component={DeliveriesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function DriverNavigator(): ReactNode {
  return (
    <LocationSharing>
      <DriverWatchers />
      <SharingBanner />
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Rounds" component={Rounds} />
        <Stack.Screen name="AccountData" component={AccountDataScreen} />
      </Stack.Navigator>
    </LocationSharing>
  );
}
