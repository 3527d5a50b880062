import { sql } from 'drizzle-orm';

import type { Session } from '../connection';
import {
  BACKUP_FORMAT,
  BACKUP_TABLES,
  BACKUP_VERSION,
  type BackupTable,
  type ProgressListener,
} from './format';

/** SQLite serialises the rows, which avoids creating a JavaScript object for each of them. */
async function serializeTable(session: Session, { table, columns }: BackupTable): Promise<string> {
  const values = columns.map((column) =>
    column.dataType === 'json' ? sql`json(${column})` : sql`${column}`,
  );
  const [[rowsJson]] = await session.values<[string]>(
    sql`select json_group_array(json_array(${sql.join(values, sql`, `)})) from ${table}`,
  );
  return `{"columns":${JSON.stringify(columns.map(({ name }) => name))},"rows":${rowsJson}}`;
}

/** Returns the JSON text of a `Backup` of the whole database. */
export async function createBackup(
  session: Session,
  now: Date,
  onProgress?: ProgressListener,
): Promise<string> {
  const entries: string[] = [];
  for (const table of BACKUP_TABLES) {
    entries.push(`"${table.name}":${await serializeTable(session, table)}`);
    onProgress?.(entries.length / BACKUP_TABLES.length);
  }
  return `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"createdAt":"${now.toISOString()}","tables":{\n${entries.join(',\n')}\n}}`;
}
