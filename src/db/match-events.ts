import { eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { sortBy } from 'es-toolkit/array';

import {
  applyLogChange,
  countScore,
  diffLogs,
  sortLog,
  type LogChange,
  type MatchEvent,
} from '@/lacrosse/game';

import { replaceDeparture } from './attendance';
import type { Session } from './connection';
import { assertModeUnlocked } from './mode-lock';
import { convertToJsonValue, upsertRows } from './rows';
import { games, matchEvents } from './schema';

export interface LogWriteResult {
  log: MatchEvent[];
  /** The change that undoes the write. */
  inverse: LogChange;
}

const JSON_MEMBERS = sql.join(
  Object.values(getTableColumns(matchEvents)).map(
    (column) => sql`${column.name}, ${convertToJsonValue(column)}`,
  ),
  sql`, `,
);

/** Reads the rows as one JSON text, which is several times faster to convert than row by row. */
export async function selectMatchEvents(
  session: Session,
  condition: SQL | undefined,
): Promise<(typeof matchEvents.$inferSelect)[]> {
  const [[json]] = await session.values<[string]>(
    sql`select json_group_array(json_object(${JSON_MEMBERS})) from ${matchEvents} where ${condition}`,
  );
  return JSON.parse(json);
}

export async function readLog(session: Session, gameId: string): Promise<MatchEvent[]> {
  return sortLog(await selectMatchEvents(session, eq(matchEvents.gameId, gameId)));
}

/** The only write path for match events. `buildChange` receives the stored log. */
export async function writeLogChange(
  session: Session,
  gameId: string,
  buildChange: (log: MatchEvent[]) => LogChange,
): Promise<LogWriteResult> {
  await assertModeUnlocked(session, gameId);
  const previous = await readLog(session, gameId);
  const change = buildChange(previous);
  const log = applyLogChange(previous, change);
  const { saved, removedIds } = diffLogs(previous, log);
  if (removedIds.length > 0)
    await session.delete(matchEvents).where(inArray(matchEvents.id, removedIds));
  // Goals are written before the assists that reference them.
  const rows = sortBy(saved, [(event) => event.goalId !== null]).map((event) => ({
    ...event,
    gameId,
  }));
  await upsertRows(session, matchEvents, matchEvents.id, rows);
  await session.update(games).set(countScore(log)).where(eq(games.id, gameId));
  const attendance =
    change.attendance && (await replaceDeparture(session, gameId, change.attendance));
  return { log, inverse: { ...diffLogs(log, previous), attendance } };
}
