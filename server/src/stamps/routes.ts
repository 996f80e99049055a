import { MINUTE } from '@burger/domain';
import { z } from 'zod';
import { found, Refusal } from '../platform/errors';
import { isPublic, originOf, type Routes } from '../platform/http';
import { readToken, signToken } from '../platform/signing';
import { ensurePassSerial, signPass } from './pass';

const LINK_LIFE = 5 * MINUTE;

export const stampRoutes: Routes = (api, ctx) => {
  api.get(
    '/stamps/pass',
    {
      schema: {
        summary: 'Learn whether Apple Wallet is set up',
        response: { 200: z.object({ available: z.boolean() }) },
      },
    },
    () => ({ available: ctx.config.pass !== null }),
  );

  // A link cannot carry the bearer header, so it is signed and short-lived instead.
  api.post(
    '/stamps/pass',
    {
      schema: {
        summary: 'Make a link to your Apple Wallet pass',
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async (request) => {
      if (!ctx.config.pass) throw new Refusal('pass_unavailable');
      const { id, locale } = request.caller;
      const grant = [await ensurePassSerial(ctx, id), locale, +ctx.clock.now() + LINK_LIFE].join('_');
      return {
        url: `${originOf(ctx, request)}/api/stamps/card.pkpass?grant=${signToken(ctx.config, 'pass', grant)}`,
      };
    },
  );

  api.get(
    '/stamps/card.pkpass',
    {
      config: isPublic,
      schema: { summary: 'Download a pass by its link', querystring: z.object({ grant: z.string() }) },
    },
    async ({ query }, reply) => {
      const [serial = '', locale, expiry] = found(readToken(ctx.config, 'pass', query.grant)).split('_');
      if (Number(expiry) <= +ctx.clock.now()) throw new Refusal('not_found');
      const pass = await signPass(ctx, found(ctx.config.pass), serial, locale === 'ar' ? 'ar' : 'en');
      return reply.type('application/vnd.apple.pkpass').header('cache-control', 'no-store').send(pass);
    },
  );
};
