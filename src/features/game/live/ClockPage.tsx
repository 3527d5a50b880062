import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { SheetPage, useCloseSheet } from '@/components/sheet';
import { useCorrectClock } from '@/hooks/use-clock-writes';
import { useDraft } from '@/hooks/use-draft';
import { useTranslator } from '@/hooks/use-language';
import { readClock, type Game } from '@/lacrosse/game';

import { StampFields } from '../log/TimeFields';

export function ClockPage({ game }: { game: Game }): ReactElement {
  const t = useTranslator();
  const correctClock = useCorrectClock(game.id);
  const closeSheet = useCloseSheet();
  const { draft, updateDraft, isEdited } = useDraft(() => readClock(game, Date.now()));

  function saveClock(): void {
    // Saving an untouched form would set a running clock back to when the sheet opened.
    if (!isEdited) return closeSheet();
    correctClock(
      [
        { type: 'setPeriod', period: draft.period },
        { type: 'setElapsed', clockMs: draft.clockMs },
      ],
      { onSuccess: closeSheet },
    );
  }

  return (
    <SheetPage
      title={t('game.correctClock')}
      footer={<Button label={t('common.save')} onPress={saveClock} testID="clock-save" />}
    >
      <StampFields
        timing={game.timing}
        stamp={draft}
        lastPeriod={Math.max(game.period, game.timing.periodCount)}
        onChange={updateDraft}
      />
    </SheetPage>
  );
}
