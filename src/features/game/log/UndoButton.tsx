import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { useHasUndoEntries, type GameLogWriter } from '@/hooks/use-game-log';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useIsModeLocked } from '@/hooks/use-mode-lock';
import { showToast } from '@/hooks/use-notices';
import { useAllPlayers } from '@/hooks/use-players';
import { findRemovableBatchId, type LogChange } from '@/lacrosse/game';

import { describeEvent } from './describe-event';

export function UndoButton({
  record,
  writer,
}: {
  record: GameRecord;
  writer: GameLogWriter;
}): ReactElement {
  const t = useTranslator();
  const { game, log } = record;
  const players = useAllPlayers();
  const isLocked = useIsModeLocked(game);
  const canUndo = useHasUndoEntries(game.id) || findRemovableBatchId(log) !== null;

  function announceUndo({ saved: [event] }: LogChange): void {
    showToast(
      event
        ? t('game.undone', { name: describeEvent(t, event, game.mode, players) })
        : t('game.deletionUndone'),
    );
  }

  return (
    <Chip
      icon="arrow-undo-outline"
      label={t('common.undo')}
      disabled={isLocked || !canUndo}
      onPress={() => writer.undoLastChange(announceUndo)}
      testID="live-undo"
    />
  );
}
