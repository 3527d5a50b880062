import { eq } from 'drizzle-orm';

import { isModeLocked } from '@/lacrosse/game';
import { RuleViolationError } from '@/lacrosse/rule-violation';

import type { Session } from './connection';
import { requireRow } from './rows';
import { events, games, teams } from './schema';

/** Every write to a started game calls this first. */
export async function assertModeUnlocked(session: Session, gameId: string): Promise<void> {
  const rows = await session
    .select({ status: games.status, mode: games.mode, teamMode: teams.mode })
    .from(games)
    .innerJoin(events, eq(events.id, games.id))
    .innerJoin(teams, eq(teams.id, events.teamId))
    .where(eq(games.id, gameId));
  const { teamMode, ...game } = requireRow(rows);
  if (isModeLocked(game, teamMode)) throw new RuleViolationError('modeLocked');
}
