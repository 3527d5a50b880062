import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import type { Timing } from '@/lacrosse/formats';
import { EVENT_KINDS, GAME_STATUSES, MAX_RATING, type Penalty } from '@/lacrosse/game';
import type { Assignments, Slot } from '@/lacrosse/lineup';
import { MAX_SHIFTS_PER_PERIOD, type PlanPin, type Shift } from '@/lacrosse/rotation';

import { checkEnum, checkRange, defineFlag, defineJson, defineVariantColumns } from './columns';
import { lineups } from './lineup';
import { events } from './schedule';
import { players } from './team';

export const games = sqliteTable(
  'games',
  {
    id: text()
      .primaryKey()
      .references(() => events.id, { onDelete: 'cascade' }),
    ...defineVariantColumns(),
    status: text({ enum: GAME_STATUSES }).notNull().default('scheduled'),
    ourScore: integer().notNull().default(0),
    theirScore: integer().notNull().default(0),
    period: integer().notNull().default(1),
    clockMs: integer().notNull().default(0),
    runningSince: integer(),
    endedPeriodsMs: defineJson<number[]>().notNull().default([]),
    /** Null while a scheduled game follows its team's periods. */
    timing: defineJson<Timing>(),
    notes: text().notNull().default(''),
    lineupId: text().references(() => lineups.id, { onDelete: 'set null' }),
    slots: defineJson<Slot[]>().notNull().default([]),
    starters: defineJson<Assignments>().notNull().default({}),
    squad: defineJson<string[]>().notNull().default([]),
  },
  (table) => [
    checkEnum(table.status),
    uniqueIndex('games_live')
      .on(table.status)
      .where(sql`"status" = 'live'`),
  ],
);

export const matchEvents = sqliteTable(
  'matchEvents',
  {
    id: text().primaryKey(),
    gameId: text()
      .notNull()
      .references(() => games.id, { onDelete: 'cascade' }),
    sequence: integer().notNull(),
    // No CHECK constraint, so that a new kind needs no migration.
    kind: text({ enum: EVENT_KINDS }).notNull(),
    playerId: text().references(() => players.id),
    period: integer(),
    clockMs: integer(),
    createdAt: text().notNull(),
    batchId: text().notNull(),
    goalId: text().references((): AnySQLiteColumn => matchEvents.id, { onDelete: 'cascade' }),
    penalty: defineJson<Penalty>(),
    slotKey: text(),
    shift: integer(),
  },
  (table) => [
    check('assist_link', sql`("kind" = 'assist') = ("goalId" is not null)`),
    index('matchEvents_game').on(table.gameId),
    index('matchEvents_player').on(table.playerId),
    uniqueIndex('matchEvents_assist')
      .on(table.goalId)
      .where(sql`"goalId" is not null`),
  ],
);

/** The starters of a game, and the players whom the coach ticked or rated afterwards. */
export const appearances = sqliteTable(
  'appearances',
  {
    gameId: text()
      .notNull()
      .references(() => games.id, { onDelete: 'cascade' }),
    playerId: text()
      .notNull()
      .references(() => players.id),
    rating: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.gameId, table.playerId] }),
    checkRange(table.rating, 1, MAX_RATING),
    index('appearances_player').on(table.playerId),
  ],
);

export const rotationPlans = sqliteTable(
  'rotationPlans',
  {
    gameId: text()
      .primaryKey()
      .references(() => games.id, { onDelete: 'cascade' }),
    shiftsPerPeriod: integer().notNull(),
    anyRole: defineFlag(),
    pins: defineJson<PlanPin[]>().notNull(),
    shifts: defineJson<Shift[]>().notNull(),
    inputKey: text().notNull(),
  },
  (table) => [checkRange(table.shiftsPerPeriod, 1, MAX_SHIFTS_PER_PERIOD)],
);
