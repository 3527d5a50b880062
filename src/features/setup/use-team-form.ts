import { randomUUID } from 'expo-crypto';

import { useDraft, type DraftState } from '@/hooks/use-draft';
import { useSettings } from '@/hooks/use-settings';
import { useCreateTeam, type TeamDraft } from '@/hooks/use-teams';
import { validateName } from '@/lacrosse/names';

export interface TeamForm extends DraftState<TeamDraft> {
  submitForm: (onSuccess?: () => void) => void;
}

export function useTeamForm(): TeamForm {
  const { defaultMode } = useSettings();
  const createTeam = useCreateTeam();
  const state = useDraft<TeamDraft>(() => ({
    id: randomUUID(),
    name: '',
    mode: defaultMode,
    format: 'full',
  }));
  return {
    ...state,
    submitForm: (onSuccess) => {
      state.markSubmitted();
      if (validateName(state.draft.name) === null) createTeam(state.draft, { onSuccess });
    },
  };
}
