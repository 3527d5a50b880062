import { without } from 'es-toolkit/array';
import { randomUUID } from 'expo-crypto';

import { saveGameReview } from '@/db/appearances';
import { saveAttendance } from '@/db/attendance';
import { readGameRecord, type GameRecord } from '@/db/game-records';
import { enterFinalScore } from '@/db/games';
import { writeLogChange } from '@/db/match-events';
import { listActivePlayers } from '@/db/players';
import { recordPlayedAsPlanned, saveRotationPlan } from '@/db/rotation-plans';
import {
  createFullAttendance,
  createMatchEvent,
  EVENT_KIND_RULES,
  EVENT_KINDS,
  type EventKind,
  type MatchEventDraft,
} from '@/lacrosse/game';
import { changeEventKind } from '@/lacrosse/game/event-drafts';
import {
  createRotationPlan,
  DEFAULT_ROTATION_OPTIONS,
  getShiftPosition,
  type RotationPlan,
} from '@/lacrosse/rotation';
import { pickRandom } from '@/lib/random';

import { createWriteContext, type SampleContext } from './context';
import { SAMPLE_NAMES } from './names';

/** Relative frequencies, close to those of a real scorebook. */
const KIND_WEIGHTS: Partial<Record<EventKind, number>> = {
  goal: 11,
  oppgoal: 9,
  save: 10,
  groundball: 30,
  shotsaved: 9,
  shotmissed: 11,
  turnover: 14,
  causedturnover: 8,
  faceoffwon: 11,
  faceofflost: 9,
  penalty: 3,
};
const WEIGHTED_KINDS = EVENT_KINDS.flatMap((kind) =>
  Array<EventKind>(KIND_WEIGHTS[kind] ?? 0).fill(kind),
);
const EVENTS_PER_GAME = 150;

/** Returns the events that bring the log of a game played to its plan to EVENTS_PER_GAME. */
function generateEvents(
  { random }: SampleContext,
  { game, log }: GameRecord,
  plan: RotationPlan,
  now: number,
): MatchEventDraft[] {
  const events: MatchEventDraft[] = [];
  while (log.length + events.length < EVENTS_PER_GAME) {
    const kind = pickRandom(WEIGHTED_KINDS, random);
    const stamp = {
      period: 1 + Math.floor(random() * game.timing.periodCount),
      clockMs: Math.floor(random() * game.timing.periodMs),
    };
    const { A, M, D, G } =
      plan.shifts[Math.floor(getShiftPosition(game.timing, plan.shiftsPerPeriod, stamp))];
    const { stats, listsGoaliesFirst } = EVENT_KIND_RULES[kind];
    const outfield = stats.includes('shots') ? [...A, ...A, ...M] : [...M, ...D];
    const playerId = pickRandom(listsGoaliesFirst ? G : outfield, random) ?? null;
    const event = changeEventKind(
      createMatchEvent(randomUUID(), now, { kind, playerId, ...stamp }),
      kind,
      game,
    );
    events.push(event);
    if (kind === 'goal' && random() < 0.55) {
      events.push(
        createMatchEvent(randomUUID(), now, {
          kind: 'assist',
          goalId: event.id,
          playerId: pickRandom(without(outfield, playerId), random),
        }),
      );
    }
  }
  return events.slice(0, EVENTS_PER_GAME - log.length);
}

export async function playSampleGame(
  context: SampleContext,
  gameId: string,
  start: Date,
): Promise<void> {
  const { session, teamId, random, language } = context;
  const players = await listActivePlayers(session, teamId);
  await saveAttendance(
    session,
    gameId,
    { ...createFullAttendance(pickRandom(players, random).id), absent: true },
    createWriteContext(start),
  );
  const { game, attendance } = await readGameRecord(session, teamId, gameId);
  const seasonDebt = Object.fromEntries(players.map(({ id }) => [id, random()]));
  const plan = createRotationPlan(
    { game, players, attendance, seasonDebt },
    DEFAULT_ROTATION_OPTIONS,
  );
  await saveRotationPlan(session, gameId, plan);
  await enterFinalScore(
    session,
    teamId,
    gameId,
    { ourScore: 0, theirScore: 0 },
    createWriteContext(start),
  );
  await recordPlayedAsPlanned(session, teamId, gameId, createWriteContext(start));

  const record = await readGameRecord(session, teamId, gameId);
  await writeLogChange(session, gameId, () => ({
    saved: generateEvents(context, record, plan, start.getTime()),
    removedIds: [],
  }));
  await saveGameReview(session, gameId, {
    notes: SAMPLE_NAMES[language].notes,
    appearances: record.game.squad.map((playerId) => ({
      playerId,
      rating: 5 + Math.floor(random() * 5),
    })),
  });
}
