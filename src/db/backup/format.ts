import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as schema from '../schema';

export const BACKUP_FORMAT = 'stickside-backup';
export const BACKUP_VERSION = 1;

/** Rows per SQL statement, between two progress reports. */
export const ROWS_PER_BATCH = 5000;

export interface Backup {
  format: typeof BACKUP_FORMAT;
  version: number;
  createdAt: string;
  /** Each row lists its values in the order of `columns`. */
  tables: Record<string, { columns: string[]; rows: unknown[][] }>;
}

export interface BackupTable {
  name: string;
  table: SQLiteTable;
  columns: SQLiteColumn[];
}

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const EXCLUDED_COLUMNS: SQLiteColumn[] = [schema.settings.adsRemoved, schema.settings.premium];

export const BACKUP_TABLES: BackupTable[] = [
  schema.uniforms,
  schema.teams,
  schema.settings,
  schema.seasons,
  schema.players,
  schema.formations,
  schema.lineups,
  schema.lineupAssignments,
  schema.boards,
  schema.events,
  schema.attendance,
  schema.games,
  schema.matchEvents,
  schema.appearances,
  schema.rotationPlans,
].map((table: SQLiteTable) => ({
  name: getTableName(table),
  table,
  columns: Object.values(getTableColumns(table)).filter(
    (column) => !EXCLUDED_COLUMNS.includes(column),
  ),
}));
