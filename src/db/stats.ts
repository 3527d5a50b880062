import { and, count, eq, inArray, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { buildBoxScore, type BoxScore } from '@/lacrosse/game';
import { sortByStart } from '@/lacrosse/schedule';
import type { FinalScore, GameHeading } from '@/lacrosse/season';

import type { Session } from './connection';
import { appearances, events, games, matchEvents } from './schema';

export interface SeasonScope {
  teamId: string;
  /** Null selects all seasons. */
  seasonId: string | null;
}

export interface SeasonStats {
  /** Oldest first. */
  results: FinalScore[];
  boxScore: BoxScore;
  gameCountByPlayer: Partial<Record<string, number>>;
}

export type GameRating = GameHeading & { rating: number };

export const GAME_HEADING_COLUMNS = {
  id: events.id,
  startAt: events.startAt,
  opponent: events.opponent,
};

export function matchScope({ teamId, seasonId }: SeasonScope): SQL | undefined {
  return and(
    eq(events.teamId, teamId),
    seasonId === null ? undefined : eq(events.seasonId, seasonId),
  );
}

/** A subquery of the ids of the final games in `scope` that also satisfy `condition`. */
export function selectFinalGameIds(
  session: Session,
  scope: SeasonScope,
  condition?: SQL,
): SQLWrapper {
  return session
    .select({ id: games.id })
    .from(events)
    .innerJoin(games, eq(games.id, events.id))
    .where(and(matchScope(scope), eq(games.status, 'final'), condition));
}

async function countGamesByPlayer(
  session: Session,
  gameIds: SQLWrapper,
): Promise<Record<string, number>> {
  const appeared = session
    .select({
      gameId: matchEvents.gameId,
      playerId: sql<string>`${matchEvents.playerId}`.as('playerId'),
    })
    .from(matchEvents)
    .where(and(inArray(matchEvents.gameId, gameIds), isNotNull(matchEvents.playerId)))
    .union(
      session
        .select({ gameId: appearances.gameId, playerId: appearances.playerId })
        .from(appearances)
        .where(inArray(appearances.gameId, gameIds)),
    )
    .as('appeared');
  const rows = await session
    .select({ playerId: appeared.playerId, gameCount: count() })
    .from(appeared)
    .groupBy(sql`${appeared.playerId}`);
  return Object.fromEntries(rows.map(({ playerId, gameCount }) => [playerId, gameCount]));
}

/** Counts final games that are not scrimmages. SQLite aggregates, so no event row is loaded. */
export async function readSeasonStats(session: Session, scope: SeasonScope): Promise<SeasonStats> {
  const gameIds = selectFinalGameIds(session, scope, eq(events.scrimmage, false));
  const results = await session
    .select({ ...GAME_HEADING_COLUMNS, ourScore: games.ourScore, theirScore: games.theirScore })
    .from(games)
    .innerJoin(events, eq(events.id, games.id))
    .where(inArray(games.id, gameIds));
  const { playerId, kind, penalty } = matchEvents;
  const tallies = await session
    .select({
      playerId,
      kind,
      eventCount: count(),
      penaltyMs: sql<number>`total(${penalty} ->> 'durationMs')`,
    })
    .from(matchEvents)
    .where(inArray(matchEvents.gameId, gameIds))
    .groupBy(kind, playerId);
  return {
    results: sortByStart(results),
    boxScore: buildBoxScore(tallies),
    gameCountByPlayer: await countGamesByPlayer(session, gameIds),
  };
}

/** Includes scrimmages. Oldest first. */
export async function listPlayerRatings(
  session: Session,
  scope: SeasonScope,
  playerId: string,
): Promise<GameRating[]> {
  const rows = await session
    .select({ ...GAME_HEADING_COLUMNS, rating: sql<number>`${appearances.rating}` })
    .from(appearances)
    .innerJoin(events, eq(events.id, appearances.gameId))
    .where(
      and(matchScope(scope), eq(appearances.playerId, playerId), isNotNull(appearances.rating)),
    );
  return sortByStart(rows);
}
