import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/sheet';
import { useGameLogWriter } from '@/hooks/use-game-log';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useIsModeLocked } from '@/hooks/use-mode-lock';
import { getEventTitle } from '@/i18n/labels';
import { formatScore, type MatchEventDraft } from '@/lacrosse/game';
import { startEventDraft } from '@/lacrosse/game/event-drafts';
import { joinDetails } from '@/lib/text';

import { ModeLockNotice } from '../ModeLockNotice';
import { EventEditorPage } from './EventEditorPage';
import { LogList } from './LogList';
import { UndoButton } from './UndoButton';

/** The whole log of a game, for correcting it afterwards. */
export function LogScreen({ record }: { record: GameRecord }): ReactElement {
  const t = useTranslator();
  const { game, event, log } = record;
  const writer = useGameLogWriter(game.id);
  const isLocked = useIsModeLocked(game);
  const [editedEvent, setEditedEvent] = useState<MatchEventDraft | null>(null);
  const addMissedEvent = (): void =>
    setEditedEvent(startEventDraft(randomUUID(), Date.now(), 'goal', game, log));
  return (
    <Screen
      body="fixed"
      title={t('game.log')}
      subtitle={joinDetails(formatScore(game), getEventTitle(t, event))}
      banner={<ModeLockNotice game={game} />}
      dock={
        <>
          <UndoButton record={record} />
          <Button
            icon="add"
            label={t('game.addMissed')}
            disabled={isLocked || game.status === 'scheduled'}
            onPress={addMissedEvent}
            testID="log-add"
          />
        </>
      }
    >
      <LogList record={record} onEdit={setEditedEvent} />
      {editedEvent && (
        <Sheet onClose={() => setEditedEvent(null)}>
          <EventEditorPage record={record} event={editedEvent} writer={writer} />
        </Sheet>
      )}
    </Screen>
  );
}
