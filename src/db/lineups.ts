import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import { isSameVariant, type Format, type Variant } from '@/lacrosse/formats';
import {
  changeFormation,
  listBuiltInFormations,
  type Assignments,
  type Lineup,
} from '@/lacrosse/lineup';
import { parseName } from '@/lacrosse/names';

import type { Session, WriteContext } from './connection';
import { upsertRows } from './rows';
import { formations, lineupAssignments, lineups } from './schema';

export interface WorkingLineup extends Lineup {
  /** The saved lineup that this one was opened from or last saved as. */
  sourceId: string | null;
}

export interface SavedLineup extends Lineup {
  id: string;
  name: string;
}

async function selectLineups(
  session: Session,
  teamId: string,
  condition: SQL | undefined,
): Promise<(SavedLineup & WorkingLineup)[]> {
  const { slotKey, playerId, lineupId } = lineupAssignments;
  const assignments = sql`(select json_group_object(${slotKey}, ${playerId}) from ${lineupAssignments} where ${lineupId} = ${lineups.id})`;
  return session
    .select({
      id: lineups.id,
      name: lineups.name,
      sourceId: lineups.sourceId,
      formation: formations,
      assignments: assignments.mapWith((json: string): Assignments => JSON.parse(json)),
    })
    .from(lineups)
    .innerJoin(formations, eq(formations.id, lineups.formationId))
    .where(and(eq(lineups.teamId, teamId), condition))
    .orderBy(desc(lineups.updatedAt));
}

async function writeLineup(
  session: Session,
  { formation, assignments }: Lineup,
  row: Pick<typeof lineups.$inferSelect, 'id' | 'teamId' | 'name' | 'working' | 'sourceId'>,
  now: Date,
): Promise<void> {
  await upsertRows(session, lineups, lineups.id, [
    { ...row, mode: formation.mode, formationId: formation.id, updatedAt: now.toISOString() },
  ]);
  await session.delete(lineupAssignments).where(eq(lineupAssignments.lineupId, row.id));
  const rows = Object.entries(assignments).flatMap(([slotKey, playerId]) =>
    playerId ? { lineupId: row.id, slotKey, playerId } : [],
  );
  if (rows.length > 0) await session.insert(lineupAssignments).values(rows);
}

/** Returns an empty lineup in the default formation if the team has not edited one in its mode. */
export async function readWorkingLineup(
  session: Session,
  team: Variant & { id: string },
): Promise<WorkingLineup> {
  const [stored] = await selectLineups(
    session,
    team.id,
    and(eq(lineups.working, true), eq(lineups.mode, team.mode)),
  );
  if (!stored)
    return { formation: listBuiltInFormations(team)[0], assignments: {}, sourceId: null };
  const { formation, assignments, sourceId } = stored;
  return { formation, assignments, sourceId };
}

export async function saveWorkingLineup(
  session: Session,
  teamId: string,
  lineup: WorkingLineup,
  { now }: WriteContext,
): Promise<void> {
  const id = `${teamId}-working-${lineup.formation.mode}`;
  await writeLineup(
    session,
    lineup,
    { id, teamId, name: '', working: true, sourceId: lineup.sourceId },
    now,
  );
}

/** Moves the working lineups of both modes to the default formation of `format`. */
export async function convertWorkingLineups(
  session: Session,
  teamId: string,
  format: Format,
  context: WriteContext,
): Promise<void> {
  for (const lineup of await selectLineups(session, teamId, eq(lineups.working, true))) {
    const variant = { mode: lineup.formation.mode, format };
    if (isSameVariant(variant, lineup.formation)) continue;
    const converted = changeFormation(lineup, listBuiltInFormations(variant)[0]);
    await saveWorkingLineup(session, teamId, { ...converted, sourceId: null }, context);
  }
}

export async function listSavedLineups(session: Session, teamId: string): Promise<SavedLineup[]> {
  return selectLineups(session, teamId, eq(lineups.working, false));
}

export async function saveLineup(
  session: Session,
  teamId: string,
  lineup: SavedLineup,
  { now }: WriteContext,
): Promise<void> {
  await writeLineup(
    session,
    lineup,
    { id: lineup.id, teamId, name: parseName(lineup.name), working: false, sourceId: null },
    now,
  );
}

export async function deleteLineup(session: Session, lineupId: string): Promise<void> {
  await session.delete(lineups).where(eq(lineups.id, lineupId));
}
