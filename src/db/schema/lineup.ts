import { sql } from 'drizzle-orm';
import {
  index,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import { FORMATION_GROUPS, type Slot } from '@/lacrosse/lineup';

import {
  checkEnum,
  checkNameLength,
  defineFlag,
  defineJson,
  defineVariantColumns,
} from './columns';
import { players, teams } from './team';

export const formations = sqliteTable(
  'formations',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    ...defineVariantColumns(),
    group: text({ enum: FORMATION_GROUPS }).notNull(),
    slots: defineJson<Slot[]>().notNull(),
    builtIn: defineFlag(),
    /** A deleted formation is kept for the lineups that use it. */
    deleted: defineFlag(),
  },
  (table) => [checkNameLength(), checkEnum(table.group)],
);

export const lineups = sqliteTable(
  'lineups',
  {
    id: text().primaryKey(),
    teamId: text()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    mode: defineVariantColumns().mode,
    formationId: text()
      .notNull()
      .references(() => formations.id),
    name: text().notNull(),
    /** The lineup that the Lineup tab edits, as opposed to a saved one. */
    working: defineFlag(),
    /** For a working lineup, the saved lineup that it was opened from. */
    sourceId: text().references((): AnySQLiteColumn => lineups.id, { onDelete: 'set null' }),
    updatedAt: text().notNull(),
  },
  (table) => [
    index('lineups_team').on(table.teamId),
    uniqueIndex('lineups_working')
      .on(table.teamId, table.mode)
      .where(sql`"working" = 1`),
  ],
);

export const lineupAssignments = sqliteTable(
  'lineupAssignments',
  {
    lineupId: text()
      .notNull()
      .references(() => lineups.id, { onDelete: 'cascade' }),
    slotKey: text().notNull(),
    playerId: text()
      .notNull()
      .references(() => players.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.lineupId, table.slotKey] }),
    uniqueIndex('lineupAssignments_player').on(table.playerId, table.lineupId),
  ],
);
