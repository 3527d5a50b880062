import { randomUUID } from 'expo-crypto';
import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Chip } from '@/components/Chip';
import { Screen } from '@/components/Screen';
import { ConfirmPage, Sheet } from '@/components/sheet';
import { SPACE } from '@/constants/layout';
import { useGameLogWriter } from '@/hooks/use-game-log';
import { useEndGame, type GameRecord } from '@/hooks/use-games';
import { useIsModeLocked } from '@/hooks/use-mode-lock';
import { useAllPlayers } from '@/hooks/use-players';
import { useSettings } from '@/hooks/use-settings';
import { formatStamp, getEventTitle } from '@/i18n/labels';
import { formatScore, getEventStamp, type MatchEventDraft } from '@/lacrosse/game';
import { startEventDraft } from '@/lacrosse/game/event-drafts';
import { findById } from '@/lib/collections';
import { joinDetails } from '@/lib/text';

import { EventEditorPage } from '../log/EventEditorPage';
import { LogList } from '../log/LogList';
import { PlayerPickerPage } from '../log/PlayerPickerPage';
import { UndoButton } from '../log/UndoButton';
import { ModeLockNotice } from '../ModeLockNotice';
import { ClockPage } from './ClockPage';
import { EventButtons } from './EventButtons';
import { GoalieStrip } from './GoalieStrip';
import { LiveMenuPage } from './LiveMenuPage';
import { PenaltyPanel } from './PenaltyPanel';
import { Scoreboard } from './Scoreboard';
import { useRecorder, type PendingPick } from './use-recorder';

interface LiveScreenProps {
  record: GameRecord;
  substitutionControls: ReactNode;
}

/** The name of a page, or the event that the editor shows. */
type Page = 'menu' | 'clock' | 'end' | MatchEventDraft;

export function LiveScreen({ record, substitutionControls }: LiveScreenProps): ReactElement {
  const { t } = useTranslation();
  const { game, event, log } = record;
  const { showsExtraEvents } = useSettings();
  const writer = useGameLogWriter(game.id);
  const recorder = useRecorder(record, writer);
  const endGame = useEndGame();
  const isReadOnly = useIsModeLocked(game) || game.status !== 'live';
  const [page, setPage] = useState<Page | null>(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const startEvent = useLatestCallback(recorder.startEvent);
  const recordShortcut = useLatestCallback(recorder.recordShortcut);

  function openRatings(): void {
    setPage(null);
    router.replace(`/game/${game.id}/ratings`);
  }

  const buttonProps = { mode: game.mode, disabled: isReadOnly, onPress: startEvent };
  return (
    <Screen
      body="fixed"
      title={getEventTitle(t, event)}
      onTitlePress={isReadOnly ? undefined : () => setPage('menu')}
      titleTestID="live-menu"
      actions={
        <Chip
          label={t('game.end')}
          disabled={isReadOnly}
          onPress={() => setPage('end')}
          testID="end-game"
        />
      }
      dock={
        <View style={styles.dock}>
          <View style={styles.toolbar}>
            <UndoButton record={record} writer={writer} />
            {!isReadOnly && substitutionControls}
          </View>
          {showsExtraEvents && <EventButtons control="chip" {...buttonProps} />}
          <EventButtons control="button" {...buttonProps} />
        </View>
      }
    >
      <Scoreboard
        game={game}
        disabled={isReadOnly}
        onOpponentGoal={() => recordShortcut('oppgoal')}
        onEditClock={() => setPage('clock')}
      />
      {isReadOnly ? (
        <ModeLockNotice game={game} />
      ) : (
        <>
          <GoalieStrip
            record={record}
            onChangeGoalie={() => startEvent('goalie')}
            onShortcut={recordShortcut}
          />
          <PenaltyPanel record={record} onChange={recorder.updateEvent} />
        </>
      )}
      <LogList record={record} onEdit={setPage} />
      {recorder.pending && (
        <Sheet onClose={recorder.cancelPick}>
          <PendingPickPage
            record={record}
            pending={recorder.pending}
            onPick={recorder.pickPlayer}
          />
        </Sheet>
      )}
      {page && (
        <Sheet onClose={() => setPage(null)}>
          {page === 'menu' && (
            <LiveMenuPage
              record={record}
              onAddMissed={() =>
                setPage(startEventDraft(randomUUID(), Date.now(), 'goal', game, log))
              }
            />
          )}
          {page === 'clock' && <ClockPage game={game} />}
          {page === 'end' && (
            <ConfirmPage
              title={t('game.endTitle')}
              message={t('game.endMessage', { score: formatScore(game) })}
              confirmLabel={t('game.end')}
              onConfirm={() => endGame(game.id, { onSuccess: openRatings })}
            />
          )}
          {typeof page === 'object' && (
            <EventEditorPage record={record} event={page} writer={writer} />
          )}
        </Sheet>
      )}
    </Screen>
  );
}

interface PendingPickPageProps {
  record: GameRecord;
  pending: PendingPick;
  onPick: (playerId: string | null) => void;
}

function PendingPickPage({
  record,
  pending: { draft, goal },
  onPick,
}: PendingPickPageProps): ReactElement {
  const { t } = useTranslation();
  const scorer = findById(useAllPlayers(), goal?.playerId);
  const stamp = getEventStamp(goal ?? draft);
  const subtitle = joinDetails(
    stamp && formatStamp(t, record.game.timing, stamp),
    scorer && `${t('kinds.goal')} #${scorer.number}`,
  );
  return (
    <PlayerPickerPage
      record={record}
      kind={draft.kind}
      subtitle={subtitle}
      disabledId={goal?.playerId}
      onPick={onPick}
    />
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1, gap: SPACE.xs },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.xs },
});
