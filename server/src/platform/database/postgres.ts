import { SECOND } from '@burger/domain';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { createDatabase, type Database } from './index';
import { migrateAlone } from './set-up';

/** Statements that are sent in the same tick leave in one write, which costs more than any of them. */
function batchingWrites(client: pg.PoolClient): Pick<pg.PoolClient, 'query'> {
  const { stream } = client.connection;
  return {
    query(...query: Parameters<pg.PoolClient['query']>) {
      if (!stream.writableCorked) {
        stream.cork();
        process.nextTick(() => stream.uncork());
      }
      return client.query(...query);
    },
  } as pg.PoolClient;
}

async function inTransaction<T>(
  pool: pg.Pool,
  work: (connection: Pick<pg.PoolClient, 'query'>, commitNow: () => void) => Promise<T>,
): Promise<T> {
  const client = await pool.connect();
  const connection = batchingWrites(client);
  let committed: Promise<pg.QueryResult> | undefined;
  let broken = false;
  function commit(): Promise<pg.QueryResult> {
    committed ??= connection.query('commit');
    return committed;
  }
  try {
    const begun = connection.query('begin');
    begun.catch(() => {});
    const result = await work(connection, () => void commit().catch(() => {}));
    await begun;
    // After a failed statement, PostgreSQL answers a commit with a rollback and no error.
    if ((await commit()).command !== 'COMMIT') throw new Error('The transaction was rolled back');
    return result;
  } catch (error) {
    await (committed ?? connection.query('rollback')).catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({
    connectionString,
    max: 20,
    // A statement is sent without waiting for the answer to the one before it.
    pipeline: true,
    connectionTimeoutMillis: 10 * SECOND,
    // The listening connection sends nothing, so only this would notice that the database's machine has gone.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // The default is a spinning disk's cost, under which small tables are read whole despite their indexes.
    options: '-c random_page_cost=1.1',
  });
  // Without listeners, a database restart would end the process. The pool replaces broken connections.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));

  return createDatabase({
    pool,
    shared: pool,
    ormOver: (connection) => drizzle({ client: connection as pg.Pool, casing: 'snake_case' }),
    closeDatabase: () => pool.end(),
    begin: (work) => inTransaction(pool, work),
  });
}
