import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Stamp } from '@/lacrosse/game';
import { EVENT_TYPES, type EventDetails } from '@/lacrosse/schedule';

import { checkEnum, defineFlag, defineJson } from './columns';
import { players, seasons, teams } from './team';

export const events = sqliteTable(
  'events',
  {
    id: text().primaryKey(),
    teamId: text()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    seasonId: text()
      .notNull()
      .references(() => seasons.id, { onDelete: 'cascade' }),
    type: text({ enum: EVENT_TYPES }).notNull(),
    startAt: text().notNull(),
    opponent: text().notNull(),
    title: text().notNull(),
    location: text().notNull(),
    notes: text().notNull(),
    cancelled: defineFlag(),
    scrimmage: defineFlag(),
    seriesId: text(),
    sourceUid: text(),
    sourceOccurrence: text().notNull().default(''),
    sourceDetails: defineJson<EventDetails>(),
  },
  (table) => [
    checkEnum(table.type),
    index('events_start').on(table.teamId, table.startAt),
    index('events_season').on(table.seasonId),
  ],
);

export const attendance = sqliteTable(
  'attendance',
  {
    eventId: text()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    playerId: text()
      .notNull()
      .references(() => players.id, { onDelete: 'cascade' }),
    absent: defineFlag(),
    arrival: defineJson<Stamp>(),
    departure: defineJson<Stamp>(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.playerId] }),
    index('attendance_player').on(table.playerId),
  ],
);
