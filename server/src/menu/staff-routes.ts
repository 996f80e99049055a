import type { MenuItem } from '@burger/domain';
import {
  availabilityInputSchema,
  categoryInputSchema,
  categorySchema,
  idParamsSchema as params,
  itemInputSchema,
  itemPatchSchema,
  menuItemSchema,
  okSchema,
  orderingSchema,
} from '@burger/domain/schemas';
import { found } from '../platform/errors';
import type { Routes } from '../platform/http';
import { setItemAvailability, setOptionAvailability } from './availability';
import { createCategory, deleteCategory, orderCategories, renameCategory } from './categories';
import { createItem, deleteItem, orderItems, updateItem } from './items';
import { currentMenu } from './service';

const ok = () => ({ ok: true }) as const;
const done = { 200: okSchema };

export const categoryRoutes: Routes = (api, ctx) => {
  const response = { 200: categorySchema };

  api.post(
    '/staff/categories',
    { schema: { summary: 'Add a category', body: categoryInputSchema, response } },
    ({ body }) => createCategory(ctx, body),
  );

  api.put(
    '/staff/categories/order',
    { schema: { summary: 'Put the categories in order', body: orderingSchema, response: done } },
    ({ body }) => orderCategories(ctx, body.ids).then(ok),
  );

  api.patch(
    '/staff/categories/:id',
    { schema: { summary: 'Rename a category', params, body: categoryInputSchema.partial(), response } },
    ({ params, body }) => renameCategory(ctx, params.id, body),
  );

  api.delete(
    '/staff/categories/:id',
    { schema: { summary: 'Delete an empty category', params, response: done } },
    ({ params }) => deleteCategory(ctx, params.id).then(ok),
  );
};

export const itemRoutes: Routes = (api, ctx) => {
  const response = { 200: menuItemSchema };
  const showItem = async (id: string): Promise<MenuItem> => found((await currentMenu(ctx)).itemsById.get(id));

  api.post(
    '/staff/items',
    { schema: { summary: 'Add an item', body: itemInputSchema, response } },
    async ({ caller, body }) => showItem(await createItem(ctx, caller.id, body)),
  );

  api.put(
    '/staff/items/order',
    {
      schema: { summary: 'Put items in order within their categories', body: orderingSchema, response: done },
    },
    ({ body }) => orderItems(ctx, body.ids).then(ok),
  );

  api.patch(
    '/staff/items/:id',
    { schema: { summary: 'Change an item', params, body: itemPatchSchema, response } },
    async ({ caller, params, body }) => {
      await updateItem(ctx, caller.id, params.id, body);
      return showItem(params.id);
    },
  );

  api.delete(
    '/staff/items/:id',
    { schema: { summary: 'Delete an item', params, response: done } },
    ({ params }) => deleteItem(ctx, params.id).then(ok),
  );

  api.put(
    '/staff/items/:id/availability',
    {
      schema: {
        summary: 'Mark an item sold out or back on sale',
        params,
        body: availabilityInputSchema,
        response,
      },
    },
    async ({ params, body }) => {
      await setItemAvailability(ctx, params.id, body);
      return showItem(params.id);
    },
  );

  api.put(
    '/staff/options/:id/availability',
    {
      schema: {
        summary: 'Mark an option sold out or back on sale, on every item',
        params,
        body: availabilityInputSchema,
        response: done,
      },
    },
    ({ params, body }) => setOptionAvailability(ctx, params.id, body).then(ok),
  );
};
