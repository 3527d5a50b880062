import { eq } from 'drizzle-orm';

import { completeRegulation, createMatchEvent, getAttendance } from '@/lacrosse/game';
import { listAssignedIds } from '@/lacrosse/lineup';
import { creditPlannedGoalies, expandPlan, type RotationPlan } from '@/lacrosse/rotation';
import { RuleViolationError } from '@/lacrosse/rule-violation';

import { addAppearances } from './appearances';
import type { Session, WriteContext } from './connection';
import { readGameRecord } from './game-records';
import { writeLogChange } from './match-events';
import { assertModeUnlocked } from './mode-lock';
import { listPlayers } from './players';
import { upsertRows } from './rows';
import { games, rotationPlans } from './schema';

/** A null `plan` removes the stored one. */
export async function saveRotationPlan(
  session: Session,
  gameId: string,
  plan: RotationPlan | null,
): Promise<void> {
  await assertModeUnlocked(session, gameId);
  if (plan) await upsertRows(session, rotationPlans, rotationPlans.gameId, [{ ...plan, gameId }]);
  else await session.delete(rotationPlans).where(eq(rotationPlans.gameId, gameId));
}

/** Replaces the starters, substitutions and goalies of a final game with those of its plan. */
export async function recordPlayedAsPlanned(
  session: Session,
  teamId: string,
  gameId: string,
  { id, now }: WriteContext,
): Promise<void> {
  const record = await readGameRecord(session, teamId, gameId);
  const { game, plan, attendance } = record;
  if (!plan) throw new RuleViolationError('recordNotFound');
  const presentIds = (await listPlayers(session, teamId))
    .map((player) => player.id)
    .filter((playerId) => !getAttendance(attendance, playerId).absent);
  const { starters, substitutions } = expandPlan(game, plan, presentIds);
  const plannedEvents = substitutions.map((fields, index) =>
    createMatchEvent(`${id}-${index}`, now.getTime(), {
      ...fields,
      batchId: `${id}-shift-${fields.shift}`,
    }),
  );
  await writeLogChange(session, gameId, (log) => ({
    removedIds: log.filter((event) => event.slotKey !== null).map((event) => event.id),
    saved: [...plannedEvents, ...creditPlannedGoalies(record, plan, presentIds)],
  }));
  await session
    .update(games)
    .set({ starters, ...completeRegulation(game) })
    .where(eq(games.id, gameId));
  await addAppearances(session, gameId, listAssignedIds(starters));
}
