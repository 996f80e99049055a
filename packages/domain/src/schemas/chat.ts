import { z } from 'zod';
import { limits } from '../limits';
import {
  code,
  idSchema,
  instantSchema,
  nextCursorShape,
  pageQuerySchema,
  photoKeySchema,
  text,
} from './common';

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

export const messageInputSchema = z
  .object({
    body: text(limits.chatMessage, 'message_too_long').default(''),
    photoKey: photoKeySchema.optional(),
  })
  .refine(({ body, photoKey }) => Boolean(body || photoKey), { ...code('message_empty'), path: ['body'] });
export type MessageInput = z.infer<typeof messageInputSchema>;

/** A chat is read whole far more often than a history is, so its pages are as large as pages can be. */
export const threadQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(limits.page),
});

export const threadSchema = z.object({ messages: z.array(chatMessageSchema), ...nextCursorShape });
export type Thread = z.infer<typeof threadSchema>;

export const readMarkSchema = z.object({ upToId: idSchema.describe('The last message that was seen') });

export const inboxEntrySchema = z.object({
  orderNumber: z.int(),
  customerName: z.string(),
  last: chatMessageSchema,
  unread: z.int(),
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

export const inboxSchema = z.object({ chats: z.array(inboxEntrySchema) });
export type Inbox = z.infer<typeof inboxSchema>;
