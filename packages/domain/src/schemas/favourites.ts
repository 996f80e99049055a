import { z } from 'zod';
import { orderSchema } from './orders';

/** Both lists are newest first. */
export const favouritesSchema = z.object({
  itemIds: z.array(z.string()),
  usuals: z.array(orderSchema).describe('Orders saved to be ordered again'),
});
export type Favourites = z.infer<typeof favouritesSchema>;
