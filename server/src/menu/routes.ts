import { menuSchema } from '@burger/domain/schemas';
import type { FastifyReply } from 'fastify';
import { isPublic, type Routes } from '../platform/http';
import { menuBody } from './body';
import { currentMenu } from './service';

export const menuRoutes: Routes = (api, ctx) => {
  api.get(
    '/menu',
    {
      config: isPublic,
      schema: { summary: 'Read the menu and the running offers', response: { 200: menuSchema } },
    },
    // The bytes are returned, since a returned reply is awaited to the end of its stream, which slows this route.
    async ({ headers }, reply: FastifyReply) => {
      const { etag, plain, gzipped } = menuBody(await currentMenu(ctx));
      void reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
      if (headers['if-none-match']?.includes(etag)) return void reply.status(304);

      void reply.type('application/json; charset=utf-8');
      if (!headers['accept-encoding']?.includes('gzip')) return plain;
      void reply.header('content-encoding', 'gzip');
      return gzipped;
    },
  );
};
