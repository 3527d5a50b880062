import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { LANGUAGES, THEME_PREFERENCES } from '@/constants/preferences';
import { MODES, ROLES, type Role, type Timing } from '@/lacrosse/formats';
import { ATTRIBUTES, MAX_ATTRIBUTE, MAX_JERSEY_NUMBER, MIN_ATTRIBUTE } from '@/lacrosse/roster';
import { PATTERNS, PRESET_KEYS } from '@/lacrosse/uniform';

import {
  checkEnum,
  checkNameLength,
  checkRange,
  defineFlag,
  defineJson,
  defineVariantColumns,
} from './columns';

export const uniforms = sqliteTable(
  'uniforms',
  {
    id: text().primaryKey(),
    presetKey: text({ enum: PRESET_KEYS }),
    pattern: text({ enum: PATTERNS }).notNull(),
    primary: text().notNull(),
    secondary: text().notNull(),
    numberColor: text().notNull(),
  },
  (table) => [checkEnum(table.pattern)],
);

export const teams = sqliteTable(
  'teams',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    ...defineVariantColumns(),
    timing: defineJson<Timing>(),
    uniformId: text()
      .notNull()
      .references(() => uniforms.id),
    createdAt: text().notNull(),
  },
  (table) => [checkNameLength(), checkEnum(table.mode), checkEnum(table.format)],
);

export const seasons = sqliteTable(
  'seasons',
  {
    id: text().primaryKey(),
    teamId: text()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    /** The season with the highest ordinal is the current one. */
    ordinal: integer().notNull(),
  },
  (table) => [checkNameLength(), uniqueIndex('seasons_ordinal').on(table.teamId, table.ordinal)],
);

export const players = sqliteTable(
  'players',
  {
    id: text().primaryKey(),
    teamId: text()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    number: integer().notNull(),
    position: text({ enum: ROLES }).notNull(),
    secondPositions: defineJson<Role[]>().notNull(),
    shooting: integer().notNull(),
    passing: integer().notNull(),
    defense: integer().notNull(),
    speed: integer().notNull(),
    strength: integer().notNull(),
    agility: integer().notNull(),
    archived: defineFlag(),
    createdAt: text().notNull(),
    archivedAt: text(),
  },
  (table) => [
    checkNameLength(),
    checkEnum(table.position),
    checkRange(table.number, 0, MAX_JERSEY_NUMBER),
    ...ATTRIBUTES.map((attribute) => checkRange(table[attribute], MIN_ATTRIBUTE, MAX_ATTRIBUTE)),
    index('players_team').on(table.teamId),
    uniqueIndex('players_active_number')
      .on(table.teamId, table.number)
      .where(sql`"archived" = 0`),
  ],
);

/** Has exactly one row. */
export const settings = sqliteTable(
  'settings',
  {
    id: integer().primaryKey(),
    /** Null until chosen; the device language applies. */
    language: text({ enum: LANGUAGES }),
    defaultMode: text({ enum: MODES }).notNull().default('men'),
    theme: text({ enum: THEME_PREFERENCES }).notNull().default('system'),
    showsExtraEvents: defineFlag(true),
    activeTeamId: text().references(() => teams.id, { onDelete: 'set null' }),
    lastBackupAt: text(),
    adsRemoved: defineFlag(),
    premium: defineFlag(),
  },
  (table) => [checkRange(table.id, 1, 1)],
);

/** Has at most one row: the backup of the data that the last restore replaced. */
export const restorePoints = sqliteTable('restorePoints', {
  createdAt: text().notNull(),
  backup: text().notNull(),
});
