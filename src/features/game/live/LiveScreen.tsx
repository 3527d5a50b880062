import { useKeepAwake } from 'expo-keep-awake';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Screen } from '@/components/Screen';
import { ConfirmPage, PersistentSheet, Sheet } from '@/components/sheet';
import { SPACE } from '@/constants/layout';
import { useGameLogWriter } from '@/hooks/use-game-log';
import { useEndGame, type GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useIsModeLocked } from '@/hooks/use-mode-lock';
import { useSettings } from '@/hooks/use-settings';
import { getEventTitle } from '@/i18n/labels';
import { formatScore, type MatchEventDraft } from '@/lacrosse/game';

import { EventEditorPage } from '../log/EventEditorPage';
import { LogList } from '../log/LogList';
import { UndoButton } from '../log/UndoButton';
import { ModeLockNotice } from '../ModeLockNotice';
import { ClockPage } from './ClockPage';
import { EventButtons } from './EventButtons';
import { GoalieStrip } from './GoalieStrip';
import { LiveMenuPage } from './LiveMenuPage';
import { PenaltyPanel } from './PenaltyPanel';
import { PendingPickPage } from './PendingPickPage';
import { Scoreboard } from './Scoreboard';
import { useRecorder } from './use-recorder';

interface LiveScreenProps {
  record: GameRecord;
  substitutionControls: ReactNode;
}

/** The name of a page, or the event that the editor shows. */
type Page = 'menu' | 'clock' | 'end' | MatchEventDraft;

export function LiveScreen({ record, substitutionControls }: LiveScreenProps): ReactElement {
  const t = useTranslator();
  const { game, event } = record;
  const { showsExtraEvents } = useSettings();
  const writer = useGameLogWriter(game.id);
  const recorder = useRecorder(record, writer);
  const endGame = useEndGame();
  const isReadOnly = useIsModeLocked(game) || game.status !== 'live';
  const [page, setPage] = useState<Page | null>(null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { startEvent, recordShortcut } = recorder;

  function openRatings(): void {
    setPage(null);
    router.replace(`/game/${game.id}/ratings`);
  }

  const buttonProps = { mode: game.mode, disabled: isReadOnly, onPress: startEvent };
  return (
    <PersistentSheet
      isOpen={recorder.pending !== null}
      onClose={recorder.cancelPick}
      page={
        <PendingPickPage record={record} pending={recorder.pending} onPick={recorder.pickPlayer} />
      }
    >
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
              <UndoButton record={record} />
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
        {page && (
          <Sheet onClose={() => setPage(null)}>
            {page === 'menu' && (
              <LiveMenuPage
                record={record}
                onAddMissed={() => setPage(recorder.createDraft('goal'))}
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
    </PersistentSheet>
  );
}

const styles = StyleSheet.create({
  dock: { flex: 1, gap: SPACE.xs },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.xs },
});
