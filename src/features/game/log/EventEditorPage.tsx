import { without } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { Row } from '@/components/Row';
import { SheetPage, useCloseSheet } from '@/components/sheet';
import { useDraft } from '@/hooks/use-draft';
import type { GameLogWriter } from '@/hooks/use-game-log';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { showToast } from '@/hooks/use-notices';
import { useAllPlayers } from '@/hooks/use-players';
import { getKindLabel } from '@/i18n/labels';
import {
  EVENT_KINDS,
  findGoalSlotKey,
  getEventStamp,
  OPENING_STAMP,
  type MatchEventDraft,
} from '@/lacrosse/game';
import {
  changeKindAndPrefill,
  getLastEditablePeriod,
  listAssistableGoals,
} from '@/lacrosse/game/event-drafts';
import { formatPlayer } from '@/lacrosse/roster';
import { findById } from '@/lib/collections';

import { describeEvent, describeSavedEvent, getNoPlayerLabel } from './describe-event';
import { AssistedGoalField, PenaltyFields, SlotKeyField } from './KindFields';
import { PlayerPickerPage } from './PlayerPickerPage';
import { StampFields } from './TimeFields';

interface EventEditorPageProps {
  record: GameRecord;
  /** A stored event, or the draft of a missed one. */
  event: MatchEventDraft;
  writer: GameLogWriter;
}

export function EventEditorPage({ record, event, writer }: EventEditorPageProps): ReactElement {
  const t = useTranslator();
  const { game, log } = record;
  const players = useAllPlayers();
  const closeSheet = useCloseSheet();
  const { draft, updateDraft } = useDraft(() => event);
  const [page, setPage] = useState<'form' | 'kind' | 'player'>('form');
  const isStored = findById(log, event.id) !== undefined;
  const player = findById(players, draft.playerId);
  const stamp = getEventStamp(draft);
  const goals = listAssistableGoals(log, draft.id);
  const showForm = (): void => setPage('form');

  function applyChoice(changes: Partial<MatchEventDraft>): void {
    updateDraft(changes);
    showForm();
  }

  function saveEvent(): void {
    writer.saveEvents([draft], (savedLog) => {
      closeSheet();
      showToast(describeSavedEvent(t, draft, game.mode, players, savedLog));
    });
  }

  function deleteEvent(): void {
    writer.deleteEvent(event.id, () => {
      closeSheet();
      showToast(t('game.deleted', { name: describeEvent(t, event, game.mode, players) }));
    });
  }

  if (page === 'player')
    return (
      <PlayerPickerPage
        record={record}
        kind={draft.kind}
        onPick={(playerId) => applyChoice({ playerId })}
        onBack={showForm}
      />
    );
  if (page === 'kind') {
    const kinds = findGoalSlotKey(game) ? EVENT_KINDS : without(EVENT_KINDS, 'goalie');
    return (
      <SheetPage title={t('game.editEvent')} onBack={showForm}>
        <ChipGroup
          label={t('game.eventKind')}
          options={kinds}
          value={draft.kind}
          onChange={(kind) => applyChoice(changeKindAndPrefill(draft, kind, game, log))}
          getLabel={(kind) => getKindLabel(t, kind, game.mode)}
          testID="kind"
        />
      </SheetPage>
    );
  }
  return (
    <SheetPage
      title={t(isStored ? 'game.editEvent' : 'game.addMissed')}
      footer={
        <>
          {isStored && (
            <Button
              variant="destructive"
              label={t('common.delete')}
              onPress={deleteEvent}
              testID="log-delete"
            />
          )}
          <Button label={t('common.save')} onPress={saveEvent} testID="log-save" />
        </>
      }
    >
      <RowGroup>
        <Row
          icon="flag-outline"
          title={getKindLabel(t, draft.kind, game.mode)}
          onPress={() => setPage('kind')}
          testID="log-kind"
        />
        {draft.kind !== 'opppenalty' && (
          <Row
            icon="person-outline"
            title={player ? formatPlayer(player) : getNoPlayerLabel(t, draft.kind)}
            onPress={() => setPage('player')}
            testID="log-player"
          />
        )}
        {!stamp && draft.kind !== 'assist' && (
          <Row
            icon="time-outline"
            title={t('game.addTime')}
            onPress={() => updateDraft(OPENING_STAMP)}
          />
        )}
      </RowGroup>
      {draft.kind === 'assist' && (
        <AssistedGoalField
          game={game}
          goals={goals}
          goalId={draft.goalId}
          onChange={(goalId) => updateDraft({ goalId })}
        />
      )}
      {stamp && draft.kind === 'substitution' && (
        <SlotKeyField
          record={record}
          draft={draft}
          onChange={(slotKey) => updateDraft({ slotKey })}
        />
      )}
      {draft.penalty && (
        <PenaltyFields
          game={game}
          penalty={draft.penalty}
          onChange={(penalty) => updateDraft({ penalty })}
        />
      )}
      {stamp && draft.kind !== 'assist' && (
        <StampFields
          timing={game.timing}
          stamp={stamp}
          lastPeriod={getLastEditablePeriod(game, log)}
          onChange={updateDraft}
        />
      )}
    </SheetPage>
  );
}
