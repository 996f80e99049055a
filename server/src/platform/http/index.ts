import { errorMessages, isErrorCode, limits, type Role, SECOND } from '@burger/domain';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import { serializerCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { compileValidator } from './validation';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Left out, a route needs a sign-in, and one under /staff needs staff. */
    access?: 'public' | Exclude<Role, 'customer'>;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;
export type Routes = (api: Api, ctx: Context) => void | Promise<void>;

export const isPublic = { access: 'public' } as const;

/** The answer of a route that has nothing to tell. */
export const okAfter = (work: Promise<unknown>): Promise<{ ok: true }> => work.then(() => ({ ok: true }));

export const originOf = ({ config }: Context, request: FastifyRequest): string =>
  config.publicUrl ?? `${request.protocol}://${request.host}`;

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  // Ids are opaque to clients, so a malformed one is just another that does not exist.
  if (error.validationContext === 'params') return new Refusal('not_found');
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.');
    const code = isErrorCode(issue.message) ? issue.message : 'invalid_input';
    const cause = code === 'invalid_input' ? `${field || 'body'}: ${issue.message}` : errorMessages[code];
    return new Refusal(code, { field, message: cause }, 400);
  }
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal('request_too_large');
  return statusCode < 500 ? new Refusal('invalid_input', {}, statusCode) : new Refusal('server_error');
}

function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (refusal.code === 'server_error') request.log.error({ reqId: request.id, err: error }, 'request failed');
  void reply.status(refusal.statusCode).send(refusal.body);
}

export function createHttpServer({ config, log }: Context): Api {
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    // Most requests log nothing, so none gets a logger of its own.
    childLoggerFactory: (logger) => logger,
    bodyLimit: limits.requestBytes,
    requestTimeout: 120 * SECOND,
    trustProxy: config.trustProxy,
    frameworkErrors: answerError,
    // A request that has already reached a closing server is served, since a proxy won't send a POST twice.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);

  // Many clients label every POST as JSON, also one that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body: string, done) =>
    body ? parseJson(request, body, done) : done(null),
  );

  let closing = false;
  app.addHook('preClose', async () => void (closing = true));
  // A connection that was busy when closing began would otherwise be kept alive, and the process with it.
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (closing) void reply.header('connection', 'close');
    done();
  });

  // The route's pattern is logged, not its address, which can hold a signed link.
  app.addHook('onResponse', (request, reply, done) => {
    const { statusCode } = reply;
    if (request.method !== 'GET' || statusCode >= 400) {
      const { id: reqId, method, routeOptions, ip } = request;
      log.info(
        { reqId, method, route: routeOptions.url, statusCode, ms: Math.round(reply.elapsedTime), ip },
        'request',
      );
    }
    done();
  });
  return app.withTypeProvider<ZodTypeProvider>();
}
