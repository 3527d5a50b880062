import { deleteCustomFormation, listCustomFormations, saveCustomFormation } from '@/db/formations';
import { readWorkingLineup, saveWorkingLineup } from '@/db/lineups';
import { isSameVariant, type Variant } from '@/lacrosse/formats';
import { changeFormation, listBuiltInFormations, type Formation } from '@/lacrosse/lineup';

import { useDatabaseQuery } from './use-database';
import { useTeam } from './use-teams';
import { useWrite, type Write } from './use-write';

export function useCustomFormations(): Formation[] | undefined {
  return useDatabaseQuery(['custom-formations'], ['formations'], listCustomFormations);
}

/** Also applies the formation to the working lineup. `replacedId` names one to delete. */
export function useSaveFormation(): Write<{ formation: Formation; replacedId?: string }> {
  const team = useTeam();
  return useWrite(
    ['formations', 'lineups'],
    async (session, { formation, replacedId }, context) => {
      await saveCustomFormation(session, formation, replacedId);
      const lineup = await readWorkingLineup(session, team);
      await saveWorkingLineup(
        session,
        team.id,
        { ...lineup, ...changeFormation(lineup, formation) },
        context,
      );
    },
  );
}

export function useDeleteFormation(): Write<string> {
  return useWrite(['formations'], deleteCustomFormation);
}

/** The built-in and custom formations of `variant`. */
export function useFormations(variant: Variant): Formation[] {
  const custom = useCustomFormations() ?? [];
  return [
    ...listBuiltInFormations(variant),
    ...custom.filter((formation) => isSameVariant(formation, variant)),
  ];
}
