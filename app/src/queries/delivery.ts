import type { DeliveryProgress, LocationInput, Order } from '@burger/domain';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchDeliveryProgress, fetchDriverOrders, sendLocation } from '../api/delivery';
import { persisted, queryClient, type Mutation } from './client';
import { useOrderRoom, useSocketEvent } from './socket';

export const driverOrdersKey = ['orders', 'driver'];

/** Kept on the device, so that the address is still there where the signal is not. */
export function useDriverOrders(): UseQueryResult<Order[]> {
  return useQuery({ queryKey: driverOrdersKey, queryFn: fetchDriverOrders, ...persisted });
}

export function useDeliveryProgress({ id, status, driverId }: Order): UseQueryResult<DeliveryProgress> {
  const queryKey = ['delivery', id, status, driverId];
  useOrderRoom(id);
  useSocketEvent('driver:location', ({ orderId }) => {
    if (orderId === id) void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  });
  return useQuery({ queryKey, queryFn: () => fetchDeliveryProgress(id), gcTime: 0 });
}

type Sighting = { orderIds: string[]; location: LocationInput };

export function useSendLocation(): Mutation<Sighting> {
  return useMutation({
    mutationFn: ({ orderIds, location }) => Promise.all(orderIds.map((id) => sendLocation(id, location))),
    // In the background the socket may be asleep, so a refusal can be the only news that a delivery has ended.
    onError: (error) => error.isRefusal && queryClient.invalidateQueries({ queryKey: driverOrdersKey }),
  });
}
