import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { and, between, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { chunk, partition } from 'es-toolkit/array';

import { MAX_LINE_LENGTH, MAX_NOTES_LENGTH, MAX_REPEAT_OCCURRENCES } from '@/constants/limits';
import { parseOptionalText } from '@/lacrosse/names';
import { RuleViolationError } from '@/lacrosse/rule-violation';
import {
  createImportMatcher,
  isPlayed,
  sortByStart,
  type EventDetails,
  type ImportedEvent,
  type ScheduleEntry,
  type ScheduleEvent,
} from '@/lacrosse/schedule';
import { expandWeeklyRepeat, moveToDay, parseStartAt } from '@/lib/dates';

import type { Session, WriteContext } from './connection';
import { assertModeUnlocked } from './mode-lock';
import { requireRow, ROWS_PER_STATEMENT, upsertRows } from './rows';
import { events, games } from './schema';
import { listSeasons } from './seasons';
import { readTeamRow } from './teams';

export interface NewEvent extends EventDetails {
  id: string;
  repeat?: { weekdays: number[]; until: Date };
}

/** Whether a change applies to one occurrence, or also to the unplayed ones after it. */
export type SeriesScope = 'single' | 'following';

type EventRow = EventDetails & Pick<ScheduleEvent, 'id'> & Partial<ScheduleEvent>;

async function selectEntries(
  session: Session,
  condition: SQL | undefined,
): Promise<ScheduleEntry[]> {
  const { status, ourScore, theirScore } = games;
  const entries = await session
    .select({ ...getTableColumns(events), game: { status, ourScore, theirScore } })
    .from(events)
    .leftJoin(games, eq(games.id, events.id))
    .where(condition);
  return sortByStart(entries);
}

export async function listEvents(session: Session, teamId: string): Promise<ScheduleEntry[]> {
  return selectEntries(session, eq(events.teamId, teamId));
}

/** May include events up to two days outside the range, which covers every UTC offset. */
export async function listEventsAround(
  session: Session,
  teamId: string,
  from: Date,
  until: Date,
): Promise<ScheduleEntry[]> {
  const isInRange = between(
    events.startAt,
    addDays(from, -2).toISOString(),
    addDays(until, 2).toISOString(),
  );
  return selectEntries(session, and(eq(events.teamId, teamId), isInRange));
}

export async function findEvent(
  session: Session,
  teamId: string,
  eventId: string,
): Promise<ScheduleEntry | null> {
  const [entry] = await selectEntries(
    session,
    and(eq(events.teamId, teamId), eq(events.id, eventId)),
  );
  return entry ?? null;
}

/** Upserts `rows`, and keeps exactly one game row per event of type `game`. */
async function writeEvents(session: Session, teamId: string, rows: EventRow[]): Promise<void> {
  const { mode, format } = await readTeamRow(session, teamId);
  const [season] = await listSeasons(session, teamId);
  const values = rows.map((row) => ({
    seasonId: season.id,
    seriesId: null,
    sourceUid: null,
    sourceOccurrence: '',
    sourceDetails: null,
    ...row,
    teamId,
    opponent: row.type === 'game' ? parseOptionalText(row.opponent, MAX_LINE_LENGTH) : '',
    title: parseOptionalText(row.title, MAX_LINE_LENGTH),
    location: parseOptionalText(row.location, MAX_LINE_LENGTH),
    notes: parseOptionalText(row.notes, MAX_NOTES_LENGTH),
  }));
  await upsertRows(session, events, events.id, values);

  const [gameRows, trainingRows] = partition(rows, ({ type }) => type === 'game');
  for (const batch of chunk(gameRows, ROWS_PER_STATEMENT)) {
    await session
      .insert(games)
      .values(batch.map(({ id }) => ({ id, mode, format })))
      .onConflictDoNothing();
  }
  await session.delete(games).where(
    inArray(
      games.id,
      trainingRows.map(({ id }) => id),
    ),
  );
}

export async function createEvent(
  session: Session,
  teamId: string,
  { repeat, ...event }: NewEvent,
): Promise<void> {
  if (!repeat) return writeEvents(session, teamId, [event]);
  // Any later end date exceeds the limit too, and would only be slower to expand.
  const horizon = addWeeks(parseStartAt(event.startAt), MAX_REPEAT_OCCURRENCES + 1);
  const starts = expandWeeklyRepeat(
    event.startAt,
    repeat.weekdays,
    repeat.until < horizon ? repeat.until : horizon,
  );
  if (starts.length === 0) throw new RuleViolationError('repeatEmpty');
  if (starts.length > MAX_REPEAT_OCCURRENCES)
    throw new RuleViolationError('repeatTooLong', { limit: MAX_REPEAT_OCCURRENCES });
  await writeEvents(
    session,
    teamId,
    starts.map((startAt, index) => ({
      ...event,
      id: `${event.id}-${index}`,
      seriesId: event.id,
      startAt,
    })),
  );
}

/** Returns the event first, followed by the later unplayed occurrences that `scope` covers. */
async function listInScope(
  session: Session,
  eventId: string,
  scope: SeriesScope,
): Promise<ScheduleEntry[]> {
  const event = requireRow(await selectEntries(session, eq(events.id, eventId)));
  if (isPlayed(event)) await assertModeUnlocked(session, eventId);
  if (scope === 'single' || !event.seriesId) return [event];
  const series = await selectEntries(
    session,
    and(eq(events.teamId, event.teamId), eq(events.seriesId, event.seriesId)),
  );
  const later = series.slice(series.findIndex(({ id }) => id === eventId) + 1);
  return [event, ...later.filter((entry) => !isPlayed(entry))];
}

/** A changed date shifts each occurrence in `scope` by the same number of calendar days. */
export async function updateEvent(
  session: Session,
  eventId: string,
  details: EventDetails,
  scope: SeriesScope,
): Promise<void> {
  const entries = await listInScope(session, eventId, scope);
  const [edited] = entries;
  const dayOffset = differenceInCalendarDays(
    parseStartAt(details.startAt),
    parseStartAt(edited.startAt),
  );
  // Only changed fields propagate, so other occurrences keep their own opponent or notes.
  const changes = Object.fromEntries(
    Object.entries(details).filter(([key, value]) => value !== edited[key as keyof EventDetails]),
  );
  const rows = entries.map((entry) => ({
    ...entry,
    ...changes,
    ...(isPlayed(entry) && { type: entry.type, cancelled: false }),
    startAt:
      details.startAt === edited.startAt
        ? entry.startAt
        : moveToDay(details.startAt, addDays(parseStartAt(entry.startAt), dayOffset)),
  }));
  await writeEvents(session, edited.teamId, rows);
}

export async function deleteEvent(
  session: Session,
  eventId: string,
  scope: SeriesScope,
): Promise<void> {
  const entries = await listInScope(session, eventId, scope);
  await session.delete(events).where(
    inArray(
      events.id,
      entries.map(({ id }) => id),
    ),
  );
}

export interface CalendarImport {
  events: ImportedEvent[];
  /** Ids of stored occurrences that the file's repeat rules no longer produce. */
  droppedIds: string[];
}

/** An event matched through our own export stays linked to the calendar that it came from. */
function applyImportedEvent(stored: ScheduleEntry, imported: ImportedEvent): EventRow {
  const { sourceUid, sourceOccurrence, sourceDetails } = stored;
  const hasOtherSource = sourceUid !== null && sourceUid !== imported.sourceUid;
  return {
    ...stored,
    ...imported,
    ...(hasOtherSource && { sourceUid, sourceOccurrence, sourceDetails }),
  };
}

/** Records the cancellation in `sourceDetails` too, so that a later file can reverse it. */
function cancelDroppedEvent(stored: ScheduleEntry): EventRow {
  const sourceDetails = stored.sourceDetails && { ...stored.sourceDetails, cancelled: true };
  return { ...stored, cancelled: true, sourceDetails };
}

/** Inserts new events and updates known ones by UID. A played game is never changed. */
export async function importEvents(
  session: Session,
  teamId: string,
  calendar: CalendarImport,
  { id }: WriteContext,
): Promise<void> {
  const stored = await listEvents(session, teamId);
  const findMatch = createImportMatcher(stored);
  const rows = calendar.events.flatMap((imported, index): EventRow[] => {
    const match = findMatch(imported);
    if (!match) return [{ ...imported, id: `${id}-${index}` }];
    return isPlayed(match) ? [] : [applyImportedEvent(match, imported)];
  });
  const dropped = stored.filter(
    (entry) => calendar.droppedIds.includes(entry.id) && !isPlayed(entry),
  );
  await writeEvents(session, teamId, [...rows, ...dropped.map(cancelDroppedEvent)]);
}
