import { z } from 'zod';
import { instantSchema } from './common';

export const chatMessageSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  senderId: z.string(),
  fromStaff: z.boolean(),
  body: z.string(),
  photoKey: z.string().nullable(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;
