import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array';

import { RuleViolationError } from '@/lacrosse/rule-violation';

import type { Session } from '../connection';
import { replaceAllData } from '../reset';
import { requireRow } from '../rows';
import { restorePoints } from '../schema';
import { updateSettings } from '../settings';
import { listTeams } from '../teams';
import { buildBackupExpression } from './create';
import {
  BACKUP_TABLES,
  ROWS_PER_BATCH,
  type Backup,
  type BackupTable,
  type ProgressListener,
} from './format';
import { parseBackup } from './parse';

/** Binds the whole batch as one JSON parameter. SQLite parses each row once, into JSONB. */
async function insertRows(
  session: Session,
  { table, columns }: BackupTable,
  rows: unknown[][],
): Promise<void> {
  const names = sql.join(
    columns.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
  const values = sql.raw(columns.map((_, index) => `cells ->> '$[${index}]'`).join(', '));
  try {
    await session.run(
      sql`with batch as materialized (select jsonb(value) as cells from json_each(${JSON.stringify(rows)}))
        insert into ${table} (${names}) select ${values} from batch`,
    );
  } catch (error) {
    const isConstraintFailure =
      error instanceof Error && /constraint failed/.test(String(error.cause));
    throw isConstraintFailure ? new RuleViolationError('damagedBackup') : error;
  }
}

async function loadBackup(
  session: Session,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  const batches = BACKUP_TABLES.flatMap((table) =>
    chunk(backup.tables[table.name].rows, ROWS_PER_BATCH).map((rows) => ({ table, rows })),
  );
  await replaceAllData(
    session,
    async () => {
      for (const [index, { table, rows }] of batches.entries()) {
        await insertRows(session, table, rows);
        onProgress?.((index + 1) / batches.length);
      }
    },
    BACKUP_TABLES.map(({ table }) => table),
  );
}

/** Replaces all data with `backup`, and keeps any replaced teams as the restore point. */
export async function restoreBackup(
  session: Session,
  backup: Backup,
  now: Date,
  onProgress?: ProgressListener,
): Promise<void> {
  await session.delete(restorePoints);
  if ((await listTeams(session)).length > 0)
    await session
      .insert(restorePoints)
      .values({ createdAt: now.toISOString(), backup: buildBackupExpression(now) });
  await loadBackup(session, backup, onProgress);
  await updateSettings(session, { lastBackupAt: backup.createdAt });
}

export async function undoRestore(session: Session, onProgress?: ProgressListener): Promise<void> {
  const { backup } = requireRow(await session.select().from(restorePoints));
  await loadBackup(session, parseBackup(backup), onProgress);
  await session.delete(restorePoints);
}
