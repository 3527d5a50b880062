import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { SheetPage, useCloseSheet } from '@/components/sheet';
import { Stepper } from '@/components/Stepper';
import { useDraft } from '@/hooks/use-draft';
import { clearUndoStacks } from '@/hooks/use-game-undo';
import { useEnterFinalScore, type GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useTeam } from '@/hooks/use-teams';
import type { Score } from '@/lacrosse/game';

const MAX_SCORE = 99;

export function FinalScorePage({ record: { game, event } }: { record: GameRecord }): ReactElement {
  const t = useTranslator();
  const team = useTeam();
  const enterFinalScore = useEnterFinalScore(game.id);
  const closeSheet = useCloseSheet();
  const { draft, updateDraft } = useDraft<Score>(() => ({
    ourScore: game.ourScore,
    theirScore: game.theirScore,
  }));

  function handleSaved(): void {
    clearUndoStacks();
    closeSheet();
  }

  return (
    <SheetPage
      title={t('game.finalScore')}
      footer={
        <Button
          label={t('common.save')}
          onPress={() => enterFinalScore(draft, { onSuccess: handleSaved })}
          testID="score-save"
        />
      }
    >
      <Stepper
        label={team.name}
        value={draft.ourScore}
        min={0}
        max={MAX_SCORE}
        onChange={(ourScore) => updateDraft({ ourScore })}
        testID="final-us"
      />
      <Stepper
        label={event.opponent || t('schedule.opponent')}
        value={draft.theirScore}
        min={0}
        max={MAX_SCORE}
        onChange={(theirScore) => updateDraft({ theirScore })}
        testID="final-them"
      />
    </SheetPage>
  );
}
