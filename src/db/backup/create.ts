import { sql, type SQL } from 'drizzle-orm';

import type { Session } from '../connection';
import { convertToJsonValue } from '../rows';
import {
  BACKUP_FORMAT,
  BACKUP_TABLES,
  BACKUP_VERSION,
  type BackupTable,
  type ProgressListener,
} from './format';

const BACKUP_FOOTER = '\n}}';
const ENTRY_SEPARATOR = ',\n';

function formatHeader(now: Date): string {
  return `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"createdAt":"${now.toISOString()}","tables":{\n`;
}

/** One member of `Backup.tables`. SQLite serialises it, which creates no JavaScript object per row. */
function buildEntryQuery({ name, table, columns }: BackupTable): SQL {
  const prefix = `"${name}":{"columns":${JSON.stringify(columns.map((column) => column.name))},"rows":`;
  const values = sql.join(columns.map(convertToJsonValue), sql`, `);
  return sql`select concat(${prefix}, json_group_array(json_array(${values})), '}') from ${table}`;
}

/** Returns the JSON text of a `Backup` of the whole database. */
export async function createBackup(
  session: Session,
  now: Date,
  onProgress?: ProgressListener,
): Promise<string> {
  const entries: string[] = [];
  for (const table of BACKUP_TABLES) {
    const [[entry]] = await session.values<[string]>(buildEntryQuery(table));
    entries.push(entry);
    onProgress?.(entries.length / BACKUP_TABLES.length);
  }
  return formatHeader(now) + entries.join(ENTRY_SEPARATOR) + BACKUP_FOOTER;
}

/** The text of `createBackup` as an SQL expression, to store it without copying it out of SQLite. */
export function buildBackupExpression(now: Date): SQL {
  const entries = sql.join(
    BACKUP_TABLES.map((table) => sql`(${buildEntryQuery(table)})`),
    sql`, `,
  );
  return sql`concat(${formatHeader(now)}, concat_ws(${ENTRY_SEPARATOR}, ${entries}), ${BACKUP_FOOTER})`;
}
