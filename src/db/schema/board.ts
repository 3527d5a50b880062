import { sql } from 'drizzle-orm';
import {
  index,
  sqliteTable,
  text,
  uniqueIndex,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import type { BoardItem } from '@/lacrosse/board';
import { FIELD_VIEWS } from '@/lacrosse/field';

import { defineFlag, defineJson, defineVariantColumns } from './columns';
import { teams } from './team';

export const boards = sqliteTable(
  'boards',
  {
    id: text().primaryKey(),
    teamId: text()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    ...defineVariantColumns(),
    view: text({ enum: FIELD_VIEWS }).notNull(),
    /** The draft that the Board tab edits, as opposed to a saved board. */
    working: defineFlag(),
    boardId: text().references((): AnySQLiteColumn => boards.id, { onDelete: 'set null' }),
    hasUnsavedChanges: defineFlag(),
    updatedAt: text().notNull(),
    captions: defineJson<string[]>().notNull(),
    items: defineJson<BoardItem[]>().notNull(),
  },
  (table) => [
    index('boards_team').on(table.teamId, table.working),
    uniqueIndex('boards_working')
      .on(table.teamId)
      .where(sql`"working" = 1`),
  ],
);
