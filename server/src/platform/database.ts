import { AsyncLocalStorage } from 'node:async_hooks';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';

export type Orm = PgDatabase<PgQueryResultHKT>;

export type Database = {
  /** Joins the running transaction by itself, so no query can be left outside it by mistake. */
  db: Orm;
  /** Nested calls join the outer transaction. Never wait on an outside service inside one. */
  transaction<T>(work: () => Promise<T>): Promise<T>;
  inTransaction(): boolean;
  /** For the last step of a transaction, such as taking a lock that everyone wants. */
  beforeCommit(step: () => Promise<void>): void;
  /** Runs only if the transaction commits, and at once outside one. */
  afterCommit(effect: () => void): void;
  outsideTransaction<T>(work: () => T): T;
  /** Null on the embedded database. */
  pool: Pool | null;
  closeDatabase(): Promise<void>;
};

type Connection = { query(...query: never[]): unknown };

type Driver = Pick<Database, 'pool' | 'closeDatabase'> & {
  shared: Connection;
  begin<T>(work: (connection: Connection) => Promise<T>): Promise<T>;
  ormOver(connection: Connection): Orm;
};

type Running = { connection: Connection; lastSteps: (() => Promise<void>)[]; effects: (() => void)[] };

export function createDatabase({ shared, begin, ormOver, pool, closeDatabase }: Driver): Database {
  const running = new AsyncLocalStorage<Running | undefined>();

  async function transaction<T>(work: () => Promise<T>): Promise<T> {
    if (running.getStore()) return work();
    const effects: Running['effects'] = [];
    const result = await begin((connection) => {
      const lastSteps: Running['lastSteps'] = [];
      return running.run({ connection, lastSteps, effects }, async () => {
        const outcome = await work();
        for (const step of lastSteps) await step();
        return outcome;
      });
    });
    for (const effect of effects) effect();
    return result;
  }

  return {
    db: ormOver({ query: (...query) => (running.getStore()?.connection ?? shared).query(...query) }),
    transaction,
    inTransaction: () => running.getStore() !== undefined,
    beforeCommit(step) {
      const current = running.getStore();
      if (!current) throw new Error('beforeCommit needs a transaction');
      current.lastSteps.push(step);
    },
    afterCommit(effect) {
      const current = running.getStore();
      if (current) current.effects.push(effect);
      else effect();
    },
    outsideTransaction: (work) => running.run(undefined, work),
    pool,
    closeDatabase,
  };
}
