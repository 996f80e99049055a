import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';

/** How the adapter sends an event. */
const NOTIFY = 'SELECT pg_notify($1, $2)';

/** Events that come up while others are being sent go next, together and in their order. */
function batchingEvents(pool: Pool): (text: string, values: unknown[]) => Promise<unknown> {
  let waiting: unknown[][] = [];
  let nextBatch: Promise<unknown> = Promise.resolve();

  function sendWaiting(): Promise<unknown> {
    const events = waiting;
    waiting = [];
    return pool.query({
      name: 'notify_all',
      text: 'select pg_notify(event->>0, event->>1) from json_array_elements($1) event',
      values: [JSON.stringify(events)],
    });
  }

  return (text, values) => {
    if (text !== NOTIFY) return pool.query(text, values);
    if (waiting.push(values) === 1) nextBatch = nextBatch.then(sendWaiting, sendWaiting);
    return nextBatch;
  };
}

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
  return createAdapter({ connect, query: batchingEvents(pool) } as Pool, {
    errorHandler: (err) => log.warn({ err }, 'socket adapter failed'),
  });
}
