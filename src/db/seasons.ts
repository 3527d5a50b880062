import { and, desc, eq, inArray } from 'drizzle-orm';

import { parseName } from '@/lacrosse/names';
import type { Season } from '@/lacrosse/season';
import { formatDayKey, parseStartAt } from '@/lib/dates';

import type { Session, WriteContext } from './connection';
import { archivePlayers, listActivePlayers } from './players';
import { events, games, seasons } from './schema';

export interface SeasonDraft extends Season {
  returningIds: string[];
}

/** The first season of the result is the current one. */
export async function listSeasons(session: Session, teamId: string): Promise<Season[]> {
  return session
    .select({ id: seasons.id, name: seasons.name })
    .from(seasons)
    .where(eq(seasons.teamId, teamId))
    .orderBy(desc(seasons.ordinal));
}

/** Archives the players who do not return, and moves unplayed events from today onwards. */
export async function startSeason(
  session: Session,
  teamId: string,
  draft: SeasonDraft,
  { now }: WriteContext,
): Promise<void> {
  const existing = await listSeasons(session, teamId);
  if (existing[0].id === draft.id) return;
  await session
    .insert(seasons)
    .values({ id: draft.id, teamId, name: parseName(draft.name), ordinal: existing.length + 1 });

  const leaving = (await listActivePlayers(session, teamId)).filter(
    ({ id }) => !draft.returningIds.includes(id),
  );
  await archivePlayers(
    session,
    leaving.map(({ id }) => id),
    now,
  );

  const previousEvents = await session
    .select({ id: events.id, startAt: events.startAt, status: games.status })
    .from(events)
    .leftJoin(games, eq(games.id, events.id))
    .where(and(eq(events.teamId, teamId), eq(events.seasonId, existing[0].id)));
  const upcomingIds = previousEvents
    .filter(
      ({ startAt, status }) =>
        (status ?? 'scheduled') === 'scheduled' &&
        formatDayKey(parseStartAt(startAt)) >= formatDayKey(now),
    )
    .map(({ id }) => id);
  await session.update(events).set({ seasonId: draft.id }).where(inArray(events.id, upcomingIds));
}
