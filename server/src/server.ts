import { guardRoutes, guardSockets } from './accounts/guard';
import { routes, sweeps } from './domains';
import { serveAppLinks } from './platform/http/app-links';
import type { Context } from './platform/context';
import type { Database } from './platform/database';
import { SetupError } from './platform/errors';
import { type Api, createHttpServer, type Routes } from './platform/http';
import { serveOpenApi } from './platform/http/openapi';
import { createLocalPush } from './platform/realtime/push';
import { createRealtime } from './platform/realtime';
import { sendSecurityHeaders } from './platform/http/security-headers';
import { createSweeper, type Sweeper } from './platform/sweeps';
import { serveWebApp } from './platform/http/web-app';

export type Server = {
  ctx: Context;
  app: Api;
  sweeper: Sweeper;
  listen(host: string, port: number): Promise<void>;
  /** Where this machine reaches it, once it listens. */
  url(): string;
  close(): Promise<void>;
};

export function createContext(
  database: Database,
  parts: Omit<Context, keyof Database | 'realtime' | 'push'>,
): Context {
  const realtime = createRealtime(database, parts.log);
  return { ...database, ...parts, realtime, push: createLocalPush(realtime, parts.log) };
}

/** The API, the sockets and the web app, ready to listen on one port. */
export async function createServer(
  ctx: Context,
  extraRoutes: (sweeper: Sweeper) => Routes[] = () => [],
): Promise<Server> {
  const app = createHttpServer(ctx);
  const sweeper = createSweeper(ctx, sweeps);
  await sendSecurityHeaders(app, ctx);
  await serveOpenApi(app);
  serveAppLinks(app, ctx.config);
  await serveWebApp(app, ctx.config);

  guardSockets(ctx);
  await app.register(
    async (api: Api) => {
      guardRoutes(api, ctx);
      for (const register of [...routes, ...extraRoutes(sweeper)]) await register(api, ctx);
    },
    { prefix: '/api' },
  );

  const { io } = ctx.realtime;
  io.attach(app.server);
  // Closing the transport, unlike a disconnect, makes clients come back by themselves.
  app.addHook('preClose', async () => void io.engine.close());

  async function listen(host: string, port: number): Promise<void> {
    await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
      if (!error.syscall) throw error;
      throw new SetupError(
        `Can't listen on ${host}:${port} (${error.code}). Set PORT or HOST to another value.`,
      );
    });
  }
  const url = (): string => app.listeningOrigin.replace(/\/\/(0\.0\.0\.0|\[::\])/, '//127.0.0.1');

  async function close(): Promise<void> {
    // A connection that is busy now would stay open after its answer, and hold up the end for over a minute.
    app.server.keepAliveTimeout = 1;
    await Promise.all([app.close(), sweeper.stop()]);
    await io.sockets.adapter.close();
    await ctx.closeDatabase();
  }
  return { ctx, app, sweeper, listen, url, close };
}
