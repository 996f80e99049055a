import fastifyStatic from '@fastify/static';
import type { Config } from '../config';
import { Refusal } from '../errors';
import type { Api } from './index';
import { webFolder } from '../paths';

const hasContentHash = (path: string): boolean => /[.-][0-9a-f]{32}\b/.test(path);

export async function serveWebApp(app: Api, { applePayDomainAssociation }: Config): Promise<void> {
  if (applePayDomainAssociation) {
    app.get('/.well-known/apple-developer-merchantid-domain-association', () => applePayDomainAssociation);
  }

  await app.register(fastifyStatic, {
    root: webFolder,
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        hasContentHash(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  // The app's own links, such as /orders, all open its one page.
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage || request.url.startsWith('/api/')) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
