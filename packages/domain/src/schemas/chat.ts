import { z } from 'zod';
import { limits } from '../limits';
import { code, idSchema, instantSchema, text } from './common';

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
  .object({ body: text(limits.chatMessage, 'message_too_long').default(''), photoKey: text(100).nullish() })
  .refine(({ body, photoKey }) => Boolean(body || photoKey), { ...code('message_empty'), path: ['body'] });
export type MessageInput = z.infer<typeof messageInputSchema>;

export const threadSchema = z.object({ messages: z.array(chatMessageSchema) });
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
