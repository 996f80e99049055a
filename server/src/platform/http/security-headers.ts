import cors from '@fastify/cors';
import helmet from 'helmet';
import type { Context } from '../context';
import type { Api } from './index';

export async function sendSecurityHeaders(app: Api, { config, processor }: Context): Promise<void> {
  const processorOrigin = processor ? [new URL(processor.publicConfig.processorUrl).origin] : [];
  const appOrigin = config.appUrl ? [new URL(config.appUrl).origin] : [];
  if (config.appUrl)
    await app.register(cors, { origin: appOrigin, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });

  // Built once, where Fastify's plugin builds the policy again for every request.
  const setHeaders = helmet({
    crossOriginResourcePolicy: !config.appUrl,
    strictTransportSecurity: config.mode === 'production',
    // Browsers ignore these two over plain http and complain in the console.
    crossOriginOpenerPolicy: config.mode === 'production',
    originAgentCluster: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:', ...processorOrigin],
        // 3-D Secure goes on to the card's own bank, at an address that nobody knows beforehand.
        frameSrc: ["'self'", 'https:', ...processorOrigin],
        frameAncestors: ["'self'", ...appOrigin],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}
