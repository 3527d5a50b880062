import type { Player } from '@/lacrosse/roster';
import type { Season } from '@/lacrosse/season';
import type { Team } from '@/lacrosse/team';
import { findById } from '@/lib/collections';

import type { Session } from './connection';
import { listPlayers } from './players';
import { listSeasons } from './seasons';
import { readSettings, type Settings } from './settings';
import { listTeams } from './teams';

export interface TeamData {
  team: Team;
  players: Player[];
  seasons: Season[];
}

/** The records that almost every screen needs, read together so that a team switch is atomic. */
export interface Workspace {
  settings: Settings;
  teams: Team[];
  /** Null until the first team exists. */
  active: TeamData | null;
}

async function readTeamData(session: Session, team: Team): Promise<TeamData> {
  return {
    team,
    players: await listPlayers(session, team.id),
    seasons: await listSeasons(session, team.id),
  };
}

export async function listTeamData(session: Session): Promise<TeamData[]> {
  const entries: TeamData[] = [];
  for (const team of await listTeams(session)) entries.push(await readTeamData(session, team));
  return entries;
}

export async function readWorkspace(session: Session): Promise<Workspace> {
  const settings = await readSettings(session);
  const teams = await listTeams(session);
  if (teams.length === 0) return { settings, teams, active: null };
  const team = findById(teams, settings.activeTeamId) ?? teams[0];
  return { settings, teams, active: await readTeamData(session, team) };
}
