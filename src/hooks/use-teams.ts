import { useQueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { startSeason, type SeasonDraft } from '@/db/seasons';
import { updateSettings } from '@/db/settings';
import {
  countTeamRecords,
  createTeam,
  deleteTeam,
  saveUniform,
  setTeamMode,
  updateTeam,
  type TeamChanges,
  type TeamCounts,
  type TeamDraft,
} from '@/db/teams';
import { listTeamData, type TeamData, type Workspace } from '@/db/workspace';
import type { Mode } from '@/lacrosse/formats';
import type { Team } from '@/lacrosse/team';
import type { Uniform } from '@/lacrosse/uniform';

import { ALL_TOPICS, useDatabaseQuery } from './use-database';
import { useLanguage } from './use-language';
import { useUpdateSettings } from './use-settings';
import { useWrite, type Write } from './use-write';

export type { TeamDraft };

export const ActiveTeamContext = createContext<TeamData | null>(null);
export const TeamListContext = createContext<Team[]>([]);

/** `players` includes archived players. The first of `seasons` is the current one. */
export function useActiveTeam(): TeamData {
  const active = use(ActiveTeamContext);
  if (!active)
    throw new Error('useActiveTeam requires a route that is guarded by an existing team');
  return active;
}

export function useTeam(): Team {
  return useActiveTeam().team;
}

export function useTeamList(): Team[] {
  return use(TeamListContext);
}

/** Preloads every team while the caller is mounted, so that a switch paints before it is stored. */
export function useSwitchTeam(): (teamId: string) => void {
  const queryClient = useQueryClient();
  const updateActiveTeam = useUpdateSettings();
  const preloaded = useDatabaseQuery(['team-data'], ['teams', 'players'], listTeamData);
  return (activeTeamId) => {
    const active = preloaded?.find(({ team }) => team.id === activeTeamId);
    if (active)
      queryClient.setQueryData<Workspace>(
        ['workspace'],
        (workspace) => workspace && { ...workspace, active },
      );
    updateActiveTeam({ activeTeamId });
  };
}

/** The first team also stores the language and the default mode. */
export function useCreateTeam(): Write<TeamDraft> {
  const isFirstTeam = useTeamList().length === 0;
  const language = useLanguage();
  return useWrite(['teams', 'settings'], async (session, draft, context) => {
    await createTeam(session, draft, context);
    if (isFirstTeam) await updateSettings(session, { language, defaultMode: draft.mode });
  });
}

export function useUpdateTeam(): Write<TeamChanges> {
  const { id } = useTeam();
  return useWrite(['teams', 'lineups'], (session, changes, context) =>
    updateTeam(session, id, changes, context),
  );
}

export function useSetMode(): Write<Mode> {
  const { id } = useTeam();
  return useWrite(['teams'], (session, mode) => setTeamMode(session, id, mode), 'autosave');
}

export function useSetDefaultMode(): Write<Mode> {
  const { id } = useTeam();
  return useWrite(
    ['teams', 'settings'],
    async (session, mode) => {
      await updateSettings(session, { defaultMode: mode });
      await setTeamMode(session, id, mode);
    },
    'autosave',
  );
}

export function useSaveUniform(): Write<Uniform> {
  const { id } = useTeam();
  return useWrite(['teams'], (session, uniform) => saveUniform(session, id, uniform));
}

export function useTeamCounts(): TeamCounts | undefined {
  const { id } = useTeam();
  return useDatabaseQuery(
    ['team-counts', id],
    ['players', 'events', 'lineups', 'boards'],
    (session) => countTeamRecords(session, id),
  );
}

export function useDeleteTeam(): Write<string> {
  return useWrite(ALL_TOPICS, deleteTeam);
}

export function useStartSeason(): Write<SeasonDraft> {
  const { id } = useTeam();
  return useWrite(['teams', 'players', 'lineups', 'events'], (session, draft, context) =>
    startSeason(session, id, draft, context),
  );
}
