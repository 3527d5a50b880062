import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

import {
  MAX_BOARD_ITEMS,
  MAX_STEP_COUNT,
  PIECE_KINDS,
  SIDES,
  STROKE_KINDS,
  type BoardItem,
} from '@/lacrosse/board/types';
import { MAX_PERIOD_COUNT, ROLES, type Timing } from '@/lacrosse/formats';
import { PENALTY_TYPES, type Penalty, type Stamp } from '@/lacrosse/game';
import type { Slot } from '@/lacrosse/lineup';
import type { PlanPin, Shift } from '@/lacrosse/rotation';
import { EVENT_TYPES, type EventDetails } from '@/lacrosse/schedule';

const MAX_PERIOD = 1000;

const role = z.enum(ROLES);
const color = z.string().regex(/^#[0-9a-f]{6}$/i);
const naturalNumber = z.int().nonnegative();
const period = z.int().min(1).max(MAX_PERIOD);
const instant = z.iso.datetime();
const startAt = z.union([instant, z.iso.date()]);
const coordinate = z.number().min(-2).max(3);
const point = z.object({ x: coordinate, y: coordinate });
const optionalId = z.string().nullable();
const stamp = z.object({ period, clockMs: naturalNumber }) satisfies z.ZodType<Stamp>;

const boardItem = z.discriminatedUnion('kind', [
  z.object({
    id: z.string(),
    kind: z.enum(STROKE_KINDS),
    points: z.array(point).min(2),
    color,
    step: naturalNumber,
    actorId: optionalId,
    receiverId: optionalId,
  }),
  z.object({
    id: z.string(),
    kind: z.enum(PIECE_KINDS),
    points: z.tuple([point]),
    color,
    label: z.string(),
    side: z.enum(SIDES),
    playerId: optionalId,
  }),
]) satisfies z.ZodType<BoardItem>;

/** By column name, which has one meaning across all tables. Every JSON column must be listed. */
const SCHEMAS_BY_NAME: Partial<Record<string, z.ZodType>> = {
  createdAt: instant,
  updatedAt: instant,
  archivedAt: instant,
  lastBackupAt: instant,
  startAt,
  sourceDetails: z.object({
    type: z.enum(EVENT_TYPES),
    startAt,
    opponent: z.string(),
    title: z.string(),
    location: z.string(),
    notes: z.string(),
    cancelled: z.boolean(),
    scrimmage: z.boolean(),
  }) satisfies z.ZodType<EventDetails>,
  period,
  primary: color,
  secondary: color,
  numberColor: color,
  secondPositions: z.array(role),
  timing: z.object({
    periodCount: z.int().min(1).max(MAX_PERIOD_COUNT),
    periodMs: z.int().positive(),
    overtimeMs: z.int().positive(),
  }) satisfies z.ZodType<Timing>,
  slots: z.array(point.extend({ key: z.string(), role }) satisfies z.ZodType<Slot>),
  items: z.array(boardItem).max(MAX_BOARD_ITEMS),
  captions: z.array(z.string()).min(1).max(MAX_STEP_COUNT),
  arrival: stamp,
  departure: stamp,
  endedPeriodsMs: z.array(naturalNumber),
  starters: z.record(z.string(), z.string()),
  squad: z.array(z.string()),
  penalty: z.object({
    type: z.enum(PENALTY_TYPES),
    durationMs: naturalNumber,
    releasable: z.boolean(),
  }) satisfies z.ZodType<Penalty>,
  pins: z.array(
    z.object({
      player: z.string(),
      shift: naturalNumber,
      role: role.nullable(),
    }) satisfies z.ZodType<PlanPin>,
  ),
  shifts: z.array(z.record(role, z.array(z.string())) satisfies z.ZodType<Shift>).min(1),
};

function getDefaultSchema(column: SQLiteColumn): z.ZodType {
  if (column.dataType === 'json')
    throw new Error(`JSON column "${column.name}" has no entry in SCHEMAS_BY_NAME`);
  if (column.dataType === 'boolean') return z.literal([0, 1]);
  if (column.dataType === 'number') return naturalNumber;
  return column.enumValues?.length ? z.enum(column.enumValues) : z.string();
}

/** Returns the schema of the values of `column` in a backup file. */
export function getColumnSchema(column: SQLiteColumn): z.ZodType {
  const schema = SCHEMAS_BY_NAME[column.name] ?? getDefaultSchema(column);
  return column.notNull ? schema : schema.nullable();
}
