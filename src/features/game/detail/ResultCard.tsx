import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge, RESULT_TONES } from '@/components/Badge';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout-styles';
import { StatTable } from '@/components/StatTable';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useActiveTeam } from '@/hooks/use-teams';
import { getPeriodLabel } from '@/i18n/labels';
import {
  buildBoxScore,
  countScoreByPeriod,
  formatScore,
  getResult,
  listLeads,
  rankPlayers,
  tallyLog,
} from '@/lacrosse/game';
import { formatPlayer } from '@/lacrosse/roster';

import { LeadChart } from './LeadChart';

export function ResultCard({
  record: { game, event, log },
  children,
}: {
  record: GameRecord;
  children: ReactNode;
}): ReactElement {
  const t = useTranslator();
  const { team, players } = useActiveTeam();
  const result = getResult(game);
  const periodScores = countScoreByPeriod(log, game.period);
  const leads = listLeads(log);
  const scorers = rankPlayers(buildBoxScore(tallyLog(log)), players, 'goals');
  const isFinal = game.status === 'final';

  return (
    <Card
      title={t(isFinal ? 'game.finalScore' : 'game.live')}
      accessory={
        isFinal && <Badge label={t(`results.${result}.long`)} tone={RESULT_TONES[result]} />
      }
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="label" isCentered numberOfLines={3}>
            {team.name}
          </AppText>
        </View>
        <AppText variant="display" isTabular testID="game-score">
          {formatScore(game)}
        </AppText>
        <View style={layout.fill}>
          <AppText variant="label" isCentered numberOfLines={3}>
            {event.opponent || t('schedule.opponent')}
          </AppText>
        </View>
      </View>
      {scorers.length > 0 && (
        <AppText variant="detail" color="inkMuted" isCentered testID="game-scorers">
          {scorers
            .map(({ player, value }) => formatPlayer(player) + (value > 1 ? `\u00a0×${value}` : ''))
            .join(', ')}
        </AppText>
      )}
      {periodScores.length > 0 && (
        <StatTable
          columns={periodScores.map((_, index) => {
            const label = getPeriodLabel(t, game.timing, index + 1);
            return { key: String(index + 1), header: label, label };
          })}
          rows={[
            {
              key: 'us',
              label: t('game.us'),
              testID: 'period-us',
              values: periodScores.map(({ ourScore }) => String(ourScore)),
            },
            {
              key: 'them',
              label: t('game.them'),
              testID: 'period-them',
              values: periodScores.map(({ theirScore }) => String(theirScore)),
            },
          ]}
        />
      )}
      {leads.length > 1 && <LeadChart leads={leads} />}
      {children}
    </Card>
  );
}
