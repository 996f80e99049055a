import { SECOND } from '@burger/domain';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { createDatabase, type Database } from './database';
import { SetupError } from './errors';
import { migrationsFolder } from './paths';

/** Two servers that start together take turns. */
async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10 * SECOND });
  await client.connect().catch((error: Error & { code?: string }) => {
    throw new SetupError(`Can't open the database at DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({
    connectionString,
    max: 20,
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
    async begin(work) {
      const client = await pool.connect();
      let broken = false;
      try {
        await client.query('begin');
        const result = await work(client);
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
  });
}
