import type { Favourites } from '@burger/domain';
import { api } from './client';

export type FavouriteChange = { kind: 'items' | 'orders'; id: string; saved: boolean };

export const fetchFavourites = (): Promise<Favourites> => api.get('/favourites');

export const changeFavourite = ({ kind, id, saved }: FavouriteChange): Promise<Favourites> =>
  saved ? api.put(`/favourites/${kind}/${id}`) : api.delete(`/favourites/${kind}/${id}`);
