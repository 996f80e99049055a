import { menuSchema } from '@burger/domain/schemas';
import type { FastifyReply } from 'fastify';
import { isPublic, type Routes } from '../platform/http';
import { menuBody } from './body';

export const menuRoutes: Routes = (api, ctx) => {
  api.get(
    '/menu',
    {
      config: isPublic,
      schema: { summary: 'Read the menu and the running offers', response: { 200: menuSchema } },
    },
    async ({ headers }, reply: FastifyReply) => {
      const { etag, plain, gzipped } = await menuBody(ctx);
      void reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
      if (headers['if-none-match']?.includes(etag)) return reply.status(304).send();

      void reply.type('application/json; charset=utf-8');
      if (!headers['accept-encoding']?.includes('gzip')) return reply.send(plain);
      return reply.header('content-encoding', 'gzip').send(gzipped);
    },
  );
};
