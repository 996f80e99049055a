import { AsyncLocalStorage } from 'node:async_hooks';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Pool } from 'pg';

export type Orm = PgDatabase<PgQueryResultHKT>;

/** Runs one prepared statement. */
type Statement = () => Promise<unknown>;

export type Database = {
  /** Joins the running transaction by itself, so no query can be left outside it by mistake. */
  db: Orm;
  /** Nested calls join the outer transaction. Never wait on an outside service inside one. */
  transaction<T>(work: () => Promise<T>): Promise<T>;
  inTransaction(): boolean;
  /** Sends a write without waiting for it. Later statements see it, and if it fails so does the transaction. */
  sendAhead(statement: Statement): void;
  /** For a write that takes a lock which everyone wants: the lock is then never held while the database waits for us. */
  sendWithCommit(statement: Statement): void;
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
  /** Commits when `work` ends. `commitNow` lets it do so earlier, behind the statements already sent. */
  begin<T>(work: (connection: Connection, commitNow?: () => void) => Promise<T>): Promise<T>;
  ormOver(connection: Connection): Orm;
};

class Transaction {
  readonly lastStatements: Statement[] = [];
  readonly effects: (() => void)[] = [];
  private readonly unanswered: Promise<unknown>[] = [];
  private statementsSent = 0;
  private hasEnded = false;

  constructor(private readonly connection: Connection) {}

  query(...query: never[]): unknown {
    // By then the connection may be in someone else's transaction.
    if (this.hasEnded) throw new Error('A query came after its transaction had ended');
    this.statementsSent += 1;
    return this.connection.query(...query);
  }

  sendAhead(statement: Statement): void {
    const before = this.statementsSent;
    const answer = statement();
    answer.catch(() => {});
    this.unanswered.push(answer);
    if (this.statementsSent === before)
      throw new Error('A statement did not leave at once, and could be overtaken');
  }

  async run<T>(work: () => Promise<T>, commitNow?: () => void): Promise<T> {
    try {
      const result = await work();
      await Promise.all(this.unanswered);
      for (const statement of this.lastStatements) this.sendAhead(statement);
      commitNow?.();
      return result;
    } finally {
      this.hasEnded = true;
      // A failed statement makes all later ones fail, so its error is the one to report.
      await Promise.all(this.unanswered);
    }
  }
}

export function createDatabase({ shared, begin, ormOver, pool, closeDatabase }: Driver): Database {
  const running = new AsyncLocalStorage<Transaction | undefined>();

  async function transaction<T>(work: () => Promise<T>): Promise<T> {
    if (running.getStore()) return work();
    const { result, effects } = await begin(async (connection, commitNow) => {
      const begun = new Transaction(connection);
      return { result: await running.run(begun, () => begun.run(work, commitNow)), effects: begun.effects };
    });
    for (const effect of effects) effect();
    return result;
  }

  function current(): Transaction {
    const begun = running.getStore();
    if (!begun) throw new Error('This needs a transaction');
    return begun;
  }

  return {
    db: ormOver({ query: (...query) => (running.getStore() ?? shared).query(...query) }),
    transaction,
    inTransaction: () => running.getStore() !== undefined,
    sendAhead: (statement) => current().sendAhead(statement),
    sendWithCommit: (statement) => void current().lastStatements.push(statement),
    afterCommit: (effect) => (running.getStore() ? void current().effects.push(effect) : effect()),
    outsideTransaction: (work) => running.run(undefined, work),
    pool,
    closeDatabase,
  };
}
