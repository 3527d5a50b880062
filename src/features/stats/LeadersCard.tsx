import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { layout } from '@/components/layout-styles';
import { Meter } from '@/components/Meter';
import { PlayerRow } from '@/components/PlayerRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useTranslator } from '@/hooks/use-language';
import { useAllPlayers } from '@/hooks/use-players';
import { rankPlayers, type BoxScore } from '@/lacrosse/game';

const LEADER_STATS = ['goals', 'assists', 'groundBalls', 'saves'] as const;
const LEADER_COUNT = 5;

export function LeadersCard({ boxScore }: { boxScore: BoxScore }): ReactElement {
  const t = useTranslator();
  const players = useAllPlayers();
  const [statKey, setStatKey] = useState<(typeof LEADER_STATS)[number]>('goals');
  const leaders = rankPlayers(boxScore, players, statKey).slice(0, LEADER_COUNT);
  return (
    <Card title={t('stats.leaders')}>
      <SegmentedControl
        label={t('stats.leaders')}
        options={LEADER_STATS}
        value={statKey}
        onChange={setStatKey}
        getLabel={(key) => t(`statNames.${key}.long`)}
        testID="leaders"
      />
      <View>
        {leaders.map(({ player, value }) => (
          <PlayerRow
            key={player.id}
            player={player}
            subtitle=""
            onPress={() => router.navigate(`/player/${player.id}`)}
            testID="leader-row"
            trailing={
              <AppText variant="heading" isTabular style={styles.value}>
                {value}
              </AppText>
            }
          >
            <Meter segments={[{ fraction: value / leaders[0].value }]} />
          </PlayerRow>
        ))}
        {leaders.length === 0 && <AppText color="inkMuted">{t('game.noStats')}</AppText>}
      </View>
      <View style={layout.wrap}>
        <Chip
          icon="grid-outline"
          label={t('stats.fullTable')}
          onPress={() => router.navigate('/season-table')}
          testID="open-season-table"
        />
        <Chip
          icon="time-outline"
          label={t('minutes.title')}
          onPress={() => router.navigate('/playing-time')}
          testID="open-playing-time"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 36, textAlign: 'right' },
});
