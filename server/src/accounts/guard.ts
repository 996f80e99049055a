import type { FastifyRequest } from 'fastify';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/errors';
import type { Api } from '../platform/http';
import { rooms } from '../platform/realtime';
import { authenticate, type Caller } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

export const findCaller = (ctx: Context, request: FastifyRequest): Promise<Caller | null> =>
  authenticate(ctx, /^bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1]);

export function guardRoutes(api: Api, ctx: Context): void {
  api.decorateRequest('caller');
  api.addHook('onRoute', (route) => {
    const access = route.config?.access ?? (route.url.startsWith('/api/staff/') ? 'staff' : undefined);
    if (access === 'public') return;

    const guard: typeof route.onRequest = async (request, reply) => {
      const caller = await findCaller(ctx, request);
      if (!caller) throw new Refusal('unauthorised');
      if (access && caller.role !== access) throw new Refusal('forbidden');
      request.caller = caller;
      void reply.header('cache-control', 'no-store');
    };
    route.onRequest = [guard, route.onRequest ?? []].flat();
  });
}

export function guardSockets(ctx: Context): void {
  const { io } = ctx.realtime;
  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;

    authenticate(ctx, typeof token === 'string' ? token : undefined).then(
      (caller) => {
        if (!caller) return next(new Error('unauthorised'));
        const staffRoom = caller.role === 'staff' ? [rooms.staff] : [];
        socket.data = {
          token: String(token),
          rooms: [rooms.user(caller.id), rooms.session(caller.sessionId), ...staffRoom],
        };
        next();
      },
      () => next(new Error('server_error')),
    );
  });
  io.on('connection', (socket) => void socket.join(socket.data.rooms));
}
