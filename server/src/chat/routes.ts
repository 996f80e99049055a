import {
  chatMessageSchema,
  idempotencyHeadersSchema,
  idParamsSchema as params,
  inboxSchema,
  messageInputSchema,
  okSchema,
  readMarkSchema,
  threadQuerySchema,
  threadSchema,
} from '@burger/domain/schemas';
import { okAfter, type Routes } from '../platform/http';
import { listInbox } from './inbox';
import { listMessages, markRead, sendMessage } from './service';

export const chatRoutes: Routes = (api, ctx) => {
  api.get(
    '/orders/:id/messages',
    {
      schema: {
        summary: "Read an order's latest messages, oldest first. The cursor leads to earlier ones",
        params,
        querystring: threadQuerySchema,
        response: { 200: threadSchema },
      },
    },
    ({ caller, params, query }) => listMessages(ctx, caller, params.id, query),
  );

  api.post(
    '/orders/:id/messages',
    {
      schema: {
        summary: 'Send a message. With an Idempotency-Key, a retry never doubles it',
        params,
        headers: idempotencyHeadersSchema.partial(),
        body: messageInputSchema,
        response: { 200: chatMessageSchema },
      },
    },
    ({ caller, params, body, headers }) =>
      sendMessage(ctx, caller, params.id, body, headers['idempotency-key']),
  );

  api.post(
    '/orders/:id/messages/read',
    {
      schema: {
        summary: "Mark the other side's messages as read",
        params,
        body: readMarkSchema,
        response: { 200: okSchema },
      },
    },
    ({ caller, params, body }) => okAfter(markRead(ctx, caller, params.id, body.upToId)),
  );

  api.get(
    '/staff/chats',
    { schema: { summary: 'List the chats, unread ones first', response: { 200: inboxSchema } } },
    async () => ({
      chats: await listInbox(ctx),
    }),
  );
};
