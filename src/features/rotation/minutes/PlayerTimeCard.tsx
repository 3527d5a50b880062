import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Figure, FigureGrid } from '@/components/Figure';
import { layout } from '@/components/layout-styles';
import { Row } from '@/components/Row';
import { useTranslator } from '@/hooks/use-language';
import { useAttendanceSummary, usePlayingTime } from '@/hooks/use-rotation';
import { formatDate } from '@/i18n/date-labels';
import { formatMinutes, getGameTitle } from '@/i18n/labels';
import { ROLES } from '@/lacrosse/formats';
import type { Player } from '@/lacrosse/roster';
import { EVENT_TYPES } from '@/lacrosse/schedule';
import { sumPlayingTime } from '@/lacrosse/season';
import { parseStartAt, roundToMinutes } from '@/lib/dates';
import { formatPercentage, joinDetails } from '@/lib/text';

import { describePlayingTime, MinutesLabel, RoleMeter } from './TimeRows';

const RECENT_GAME_COUNT = 3;

export function PlayerTimeCard({ player }: { player: Player }): ReactNode {
  const t = useTranslator();
  const allGames = usePlayingTime();
  const attendance = useAttendanceSummary(player);
  const [showsAllGames, setShowsAllGames] = useState(false);
  if (!allGames || !attendance) return null;

  const games = allGames
    .map((game) => ({
      ...game,
      times: game.times.filter(
        ({ playerId, presentMs }) => playerId === player.id && presentMs > 0,
      ),
    }))
    .filter(({ times }) => times.length > 0)
    .reverse();
  const total = sumPlayingTime(games).at(0);
  const attendedTypes = EVENT_TYPES.filter((type) => attendance[type].eventCount > 0);
  if (!total && attendedTypes.length === 0) return null;

  return (
    <Card title={t('minutes.title')}>
      {total ? (
        <View style={layout.columns}>
          <Figure
            label={t('minutes.played')}
            value={roundToMinutes(total.playedMs)}
            testID="player-minutes"
          />
          <Figure
            label={t('minutes.share')}
            value={formatPercentage(total.playedMs, total.presentMs)}
            testID="player-share"
          />
        </View>
      ) : (
        <AppText variant="detail" color="inkMuted">
          {t('minutes.emptyMessage')}
        </AppText>
      )}
      <FigureGrid
        figures={[
          ...attendedTypes.map((type) => ({
            label: t(`attendance.attended.${type}`),
            value: `${attendance[type].attendedCount}/${attendance[type].eventCount}`,
            testID: `attended-${type}`,
          })),
          ...ROLES.flatMap((role) =>
            total?.msByRole[role]
              ? { label: t(`roles.${role}`), value: formatMinutes(t, total.msByRole[role]) }
              : [],
          ),
        ]}
      />
      {total && (
        <View>
          {games
            .slice(0, showsAllGames ? undefined : RECENT_GAME_COUNT)
            .map(({ id, opponent, startAt, times: [time] }) => (
              <Row
                key={id}
                title={getGameTitle(t, opponent)}
                subtitle={joinDetails(
                  formatDate(t, parseStartAt(startAt), 'shortDate'),
                  describePlayingTime(time),
                )}
                trailing={<MinutesLabel playedMs={time.playedMs} />}
              >
                <RoleMeter time={time} fullScaleMs={time.presentMs} />
              </Row>
            ))}
        </View>
      )}
      {!showsAllGames && games.length > RECENT_GAME_COUNT && (
        <Chip label={t('minutes.showAllGames')} onPress={() => setShowsAllGames(true)} />
      )}
    </Card>
  );
}
