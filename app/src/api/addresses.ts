import type { Address, AddressInput, Place } from '@burger/domain';
import { api } from './client';

export const fetchAddresses = async (): Promise<Address[]> =>
  (await api.get<{ addresses: Address[] }>('/addresses')).addresses;

export type AddressDraft = AddressInput & { id?: string };

export const saveAddress = ({ id, ...address }: AddressDraft): Promise<Address> =>
  id ? api.put(`/addresses/${id}`, address) : api.post('/addresses', address);

export const deleteAddress = (id: string): Promise<unknown> => api.delete(`/addresses/${id}`);

export const searchPlaces = async (q: string): Promise<Place[]> =>
  (await api.get<{ places: Place[] }>('/places', { params: { q } })).places;
