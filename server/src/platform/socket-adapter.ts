import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';

/**
 * Carries socket events between servers through PostgreSQL's LISTEN and NOTIFY.
 * What is sent while this server isn't listening is lost to it, so `onListening` is called each time it starts to.
 */
export function createSocketAdapter(
  pool: Pool,
  log: Logger,
  onListening: () => void,
): ReturnType<typeof createAdapter> {
  async function connect(): Promise<PoolClient> {
    const client = await pool.connect();
    // The adapter's only query on this connection is its LISTEN.
    client.once('drain', onListening);
    // The adapter never gives a lost connection back, which would shrink the pool and keep it from closing.
    return client.once('end', () => client.release(true));
  }
  return createAdapter({ connect, query: pool.query.bind(pool) } as Pool, {
    errorHandler: (err) => log.warn({ err }, 'socket adapter failed'),
  });
}
