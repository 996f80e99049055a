import type { LocationInput, Order, Point } from '@burger/domain';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { followLocation, type LocationFailure } from '../../device/location';
import { useI18n } from '../../locales';
import { useDriverOrders, useSendLocation } from '../../queries/delivery';
import { simulateDrive } from './simulatedDrive';

type Drive = { orderId: Order['id']; from: Point; to: Point };

type Sharing = {
  state: 'idle' | 'sharing' | 'simulating' | LocationFailure;
  retry?: () => void;
  simulate?: (drive: Drive) => void;
};

const SharingContext = createContext<Sharing>({ state: 'idle' });

export const useLocationSharing = (): Sharing => use(SharingContext);

/** Shares the driver's location for as long as one of their orders is out for delivery, whichever screen is open. */
export function LocationSharing({ children }: PropsWithChildren): ReactNode {
  const { t } = useI18n();
  const orders = useDriverOrders().data ?? [];
  const send = useSendLocation();
  const [failure, setFailure] = useState<LocationFailure>();
  const [attempt, setAttempt] = useState(0);
  const [lastDrive, simulate] = useState<Drive>();

  const orderIds = orders.filter(({ status }) => status === 'out_for_delivery').map(({ id }) => id);
  const active = orderIds.length > 0;
  const drive = lastDrive && orderIds.includes(lastDrive.orderId) ? lastDrive : undefined;

  const onMove = useEffectEvent((location: LocationInput) => {
    setFailure(undefined);
    send.mutate({ orderIds, location });
  });
  useEffect(() => {
    if (!active) return;
    if (drive) return simulateDrive(drive.from, drive.to, (location) => onMove(location));
    return followLocation({
      onMove: (location) => onMove(location),
      onFailure: setFailure,
      notice: { title: t('driver.sharingTitle'), body: t('driver.sharing') },
    });
  }, [active, drive, attempt, t]);

  const whileActive = drive ? 'simulating' : (failure ?? 'sharing');
  const retry = (): void => setAttempt(attempt + 1);
  return (
    <SharingContext value={{ state: active ? whileActive : 'idle', retry, simulate }}>
      {children}
    </SharingContext>
  );
}
