import {
  checkoutRequestSchema,
  checkoutSchema,
  idempotencyHeadersSchema,
  idempotencyKeySchema,
  idParamsSchema,
  idSchema,
  keyOutcomeSchema,
  okSchema,
  shareRequestSchema,
  topUpRequestSchema,
} from '@burger/domain/schemas';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../platform/errors';
import { isPublic, originOf, type Routes } from '../platform/http';
import {
  type Attempt,
  cancelCheckout,
  checkOutCart,
  payShare,
  readCheckout,
  resolveKey,
  topUp,
} from './service';
import { settle } from './settlement';

const response = { 200: checkoutSchema };

export const checkoutRoutes: Routes = (api, ctx) => {
  const attemptOf = (request: FastifyRequest): Attempt => ({
    userId: request.caller.id,
    key: String(request.headers['idempotency-key']),
    returnUrl: `${originOf(ctx, request)}/api/payments/return`,
  });

  api.post(
    '/checkouts',
    {
      schema: {
        summary: 'Pay for a cart',
        headers: idempotencyHeadersSchema,
        body: checkoutRequestSchema,
        response,
      },
    },
    (request) => checkOutCart(ctx, attemptOf(request), request.body),
  );

  api.post(
    '/topups',
    {
      schema: {
        summary: 'Top up your balance',
        headers: idempotencyHeadersSchema,
        body: topUpRequestSchema,
        response,
      },
    },
    (request) => topUp(ctx, attemptOf(request), request.body),
  );

  api.post(
    '/groups/:id/payments',
    {
      schema: {
        summary: 'Pay your share of a group order',
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: shareRequestSchema,
        response,
      },
    },
    (request) => payShare(ctx, attemptOf(request), request.params.id, request.body),
  );

  api.get(
    '/checkouts/:id',
    {
      schema: { summary: 'Read a checkout, settling it if it is pending', params: idParamsSchema, response },
    },
    ({ caller, params }) => readCheckout(ctx, caller.id, params.id),
  );

  api.post(
    '/checkouts/:id/cancel',
    { schema: { summary: 'Give up a pending checkout', params: idParamsSchema, response } },
    ({ caller, params }) => cancelCheckout(ctx, caller.id, params.id),
  );

  api.post(
    '/checkouts/resolve',
    {
      schema: {
        summary: 'Learn what became of an idempotency key, and close it if it is unused',
        body: z.object({ key: idempotencyKeySchema }),
        response: { 200: keyOutcomeSchema },
      },
    },
    async ({ caller, body }) => ({ checkout: await resolveKey(ctx, { userId: caller.id, key: body.key }) }),
  );

  api.post(
    '/payments/webhook',
    { config: isPublic, schema: { summary: "The card processor's webhook", response: { 200: okSchema } } },
    async ({ body, log }) => {
      const event = ctx.processor?.readWebhook(body);
      if (!event) throw new Refusal('unauthorised');
      if ('verificationCode' in event)
        log.warn({ verificationCode: event.verificationCode }, 'webhook verification');
      const id = 'chargeId' in event && idSchema.safeParse(event.chargeId).data;
      // An error makes the processor send the event again.
      if (id && !(await settle(ctx, id))) throw new Refusal('processor_unavailable');
      return { ok: true } as const;
    },
  );
};
