import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmPage, Sheet } from '@/components/sheet';
import { clearUndoStacks } from '@/hooks/use-game-undo';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useIsModeLocked } from '@/hooks/use-mode-lock';
import { useRecordPlayedAsPlanned } from '@/hooks/use-rotation';
import { hasPlayingTime, measurePlayingTime } from '@/lacrosse/game';

import { TimeRows } from './TimeRows';

export function GameTimeCard({ record }: { record: GameRecord }): ReactNode {
  const t = useTranslator();
  const { game, plan } = record;
  const isLocked = useIsModeLocked(game);
  const recordPlayedAsPlanned = useRecordPlayedAsPlanned();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasMinutes = hasPlayingTime(record);
  if (game.status !== 'final' || !(hasMinutes || plan)) return null;

  function handleRecorded(): void {
    clearUndoStacks();
    setIsConfirming(false);
  }

  return (
    <Card title={t('minutes.title')}>
      {hasMinutes ? (
        <TimeRows times={measurePlayingTime(record, game)} />
      ) : (
        <>
          <AppText color="inkMuted">{t('minutes.unknown')}</AppText>
          <Button
            variant="secondary"
            label={t('minutes.playedAsPlanned')}
            disabled={isLocked}
            onPress={() => setIsConfirming(true)}
            testID="played-as-planned"
          />
        </>
      )}
      {isConfirming && (
        <Sheet onClose={() => setIsConfirming(false)}>
          <ConfirmPage
            title={t('minutes.playedAsPlanned')}
            message={t('minutes.playedAsPlannedMessage')}
            confirmLabel={t('common.save')}
            onConfirm={() => recordPlayedAsPlanned(game.id, { onSuccess: handleRecorded })}
          />
        </Sheet>
      )}
    </Card>
  );
}
