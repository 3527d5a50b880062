import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';

import { Badge, RESULT_TONES } from '@/components/Badge';
import { Row } from '@/components/Row';
import { useGameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { formatStartTime } from '@/i18n/date-labels';
import { getEventTitle } from '@/i18n/labels';
import { formatScore, getResult } from '@/lacrosse/game';
import type { ScheduleEntry } from '@/lacrosse/schedule';
import { joinDetails } from '@/lib/text';

function getStatusBadge(
  t: TFunction,
  { game, cancelled }: ScheduleEntry,
): ReactElement | undefined {
  if (cancelled) return <Badge label={t('schedule.cancelled')} tone="warning" />;
  if (game?.status === 'live')
    return <Badge label={`${t('game.live')} ${formatScore(game)}`} tone="warning" />;
  if (game?.status !== 'final') return undefined;
  const result = getResult(game);
  return (
    <Badge
      label={`${t(`results.${result}.short`)} ${formatScore(game)}`}
      tone={RESULT_TONES[result]}
    />
  );
}

/** Loads a listed game's record, so that its screen opens without waiting for the database. */
function GamePrefetch({ gameId }: { gameId: string }): null {
  useGameRecord(gameId);
  return null;
}

export function EventRow({ event }: { event: ScheduleEntry }): ReactElement {
  const t = useTranslator();
  const isGame = event.type === 'game';
  return (
    <>
      <Row
        icon={isGame ? 'trophy-outline' : 'barbell-outline'}
        title={getEventTitle(t, event)}
        subtitle={joinDetails(
          formatStartTime(t, event.startAt),
          event.location,
          isGame && event.scrimmage && t('schedule.scrimmage'),
        )}
        trailing={getStatusBadge(t, event)}
        onPress={() => router.navigate(isGame ? `/game/${event.id}` : `/event/${event.id}`)}
        testID="event-row"
      />
      {isGame && <GamePrefetch gameId={event.id} />}
    </>
  );
}
