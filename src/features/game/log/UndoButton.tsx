import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { useGameUndo } from '@/hooks/use-game-undo';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useIsModeLocked } from '@/hooks/use-mode-lock';
import { showToast } from '@/hooks/use-notices';
import { useAllPlayers } from '@/hooks/use-players';
import type { LogChange } from '@/lacrosse/game';

import { describeEvent } from './describe-event';

export function UndoButton({ record }: { record: GameRecord }): ReactElement {
  const t = useTranslator();
  const { game } = record;
  const players = useAllPlayers();
  const isLocked = useIsModeLocked(game);
  const { canUndo, undoLastAction } = useGameUndo(record);

  function announceUndo({ saved: [event], removedIds, attendance }: LogChange): void {
    if (attendance) showToast(t('game.undone', { name: t('subs.outForGame') }));
    else if (event)
      showToast(t('game.undone', { name: describeEvent(t, event, game.mode, players) }));
    else if (removedIds.length > 0) showToast(t('game.deletionUndone'));
  }

  return (
    <Chip
      icon="arrow-undo-outline"
      label={t('common.undo')}
      disabled={isLocked || !canUndo}
      onPress={() =>
        undoLastAction({
          onLogUndone: announceUndo,
          onPeriodUndone: () => showToast(t('game.undone', { name: t('game.nextPeriod') })),
        })
      }
      testID="live-undo"
    />
  );
}
