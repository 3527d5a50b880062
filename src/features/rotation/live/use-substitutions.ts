import { createSubstitutionBatch, useGameLogWriter } from '@/hooks/use-game-log';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { showToast } from '@/hooks/use-notices';
import { usePlanContext } from '@/hooks/use-rotation';
import { getOnField, listSubstitutions, type MatchEventFields } from '@/lacrosse/game';
import type { Assignments } from '@/lacrosse/lineup';
import { listShiftSubstitutions, planNextField } from '@/lacrosse/rotation';

export interface Substitutions {
  /** Returns the field for a planned shift, or null while there is no plan. */
  planField: (shiftIndex: number) => Assignments | null;
  applyShift: (shiftIndex: number, target: Assignments) => void;
  /** Records the changes that turn the current field into `target`. */
  changeField: (target: Assignments) => void;
}

export function useSubstitutions(record: GameRecord): Substitutions {
  const t = useTranslator();
  const { game, log, plan } = record;
  const context = usePlanContext(record);
  const writer = useGameLogWriter(game.id);

  function saveBatch(substitutions: MatchEventFields[]): void {
    if (substitutions.length > 0)
      writer.saveEvents(createSubstitutionBatch(record, substitutions), () =>
        showToast(t('subs.saved')),
      );
  }

  return {
    planField: (shiftIndex) =>
      context && plan ? planNextField(context, record, plan, shiftIndex) : null,
    applyShift: (shiftIndex, target) =>
      saveBatch(listShiftSubstitutions(game, getOnField(game, log), target, shiftIndex)),
    changeField: (target) => saveBatch(listSubstitutions(game, getOnField(game, log), target)),
  };
}
