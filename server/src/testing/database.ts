import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Logger } from 'pino';
import { openEmbeddedDatabase } from '../demo/embedded-database';
import { openPostgres } from '../platform/database/postgres';

/** Creates an empty database on the server at TEST_DATABASE_URL, and gives its address. */
export async function createTestDatabase(): Promise<string> {
  const url = new URL(process.env.TEST_DATABASE_URL!);
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(url.href);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  url.pathname = name;
  return url.href;
}

export const openTestDatabase = async (log: Logger) =>
  process.env.TEST_DATABASE_URL ? openPostgres(await createTestDatabase(), log) : openEmbeddedDatabase();
