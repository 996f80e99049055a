import { SECOND } from '@burger/domain';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { causeCode, SetupError } from '../errors';
import { migrationsFolder } from '../paths';

const NO_PERMISSION = '42501';

async function withClient<T>(connectionString: string, work: (client: pg.Client) => Promise<T>): Promise<T> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10 * SECOND });
  await client.connect().catch((error: Error & { code?: string }) => {
    throw new SetupError(`Can't open the database at DATABASE_URL: ${error.message || error.code}`);
  });
  return work(client).finally(() => client.end());
}

/** Two servers that start together take turns. */
export const migrateAlone = (connectionString: string): Promise<void> =>
  withClient(connectionString, async (client) => {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder }).catch((error: unknown) => {
      if (causeCode(error) !== NO_PERMISSION) throw error;
      throw new SetupError("The user in DATABASE_URL may not create tables. Make it the database's owner.");
    });
  });

/** Opening an empty database would give it tables, and a backup could then no longer be restored into it. */
export async function refuseEmptyDatabase(connectionString: string): Promise<void> {
  const { rowCount } = await withClient(connectionString, (client) =>
    client.query("select where to_regclass('installation') is not null"),
  );
  if (rowCount === 0) throw new SetupError('The database at DATABASE_URL holds no restaurant.');
}
