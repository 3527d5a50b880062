import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Deferred } from '@/components/Deferred';
import { EditEventButton, EventSummary } from '@/components/EventSummary';
import { ExportPage } from '@/components/export';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/sheet';
import { useStartGame, type GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useIsModeLocked } from '@/hooks/use-mode-lock';
import { useActiveTeam } from '@/hooks/use-teams';
import { getEventTitle } from '@/i18n/labels';
import { isScoreOnly } from '@/lacrosse/game';

import { ModeLockNotice } from '../ModeLockNotice';
import { FinalScorePage } from './FinalScorePage';
import { PreparationRows } from './PreparationRows';
import { BoxScoreCard, LogCard, ReviewCard } from './ReportCards';
import { ResultCard } from './ResultCard';
import { ResultPoster } from './ResultPoster';

interface GameScreenProps {
  record: GameRecord;
  playingTimeCard: ReactNode;
}

export function GameScreen({ record, playingTimeCard }: GameScreenProps): ReactElement {
  const t = useTranslator();
  const { game, event, log } = record;
  const { team, players } = useActiveTeam();
  const isLocked = useIsModeLocked(game);
  const startGame = useStartGame(game.id);
  const [page, setPage] = useState<'score' | 'export' | null>(null);
  const openLive = (): void => router.navigate(`/game/${game.id}/live`);

  const docks = {
    scheduled: (
      <>
        <Button
          variant="secondary"
          label={t('game.enterScore')}
          onPress={() => setPage('score')}
          testID="enter-score"
        />
        <Button
          icon="play"
          label={t('game.startLive')}
          onPress={() => startGame(undefined, { onSuccess: openLive })}
          testID="start-live"
        />
      </>
    ),
    live: <Button icon="play" label={t('game.resume')} onPress={openLive} testID="start-live" />,
    final: (
      <>
        <Button
          variant="secondary"
          label={t('ratings.title')}
          disabled={isLocked}
          onPress={() => router.navigate(`/game/${game.id}/ratings`)}
          testID="edit-ratings"
        />
        <Button
          icon="share-outline"
          label={t('game.shareResult')}
          onPress={() => setPage('export')}
          testID="share-result"
        />
      </>
    ),
  };

  return (
    <Screen
      title={getEventTitle(t, event)}
      actions={<EditEventButton eventId={event.id} disabled={isLocked} />}
      banner={<ModeLockNotice game={game} />}
      dock={docks[game.status]}
    >
      <EventSummary event={event} />
      {game.status === 'scheduled' ? (
        <PreparationRows record={record} />
      ) : (
        <>
          <ResultCard record={record}>
            {game.status === 'final' && isScoreOnly(log) && (
              <Chip
                label={t('game.changeScore')}
                disabled={isLocked}
                onPress={() => setPage('score')}
                testID="enter-score"
              />
            )}
          </ResultCard>
          {/* The key defers the cards again when the coach returns from a finished game. */}
          <Deferred key={game.status}>
            <BoxScoreCard record={record} />
            {playingTimeCard}
            <ReviewCard record={record} />
            <LogCard record={record} />
          </Deferred>
        </>
      )}
      {page && (
        <Sheet onClose={() => setPage(null)}>
          {page === 'score' ? (
            <FinalScorePage record={record} />
          ) : (
            <ExportPage
              kind="poster"
              title={t('game.shareResult')}
              fileTitle={`${team.name} ${getEventTitle(t, event)}`}
              renderImage={(size) => (
                <ResultPoster size={size} record={record} team={team} players={players} />
              )}
            />
          )}
        </Sheet>
      )}
    </Screen>
  );
}
