import { idParamsSchema, okSchema, paymentConfigSchema, savedCardSchema } from '@burger/domain/schemas';
import { z } from 'zod';
import { isPublic, okAfter, type Routes } from '../platform/http';
import { listCards, removeCards } from './cards';
import { paymentConfig } from './service';

/** It shows nothing from its address, whose values prove nothing: the app asks the server for the outcome. */
const returnPage = `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><meta name="color-scheme" content="light dark">
<title>Payment</title><body style="font-family: sans-serif; text-align: center; padding: 48px 16px">
<p lang="ar" dir="rtl">جارٍ التحقق من الدفع…</p><p>Checking your payment…</p><script src="return.js"></script></html>`;

export const paymentRoutes: Routes = (api, ctx) => {
  api.get(
    '/payments/config',
    { config: isPublic, schema: { summary: 'List the ways to pay', response: { 200: paymentConfigSchema } } },
    () => paymentConfig(ctx),
  );

  api.get(
    '/payments/return',
    { config: isPublic, schema: { summary: 'The page on which 3-D Secure ends' } },
    (_request, reply) => reply.type('text/html; charset=utf-8').send(returnPage),
  );

  api.get('/payments/return.js', { config: isPublic, schema: { hide: true } }, (_request, reply) =>
    reply.type('text/javascript').send("parent.postMessage('payment-return', '*');"),
  );

  api.get(
    '/cards',
    {
      schema: {
        summary: 'List your saved cards',
        response: { 200: z.object({ cards: z.array(savedCardSchema) }) },
      },
    },
    async ({ caller }) => ({ cards: await listCards(ctx, caller.id) }),
  );

  api.delete(
    '/cards/:id',
    { schema: { summary: 'Remove a saved card', params: idParamsSchema, response: { 200: okSchema } } },
    ({ caller, params }) => okAfter(removeCards(ctx, caller.id, params.id)),
  );
};
