import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { PgColumn, PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import type { Database, Orm } from './index';

type Values = Record<string, unknown>;
type Statement<Result> = { execute(values?: Values): Promise<Result> };

export const param = sql.placeholder;

let statements = 0;

/** Builds and plans a query once. For busy paths, where building costs more than running. */
export function prepared<Result>(
  build: (db: Orm) => { prepare(name: string): Statement<Result> },
): (database: Pick<Database, 'db'>, values?: Values) => Promise<Result> {
  const name = `statement_${++statements}`;
  const built = new WeakMap<Orm, Statement<Result>>();
  return ({ db }, values) => {
    const statement = built.get(db) ?? build(db).prepare(name);
    built.set(db, statement);
    return statement.execute(values);
  };
}

type Lookup<Key, Result> = (database: Pick<Database, 'db'>, key: Key) => Promise<Result>;

/** Reads the row that a unique column names. With `lock`, it is held until the transaction ends. */
export function preparedFind<Table extends PgTable>(
  table: Table,
  column: PgColumn,
  { lock = false } = {},
): Lookup<string, Table['$inferSelect'] | undefined> {
  const select = prepared((db) => {
    const query = db
      .select()
      .from<PgTable>(table)
      .where(eq(column, param('key')));
    return lock ? query.for('no key update') : query;
  });
  return async (database, key) => (await select(database, { key }))[0];
}

/** Reads the rows whose column holds any of the keys. */
export function preparedFindAll<Table extends PgTable>(
  table: Table,
  column: PgColumn,
  orderBy: PgColumn = column,
): Lookup<string[], Table['$inferSelect'][]> {
  const select = prepared((db) =>
    db
      .select()
      .from<PgTable>(table)
      .where(sql`${column} = any(${param('keys')})`)
      .orderBy(orderBy),
  );
  return (database, keys) => select(database, { keys });
}

/** Inserts one row in a transaction, without waiting. Columns with a default take it, and others that are left out are null. */
export function preparedInsert<Table extends PgTable>(
  table: Table,
): (database: Database, row: Table['$inferInsert']) => void {
  const fields = Object.entries(getTableColumns(table)).flatMap(([field, column]) =>
    column.hasDefault ? [] : field,
  );
  const blank = Object.fromEntries(fields.map((field) => [field, null]));
  const values = Object.fromEntries(fields.map((field) => [field, param(field)])) as PgInsertValue<Table>;
  const insert = prepared((db) => db.insert(table).values(values));
  return (database, row) => database.sendAhead(() => insert(database, { ...blank, ...row }));
}

/** The same for any number of rows, in one statement. It ignores defaults: a column that is left out is null. */
export function preparedInsertAll<Table extends PgTable>(
  table: Table,
): (database: Database, rows: Table['$inferInsert'][]) => void {
  const fields = Object.entries(getTableColumns(table)).map(
    ([field, column]) => `"${field}" ${column.getSQLType()}`,
  );
  const given = sql`select * from json_to_recordset(${param('rows')}::text::json) given (${sql.raw(fields.join())})`;
  const insert = prepared((db) => db.insert(table).select(given));
  return (database, rows) => database.sendAhead(() => insert(database, { rows: JSON.stringify(rows) }));
}
