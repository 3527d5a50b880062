import { getTableName } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { uniq } from 'es-toolkit/array';
import { z } from 'zod';

import { RuleViolationError } from '@/lacrosse/rule-violation';

import { boards, events, games, lineups, players, seasons, teams } from '../schema';
import { getColumnSchema } from './column-schemas';
import {
  BACKUP_FORMAT,
  BACKUP_TABLES,
  BACKUP_VERSION,
  type Backup,
  type BackupTable,
} from './format';

const HEADER_LENGTH = 100;

const headerSchema = z.looseObject({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});
const bodySchema = z.object({
  createdAt: z.iso.datetime(),
  tables: z.record(z.string(), z.unknown()),
});
const tableSchema = z.object({ columns: z.array(z.string()), rows: z.array(z.unknown()) });

export interface BackupSummary {
  teamNames: string[];
  counts: Record<'players' | 'events' | 'results' | 'lineups' | 'boards', number>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new RuleViolationError(
      text.slice(0, HEADER_LENGTH).includes(BACKUP_FORMAT) ? 'truncatedBackup' : 'notBackup',
    );
  }
}

function hasValidShape(content: unknown, { columns }: BackupTable): boolean {
  const { data } = tableSchema.safeParse(content);
  return (
    data?.columns.join() === columns.map(({ name }) => name).join() &&
    data.rows.every((row) => Array.isArray(row) && row.length === columns.length)
  );
}

function listColumnValues(backup: Backup, column: SQLiteColumn): unknown[] {
  const { columns, rows } = backup.tables[getTableName(column.table)];
  const index = columns.indexOf(column.name);
  return rows.map((row) => row[index]);
}

/** Validates each distinct value once: most columns of a large table have few. */
function hasValidValues(backup: Backup, column: SQLiteColumn): boolean {
  return z.array(getColumnSchema(column)).safeParse(uniq(listColumnValues(backup, column))).success;
}

function hasValidReferences(backup: Backup, { table }: BackupTable): boolean {
  return getTableConfig(table).foreignKeys.every((foreignKey) => {
    const { columns, foreignColumns } = foreignKey.reference();
    const parentIds = new Set(listColumnValues(backup, foreignColumns[0]));
    return listColumnValues(backup, columns[0]).every((id) => id === null || parentIds.has(id));
  });
}

function hasSeasonForEveryTeam(backup: Backup): boolean {
  const teamIds = listColumnValues(backup, seasons.teamId);
  return listColumnValues(backup, teams.id).every((id) => teamIds.includes(id));
}

/** Validates every value and foreign key of a backup file, or throws a violation naming the cause. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new RuleViolationError('notBackup');
  if (header.data.version > BACKUP_VERSION) throw new RuleViolationError('newerBackup');
  const backup = json as Backup;
  const isValid =
    bodySchema.safeParse(json).success &&
    BACKUP_TABLES.every((table) => hasValidShape(backup.tables[table.name], table)) &&
    BACKUP_TABLES.flatMap(({ columns }) => columns).every((column) =>
      hasValidValues(backup, column),
    ) &&
    BACKUP_TABLES.every((table) => hasValidReferences(backup, table)) &&
    hasSeasonForEveryTeam(backup);
  if (!isValid) throw new RuleViolationError('damagedBackup');
  return backup;
}

export function summarizeBackup(backup: Backup): BackupSummary {
  const countValue = (column: SQLiteColumn, value: unknown): number =>
    listColumnValues(backup, column).filter((other) => other === value).length;
  return {
    teamNames: listColumnValues(backup, teams.name).map(String),
    counts: {
      players: listColumnValues(backup, players.id).length,
      events: listColumnValues(backup, events.id).length,
      results: countValue(games.status, 'final'),
      lineups: countValue(lineups.working, 0),
      boards: countValue(boards.working, 0),
    },
  };
}
