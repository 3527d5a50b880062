import type { QueryKey } from '@tanstack/react-query';

import {
  deleteLineup,
  listSavedLineups,
  readWorkingLineup,
  saveLineup,
  saveWorkingLineup,
  type SavedLineup,
  type WorkingLineup,
} from '@/db/lineups';
import { setTeamMode } from '@/db/teams';
import type { Team } from '@/lacrosse/team';

import { useDatabaseQuery } from './use-database';
import { useTeam } from './use-teams';
import { useOptimisticWrite, useWrite, type Write } from './use-write';

export type { SavedLineup, WorkingLineup };

function getWorkingLineupKey(team: Team): QueryKey {
  return ['working-lineup', team.id, team.mode];
}

export function useWorkingLineup(): WorkingLineup | undefined {
  const team = useTeam();
  return useDatabaseQuery(getWorkingLineupKey(team), ['lineups'], (session) =>
    readWorkingLineup(session, team),
  );
}

export function useEditWorkingLineup(): (lineup: WorkingLineup) => void {
  const team = useTeam();
  return useOptimisticWrite(getWorkingLineupKey(team), 'lineups', (session, lineup, context) =>
    saveWorkingLineup(session, team.id, lineup, context),
  );
}

export function useSavedLineups(): SavedLineup[] | undefined {
  const { id } = useTeam();
  return useDatabaseQuery(['saved-lineups', id], ['lineups'], (session) =>
    listSavedLineups(session, id),
  );
}

export function useSaveLineup(): Write<SavedLineup> {
  const { id } = useTeam();
  return useWrite(['lineups'], (session, lineup, context) =>
    saveLineup(session, id, lineup, context),
  );
}

/** Copies a saved lineup to the working one and switches to its mode. Yields what it replaced. */
export function useOpenLineup(): Write<WorkingLineup, WorkingLineup> {
  const team = useTeam();
  return useWrite(['lineups', 'teams'], async (session, lineup, context) => {
    const { mode } = lineup.formation;
    const replaced = await readWorkingLineup(session, { ...team, mode });
    await saveWorkingLineup(session, team.id, lineup, context);
    await setTeamMode(session, team.id, mode);
    return replaced;
  });
}

export function useDeleteLineup(): Write<string> {
  return useWrite(['lineups'], deleteLineup);
}
