import type {
  AvailabilityInput,
  Branch,
  BranchPatch,
  CategoryInput,
  ItemInput,
  Offer,
  OfferInput,
} from '@burger/domain';
import { api } from './client';

export type Collection = 'categories' | 'items' | 'offers';
export type Ordered = 'categories' | 'items';
export type Inputs = { categories: CategoryInput; items: ItemInput; offers: OfferInput };
export type Stocked = { collection: 'items' | 'options'; id: string };

/** Changes the record with that id, or makes a new one without it. */
export const saveRecord = <Name extends Collection>(
  collection: Name,
  id: string | undefined,
  input: Inputs[Name],
): Promise<unknown> =>
  id ? api.patch(`/staff/${collection}/${id}`, input) : api.post(`/staff/${collection}`, input);

export const deleteRecord = (collection: Collection, id: string): Promise<unknown> =>
  api.delete(`/staff/${collection}/${id}`);

export const putInOrder = (collection: Ordered, ids: string[]): Promise<unknown> =>
  api.put(`/staff/${collection}/order`, { ids });

export const setAvailability = ({
  collection,
  id,
  ...input
}: Stocked & AvailabilityInput): Promise<unknown> =>
  api.put(`/staff/${collection}/${id}/availability`, input);

export const fetchAllOffers = async (): Promise<Offer[]> =>
  (await api.get<{ offers: Offer[] }>('/staff/offers')).offers;

export const patchBranch = (patch: BranchPatch): Promise<Branch> => api.patch('/staff/branch', patch);
