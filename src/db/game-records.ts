import { eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit/array';

import { isSameVariant, resolveVariant } from '@/lacrosse/formats';
import {
  excludeAbsentStarters,
  getAttendance,
  isPresentAt,
  OPENING_STAMP,
  type Appearance,
  type GameHistory,
  type Score,
} from '@/lacrosse/game';
import {
  changeFormation,
  findSlotKey,
  listBuiltInFormations,
  selectStarters,
  type Lineup,
} from '@/lacrosse/lineup';
import {
  assignShift,
  createRotationPlan,
  isPlanCurrent,
  type RotationPlan,
} from '@/lacrosse/rotation';
import { RuleViolationError } from '@/lacrosse/rule-violation';
import type { ScheduleEvent } from '@/lacrosse/schedule';
import { getTeamTiming } from '@/lacrosse/team';
import { findById } from '@/lib/collections';

import { listAppearances } from './appearances';
import { listAttendance } from './attendance';
import type { Session } from './connection';
import { listSavedLineups, readWorkingLineup } from './lineups';
import { readLog } from './match-events';
import { listActivePlayers } from './players';
import { readSeasonDebt } from './playing-time';
import { requireRow } from './rows';
import { events, games, rotationPlans, teams } from './schema';

export interface GameRecord extends GameHistory {
  event: ScheduleEvent;
  plan: RotationPlan | null;
  appearances: Appearance[];
}

export interface LiveGameSummary extends Score {
  id: string;
  teamId: string;
  opponent: string;
}

type TeamRow = typeof teams.$inferSelect;
type GameRow = Pick<GameRecord, 'event' | 'game' | 'plan'> & { team: TeamRow };

/** Returns one row, or none if the game does not exist. */
export async function selectGame(session: Session, gameId: string): Promise<GameRow[]> {
  const rows = await session
    .select({ event: events, game: games, team: teams, plan: rotationPlans })
    .from(games)
    .innerJoin(events, eq(events.id, games.id))
    .innerJoin(teams, eq(teams.id, events.teamId))
    .leftJoin(rotationPlans, eq(rotationPlans.gameId, games.id))
    .where(eq(games.id, gameId));
  return rows.map((row) => ({
    ...row,
    game: { ...row.game, timing: row.game.timing ?? getTeamTiming(row.team) },
  }));
}

/** Reads the stored game without its log. */
export async function readGameRow(session: Session, gameId: string): Promise<GameRow> {
  return requireRow(await selectGame(session, gameId));
}

/** Falls back to the working lineup if `lineupId` was saved for another mode or format. */
async function readStartingLineup(
  session: Session,
  team: TeamRow,
  lineupId: string | null,
): Promise<Lineup> {
  const saved =
    lineupId === null ? undefined : findById(await listSavedLineups(session, team.id), lineupId);
  if (saved && isSameVariant(saved.formation, team)) return saved;
  const lineup = await readWorkingLineup(session, team);
  return isSameVariant(lineup.formation, team)
    ? lineup
    : changeFormation(lineup, listBuiltInFormations(team)[0]);
}

/** Fills in the variant, starters, squad and plan that a scheduled game would start with now. */
async function projectGameStart(
  session: Session,
  record: GameRecord,
  team: TeamRow,
): Promise<GameRecord> {
  const players = await listActivePlayers(session, team.id);
  const lineup = await readStartingLineup(session, team, record.game.lineupId);
  const game = { ...record.game, ...resolveVariant(team), slots: lineup.formation.slots };

  let { plan } = record;
  const context = { game, players, attendance: record.attendance };
  if (plan && !isPlanCurrent(context, plan)) {
    plan = createRotationPlan(
      { ...context, seasonDebt: await readSeasonDebt(session, record.event) },
      plan,
    );
  }

  const expected = players
    .map(({ id }) => getAttendance(record.attendance, id))
    .filter(({ absent }) => !absent);
  const assignments = plan
    ? assignShift(game.slots, plan.shifts[0], lineup.assignments)
    : lineup.assignments;
  const present = players.filter(({ id }) =>
    isPresentAt(getAttendance(record.attendance, id), OPENING_STAMP),
  );
  const starters = selectStarters({ ...lineup, assignments }, present);
  const squad = uniq([
    ...players.map(({ id }) => id).filter((id) => findSlotKey(starters, id)),
    ...expected.map(({ playerId }) => playerId),
  ]);
  return { ...record, plan, game: { ...game, starters, squad } };
}

export async function findGameRecord(
  session: Session,
  teamId: string,
  gameId: string,
): Promise<GameRecord | null> {
  const [row] = await selectGame(session, gameId);
  if (row?.team.id !== teamId) return null;
  const { team, ...stored } = row;
  const record = {
    ...stored,
    log: await readLog(session, gameId),
    attendance: await listAttendance(session, gameId),
    appearances: await listAppearances(session, gameId),
  };
  if (record.game.status === 'scheduled') return projectGameStart(session, record, team);
  return { ...record, game: excludeAbsentStarters(record.game, record.attendance) };
}

export async function readGameRecord(
  session: Session,
  teamId: string,
  gameId: string,
): Promise<GameRecord> {
  const record = await findGameRecord(session, teamId, gameId);
  if (!record) throw new RuleViolationError('recordNotFound');
  return record;
}

/** Searches all teams: only one game can be live at a time. */
export async function findLiveGame(session: Session): Promise<LiveGameSummary | null> {
  const [summary] = await session
    .select({
      id: games.id,
      teamId: events.teamId,
      opponent: events.opponent,
      ourScore: games.ourScore,
      theirScore: games.theirScore,
    })
    .from(games)
    .innerJoin(events, eq(events.id, games.id))
    .where(eq(games.status, 'live'));
  return summary ?? null;
}
