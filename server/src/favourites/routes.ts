import { favouritesSchema, idParamsSchema } from '@burger/domain/schemas';
import type { Routes } from '../platform/http';
import { listFavourites, removeFavourite, saveItem, saveUsual } from './service';

const response = { 200: favouritesSchema };

const kinds = [
  { url: '/favourites/items/:id', noun: 'a favourite item', target: 'itemId', save: saveItem },
  { url: '/favourites/orders/:id', noun: 'a usual order', target: 'savedOrderId', save: saveUsual },
] as const;

export const favouriteRoutes: Routes = (api, ctx) => {
  api.get(
    '/favourites',
    { schema: { summary: 'List your favourite items and usual orders', response } },
    ({ caller }) => listFavourites(ctx, caller),
  );

  for (const { url, noun, target, save } of kinds) {
    api.put(
      url,
      { schema: { summary: `Save ${noun}`, params: idParamsSchema, response } },
      async ({ caller, params }) => {
        await save(ctx, caller, params.id);
        return listFavourites(ctx, caller);
      },
    );

    api.delete(
      url,
      { schema: { summary: `Remove ${noun}`, params: idParamsSchema, response } },
      async ({ caller, params }) => {
        await removeFavourite(ctx, caller.id, target, params.id);
        return listFavourites(ctx, caller);
      },
    );
  }
};
