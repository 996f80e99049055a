import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import cors from '@fastify/cors';
import helmet from 'helmet';
import type { Context } from '../context';
import type { Api } from './index';

export async function sendSecurityHeaders(app: Api, { config, processor }: Context): Promise<void> {
  const processorOrigin = processor ? [new URL(processor.publicConfig.processorUrl).origin] : [];
  const appOrigin = config.appUrl ? [new URL(config.appUrl).origin] : [];
  if (config.appUrl)
    await app.register(cors, { origin: appOrigin, methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });

  const setHeaders = helmet({
    crossOriginResourcePolicy: !config.appUrl,
    strictTransportSecurity: config.mode === 'production',
    // Browsers ignore these two over plain http and complain in the console.
    crossOriginOpenerPolicy: config.mode === 'production',
    originAgentCluster: false,
    // These speak to Internet Explorer, Flash and a filter that browsers have dropped.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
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
  // Worked out once: Fastify's plugin builds the policy again for each request, which costs more than the menu.
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(sample.req, sample, () => {});
  const headers = { ...sample.getHeaders() };
  app.addHook('onRequest', (_request, reply, done) => {
    void reply.headers(headers);
    done();
  });
}
