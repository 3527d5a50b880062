import { and, eq } from 'drizzle-orm';
import { range } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import {
  applyClockCommand,
  canRevertStart,
  createClockCheckpoint,
  createMatchEvent,
  dropUnplayedOvertime,
  isModeLocked,
  listSurplusGoals,
  OPENING_STAMP,
  type Clock,
  type ClockCommand,
  type EventKind,
  type LogChange,
  type MatchEvent,
  type Score,
} from '@/lacrosse/game';
import { listAssignedIds } from '@/lacrosse/lineup';
import { RuleViolationError } from '@/lacrosse/rule-violation';
import { createEventDetails } from '@/lacrosse/schedule';
import { getTeamTiming } from '@/lacrosse/team';

import { addAppearances } from './appearances';
import type { Session, WriteContext } from './connection';
import { createEvent } from './events';
import {
  findLiveGame,
  readGameRecord,
  readGameRow,
  selectGame,
  type GameRecord,
} from './game-records';
import { readLog, writeLogChange } from './match-events';
import { assertModeUnlocked } from './mode-lock';
import { saveRotationPlan } from './rotation-plans';
import { appearances, events, games } from './schema';

/** Stores the projected start of a scheduled game, which no longer follows its team from here on. */
async function writeGameStart(session: Session, { game, plan }: GameRecord): Promise<void> {
  await session.update(games).set(game).where(eq(games.id, game.id));
  await session.update(events).set({ cancelled: false }).where(eq(events.id, game.id));
  await addAppearances(session, game.id, listAssignedIds(game.starters));
  if (plan) await saveRotationPlan(session, game.id, plan);
}

export async function startGame(session: Session, teamId: string, gameId: string): Promise<void> {
  const record = await readGameRecord(session, teamId, gameId);
  if (record.game.status !== 'scheduled') return;
  if (await findLiveGame(session)) throw new RuleViolationError('liveGameExists');
  await writeGameStart(session, { ...record, game: { ...record.game, status: 'live' } });
}

/** Creates and starts a game with no opponent, and returns its id. */
export async function startUnscheduledGame(
  session: Session,
  teamId: string,
  { id, now }: WriteContext,
): Promise<string> {
  await createEvent(session, teamId, { ...createEventDetails('game', now.toISOString()), id });
  await startGame(session, teamId, id);
  return id;
}

/** Returns a live game with an empty log to scheduled. Its attendance and rotation plan stay. */
export async function revertGameStart(session: Session, gameId: string): Promise<void> {
  await assertModeUnlocked(session, gameId);
  const { game, team } = await readGameRow(session, gameId);
  if (!canRevertStart(game, await readLog(session, gameId))) return;
  await session.delete(appearances).where(eq(appearances.gameId, gameId));
  await session
    .update(games)
    .set({
      status: 'scheduled',
      ...OPENING_STAMP,
      runningSince: null,
      endedPeriodsMs: [],
      // A timing copied from the team follows the team again; one set for this game stays.
      timing: isEqual(game.timing, getTeamTiming(team)) ? null : game.timing,
      slots: [],
      starters: {},
      squad: [],
    })
    .where(eq(games.id, gameId));
}

export async function setStartingLineup(
  session: Session,
  gameId: string,
  lineupId: string | null,
): Promise<void> {
  await session.update(games).set({ lineupId }).where(eq(games.id, gameId));
}

async function saveClock(session: Session, gameId: string, clock: Clock): Promise<void> {
  await assertModeUnlocked(session, gameId);
  await session.update(games).set(clock).where(eq(games.id, gameId));
}

/** Changes nothing unless the game is live, because a retry or a toast can outlast the game. */
export async function saveLiveClock(session: Session, gameId: string, clock: Clock): Promise<void> {
  await assertModeUnlocked(session, gameId);
  await session
    .update(games)
    .set(clock)
    .where(and(eq(games.id, gameId), eq(games.status, 'live')));
}

export async function updateClock(
  session: Session,
  gameId: string,
  command: ClockCommand,
  { now }: WriteContext,
): Promise<void> {
  const { game } = await readGameRow(session, gameId);
  await saveClock(session, gameId, applyClockCommand(game, command, now.getTime()));
}

/** Resamples the stored clock. Skips a game that is deleted, not live, mode-locked or paused. */
export async function saveClockCheckpoint(
  session: Session,
  gameId: string,
  now: number,
): Promise<void> {
  const [row] = await selectGame(session, gameId);
  if (row?.game.status !== 'live' || isModeLocked(row.game, row.team.mode)) return;
  const checkpoint = createClockCheckpoint(row.game, now);
  if (checkpoint) await saveClock(session, gameId, checkpoint);
}

export async function endGame(
  session: Session,
  gameId: string,
  { now }: WriteContext,
): Promise<void> {
  const { game } = await readGameRow(session, gameId);
  const paused = applyClockCommand(game, { type: 'pause' }, now.getTime());
  await saveClock(session, gameId, dropUnplayedOvertime(paused, await readLog(session, gameId)));
  await session.update(games).set({ status: 'final' }).where(eq(games.id, gameId));
}

/** Adds untimed goals of `kind`, or removes the surplus, until there are `goalCount`. */
function buildGoalCountChange(
  log: MatchEvent[],
  kind: EventKind,
  goalCount: number,
  { id, now }: WriteContext,
): LogChange {
  const goals = log.filter((event) => event.kind === kind);
  return {
    saved: range(goals.length, goalCount).map((index) =>
      createMatchEvent(`${id}-${kind}-${index}`, now.getTime(), { kind }),
    ),
    removedIds: listSurplusGoals(log, kind, goalCount).map((goal) => goal.id),
  };
}

/** Makes a game final with only its score. Nobody is assumed to have started. */
export async function enterFinalScore(
  session: Session,
  teamId: string,
  gameId: string,
  score: Score,
  context: WriteContext,
): Promise<void> {
  const record = await readGameRecord(session, teamId, gameId);
  if (record.game.status === 'scheduled') {
    await writeGameStart(session, {
      ...record,
      game: { ...record.game, status: 'final', starters: {} },
    });
  }
  await writeLogChange(session, gameId, (log) =>
    buildGoalCountChange(log, 'goal', score.ourScore, context),
  );
  await writeLogChange(session, gameId, (log) =>
    buildGoalCountChange(log, 'oppgoal', score.theirScore, context),
  );
}
