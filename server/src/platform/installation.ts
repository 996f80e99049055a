import { randomBytes } from 'node:crypto';
import type { Mode } from './config';
import type { Database } from './database';
import { found, SetupError } from './errors';
import { installation } from './tables';

/** Marks a new database with this mode, and refuses one that is marked with the other. */
export async function claimDatabase({ db }: Database, mode: Mode): Promise<typeof installation.$inferSelect> {
  const demoSecret = mode === 'demo' ? randomBytes(32).toString('hex') : null;
  await db.insert(installation).values({ mode, demoSecret }).onConflictDoNothing();
  const marked = found((await db.select().from(installation))[0]);
  if (marked.mode !== mode) {
    throw new SetupError(`This is a ${marked.mode} database. Set DATABASE_URL to another one for ${mode}.`);
  }
  return marked;
}
