import type { Role } from '@burger/domain';
import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { useTheme } from '../components/theme';
import { forgetLink, onLinkFollowed } from '../device/links';
import { keepOfflineCopy } from '../device/offlineCopy';
import { useI18n } from '../locales';
import { useAfterFirstScreen } from '../queries/firstScreen';
import { useAccountSync } from '../queries/me';
import { useKeptPictures } from '../queries/menu';

import { useLiveUpdates } from '../queries/socket';
import { CustomerNavigator } from './CustomerNavigator';
import { deferred } from './deferred';
import { linksFor } from './links';

const navigators: Record<Role, ComponentType> = {
  customer: CustomerNavigator,
  staff: deferred('StaffNavigator'),
  driver: deferred('DriverNavigator'),
};

const CustomerWatchers = deferred('CustomerWatchers', null);

/** What runs behind the screens, none of which may hold up the first one. */
function Background({ role }: { role: Role }): ReactNode {
  const started = useAfterFirstScreen();
  useAccountSync();
  useLiveUpdates(started || role !== 'customer');
  useKeptPictures(started && role === 'customer');
  useEffect(() => {
    if (started) keepOfflineCopy();
  }, [started]);
  return started && role === 'customer' && <CustomerWatchers />;
}

export function SignedInApp({ role }: { role: Role }): ReactNode {
  const { t, direction } = useI18n();
  const { navigation } = useTheme();
  const Navigator = navigators[role];
  // The next person to sign in starts from their own first screen.
  useEffect(() => forgetLink, []);
  return (
    <NavigationContainer
      theme={navigation}
      direction={direction}
      linking={linksFor(role)}
      onStateChange={onLinkFollowed}
      documentTitle={{ formatter: (options) => options?.title ?? t('common.appName') }}
    >
      <Navigator />
      {/* After the navigator, which must be mounted before a tapped notification can open its order. */}
      <Background role={role} />
    </NavigationContainer>
  );
}
