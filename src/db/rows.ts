import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type {
  SQLiteColumn,
  SQLiteInsertValue,
  SQLiteTable,
  SQLiteUpdateSetSource,
} from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit/array';

import { RuleViolationError } from '@/lacrosse/rule-violation';

import type { Session } from './connection';

/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
export const ROWS_PER_STATEMENT = 200;

/** Inserts `rows`. On a conflict with `target`, updates the columns that the rows specify. */
export async function upsertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  target: SQLiteColumn | SQLiteColumn[],
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  const targetNames = [target].flat().map((column) => column.name);
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const columnNames = Object.keys(getTableColumns(table)).filter(
      (name) => name in batch[0] && !targetNames.includes(name),
    );
    const set = Object.fromEntries(
      columnNames.map((name) => [name, sql`excluded.${sql.identifier(name)}`]),
    );
    await session
      .insert(table)
      .values(batch)
      .onConflictDoUpdate({ target, set: set as SQLiteUpdateSetSource<Table> });
  }
}

/** The value of `column` as an argument of an SQL JSON function. */
export function convertToJsonValue(column: SQLiteColumn): SQL {
  return column.dataType === 'json' ? sql`json(${column})` : sql`${column}`;
}

export function requireRow<Row>(rows: Row[]): Row {
  if (rows.length === 0) throw new RuleViolationError('recordNotFound');
  return rows[0];
}
