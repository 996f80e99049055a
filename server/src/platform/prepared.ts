import { getTableColumns, sql } from 'drizzle-orm';
import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import type { Database, Orm } from './database';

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
