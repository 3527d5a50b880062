import { sortBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BoxScoreTables } from '@/components/BoxScoreTables';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { layout } from '@/components/layout-styles';
import { Sheet } from '@/components/sheet';
import { useGameLogWriter } from '@/hooks/use-game-log';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useIsModeLocked } from '@/hooks/use-mode-lock';
import { useAllPlayers } from '@/hooks/use-players';
import { buildBoxScore, listAppearedPlayers, tallyLog, type MatchEvent } from '@/lacrosse/game';
import { formatPlayer } from '@/lacrosse/roster';

import { EventEditorPage } from '../log/EventEditorPage';
import { LogEntry } from '../log/LogList';

const RECENT_EVENT_COUNT = 5;

/** False for a goal of a score-only result that has been given neither a time nor a player. */
function hasDetails({ period, playerId }: MatchEvent): boolean {
  return period !== null || playerId !== null;
}

export function BoxScoreCard({
  record: { game, log, appearances },
}: {
  record: GameRecord;
}): ReactNode {
  const t = useTranslator();
  const players = useAllPlayers();
  if (!log.some(hasDetails)) return null;
  return (
    <Card title={t('game.boxScore')}>
      <BoxScoreTables
        boxScore={buildBoxScore(tallyLog(log))}
        players={listAppearedPlayers(game, log, appearances, players)}
        mode={game.mode}
      />
    </Card>
  );
}

export function ReviewCard({ record: { game, appearances } }: { record: GameRecord }): ReactNode {
  const t = useTranslator();
  const players = useAllPlayers();
  const rated = players.flatMap((player) => {
    const rating = appearances.find(({ playerId }) => playerId === player.id)?.rating;
    return rating ? { player, rating } : [];
  });
  if (rated.length === 0 && !game.notes) return null;
  return (
    <Card title={t('ratings.title')}>
      {game.notes ? <AppText testID="game-notes">{game.notes}</AppText> : null}
      {sortBy(rated, [({ rating }) => -rating]).map(({ player, rating }) => (
        <View key={player.id} accessible style={layout.row}>
          <AppText variant="label" style={layout.fill}>
            {formatPlayer(player)}
          </AppText>
          <AppText variant="strong" testID={`rating-${player.number}`}>
            {rating}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

export function LogCard({ record }: { record: GameRecord }): ReactElement {
  const t = useTranslator();
  const { game, log } = record;
  const writer = useGameLogWriter(game.id);
  const isLocked = useIsModeLocked(game);
  const [editedEvent, setEditedEvent] = useState<MatchEvent | null>(null);
  const recentEvents = log
    .filter((event) => event.kind !== 'substitution' && hasDetails(event))
    .slice(-RECENT_EVENT_COUNT)
    .reverse();
  return (
    <Card
      title={t('game.log')}
      accessory={
        <AppText variant="detail" color="inkMuted" testID="event-count">
          {t('game.eventCount', { count: log.length })}
        </AppText>
      }
    >
      <View>
        {recentEvents.map((event) => (
          <LogEntry
            key={event.id}
            event={event}
            mode={game.mode}
            timing={game.timing}
            disabled={isLocked}
            onPress={setEditedEvent}
          />
        ))}
      </View>
      <Chip
        icon="list-outline"
        label={t('game.fullLog')}
        onPress={() => router.navigate(`/game/${game.id}/log`)}
        testID="open-log"
      />
      {editedEvent && (
        <Sheet onClose={() => setEditedEvent(null)}>
          <EventEditorPage record={record} event={editedEvent} writer={writer} />
        </Sheet>
      )}
    </Card>
  );
}
