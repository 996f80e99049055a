import type { Point } from '@burger/domain';
import { Linking, Platform } from 'react-native';

export const dial = (phone: string): Promise<unknown> => Linking.openURL(`tel:${phone}`);

/** Android lets the driver choose among their navigation apps. */
export const openDirections = ({ lat, lng }: Point): Promise<unknown> =>
  Linking.openURL(
    Platform.select({
      ios: `maps://?daddr=${lat},${lng}&dirflg=d`,
      android: `geo:${lat},${lng}?q=${lat},${lng}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
    }),
  );
