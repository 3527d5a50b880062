import { useState } from 'react';

export interface DraftState<Draft> {
  draft: Draft;
  isEdited: boolean;
  /** True after the first attempt to save, from which point errors are shown. */
  isSubmitted: boolean;
  updateDraft: (changes: Partial<Draft>) => void;
  markSubmitted: () => void;
  resetDraft: (draft: Draft) => void;
}

/** The unsaved state of a form. */
export function useDraft<Draft>(createInitial: () => Draft): DraftState<Draft> {
  const [state, setState] = useState(() => ({
    draft: createInitial(),
    isEdited: false,
    isSubmitted: false,
  }));
  const updateDraft = (changes: Partial<Draft>): void =>
    setState((current) => ({
      ...current,
      isEdited: true,
      draft: { ...current.draft, ...changes },
    }));
  const markSubmitted = (): void => setState((current) => ({ ...current, isSubmitted: true }));
  const resetDraft = (draft: Draft): void =>
    setState({ draft, isEdited: false, isSubmitted: false });
  return { ...state, updateDraft, markSubmitted, resetDraft };
}
