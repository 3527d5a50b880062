import { createSubstitutionBatch, useGameLogWriter } from '@/hooks/use-game-log';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { showToast } from '@/hooks/use-notices';
import { useAllPlayers } from '@/hooks/use-players';
import { usePlanContext } from '@/hooks/use-rotation';
import { describeFieldChange } from '@/i18n/labels';
import {
  diffFields,
  getOnField,
  listSubstitutions,
  type MatchEventFields,
  type Stamp,
} from '@/lacrosse/game';
import { movePlayer, type Assignments } from '@/lacrosse/lineup';
import { listShiftSubstitutions, planNextField } from '@/lacrosse/rotation';

export interface Substitutions {
  /** Returns the field for a planned shift, or null while there is no plan. */
  planField: (shiftIndex: number) => Assignments | null;
  applyShift: (shiftIndex: number, target: Assignments) => void;
  /** Records the changes that turn the current field into `target`. */
  changeField: (target: Assignments) => void;
  /** Takes a player off the field, and out of the rest of the game. */
  recordDeparture: (playerId: string, departure: Stamp) => void;
}

export function useSubstitutions(record: GameRecord): Substitutions {
  const t = useTranslator();
  const { game, log, plan } = record;
  const context = usePlanContext(record, plan !== null);
  const players = useAllPlayers();
  const writer = useGameLogWriter(game.id);

  function saveBatch(substitutions: MatchEventFields[], target: Assignments): void {
    if (substitutions.length === 0) return;
    const change = diffFields(getOnField(game, log), target);
    writer.saveEvents(createSubstitutionBatch(record, substitutions), () =>
      showToast(describeFieldChange(t, change, players) || t('subs.saved')),
    );
  }

  function recordDeparture(playerId: string, departure: Stamp): void {
    const onField = getOnField(game, log);
    const substitutions = listSubstitutions(game, onField, movePlayer(onField, playerId, null));
    writer.saveDeparture({ playerId, departure }, createSubstitutionBatch(record, substitutions));
  }

  return {
    planField: (shiftIndex) =>
      context && plan ? planNextField(context, record, plan, shiftIndex) : null,
    applyShift: (shiftIndex, target) =>
      saveBatch(listShiftSubstitutions(game, getOnField(game, log), target, shiftIndex), target),
    changeField: (target) =>
      saveBatch(listSubstitutions(game, getOnField(game, log), target), target),
    recordDeparture,
  };
}
