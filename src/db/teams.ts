import { and, count, eq } from 'drizzle-orm';

import { resolveVariant, type Format, type Mode, type Variant } from '@/lacrosse/formats';
import { parseName } from '@/lacrosse/names';
import type { Team } from '@/lacrosse/team';
import { DEFAULT_UNIFORM, type Uniform } from '@/lacrosse/uniform';

import type { Session, WriteContext } from './connection';
import { convertWorkingLineups } from './lineups';
import { requireRow } from './rows';
import { boards, events, lineups, players, seasons, teams, uniforms } from './schema';
import { updateSettings } from './settings';

export interface TeamDraft extends Variant {
  id: string;
  name: string;
}

export type TeamCounts = Record<'players' | 'events' | 'lineups' | 'boards', number>;

export async function listTeams(session: Session): Promise<Team[]> {
  const { id, name, mode, format, timing } = teams;
  const { presetKey, pattern, primary, secondary, numberColor } = uniforms;
  return session
    .select({
      id,
      name,
      mode,
      format,
      timing,
      uniform: { pattern, presetKey, primary, secondary, numberColor },
    })
    .from(teams)
    .innerJoin(uniforms, eq(uniforms.id, teams.uniformId))
    .orderBy(teams.createdAt);
}

export async function readTeamRow(
  session: Session,
  teamId: string,
): Promise<typeof teams.$inferSelect> {
  return requireRow(await session.select().from(teams).where(eq(teams.id, teamId)));
}

/** Creates the team with its uniform and first season, and makes it the active team. */
export async function createTeam(
  session: Session,
  draft: TeamDraft,
  { id, now }: WriteContext,
): Promise<void> {
  const name = parseName(draft.name);
  if ((await listTeams(session)).some((team) => team.id === draft.id)) return;
  await session.insert(uniforms).values({ ...DEFAULT_UNIFORM, id });
  await session.insert(teams).values({
    id: draft.id,
    name,
    ...resolveVariant(draft),
    uniformId: id,
    createdAt: now.toISOString(),
  });
  await session
    .insert(seasons)
    .values({ id, teamId: draft.id, name: String(now.getFullYear()), ordinal: 1 });
  await updateSettings(session, { activeTeamId: draft.id });
}

export async function setTeamMode(session: Session, teamId: string, mode: Mode): Promise<void> {
  await session.update(teams).set({ mode }).where(eq(teams.id, teamId));
}

export interface TeamChanges {
  name: string;
  format: Format;
  timing: Team['timing'];
}

export async function updateTeam(
  session: Session,
  teamId: string,
  changes: TeamChanges,
  context: WriteContext,
): Promise<void> {
  const previous = await readTeamRow(session, teamId);
  await session
    .update(teams)
    .set({ ...changes, name: parseName(changes.name) })
    .where(eq(teams.id, teamId));
  if (previous.format !== changes.format)
    await convertWorkingLineups(session, teamId, changes.format, context);
}

export async function saveUniform(
  session: Session,
  teamId: string,
  uniform: Uniform,
): Promise<void> {
  const { uniformId } = await readTeamRow(session, teamId);
  await session.update(uniforms).set(uniform).where(eq(uniforms.id, uniformId));
}

export async function countTeamRecords(session: Session, teamId: string): Promise<TeamCounts> {
  async function countRows(
    table: typeof players | typeof events | typeof lineups | typeof boards,
  ): Promise<number> {
    const isSaved = 'working' in table ? eq(table.working, false) : undefined;
    const [{ total }] = await session
      .select({ total: count() })
      .from(table)
      .where(and(eq(table.teamId, teamId), isSaved));
    return total;
  }
  return {
    players: await countRows(players),
    events: await countRows(events),
    lineups: await countRows(lineups),
    boards: await countRows(boards),
  };
}

export async function deleteTeam(session: Session, teamId: string): Promise<void> {
  const { uniformId } = await readTeamRow(session, teamId);
  await session.delete(teams).where(eq(teams.id, teamId));
  await session.delete(uniforms).where(eq(uniforms.id, uniformId));
}
