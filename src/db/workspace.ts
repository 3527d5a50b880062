import type { Player } from '@/lacrosse/roster';
import type { Season } from '@/lacrosse/season';
import type { Team } from '@/lacrosse/team';
import { findById } from '@/lib/collections';

import type { Session } from './connection';
import { listPlayers } from './players';
import { listSeasons } from './seasons';
import { readSettings, type Settings } from './settings';
import { listTeams } from './teams';

/** The records that almost every screen needs, read together so that a team switch is atomic. */
export interface Workspace {
  settings: Settings;
  teams: Team[];
  /** Null until the first team exists. */
  active: { team: Team; players: Player[]; seasons: Season[] } | null;
}

export async function readWorkspace(session: Session): Promise<Workspace> {
  const settings = await readSettings(session);
  const teams = await listTeams(session);
  if (teams.length === 0) return { settings, teams, active: null };
  const team = findById(teams, settings.activeTeamId) ?? teams[0];
  const active = {
    team,
    players: await listPlayers(session, team.id),
    seasons: await listSeasons(session, team.id),
  };
  return { settings, teams, active };
}
