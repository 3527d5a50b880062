import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { JERSEY_OUTLINE } from '@/components/field';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout-styles';
import { PlayerRow } from '@/components/PlayerRow';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/sheet';
import { useTranslator } from '@/hooks/use-language';
import { useAllPlayers, useRoster } from '@/hooks/use-players';
import { useTeam } from '@/hooks/use-teams';
import { useColors } from '@/hooks/use-theme';
import { calculateOverall, type Player } from '@/lacrosse/roster';

import { TeamCard } from './TeamCard';
import { TeamSwitcherPage } from './TeamSwitcherPage';

export function TeamScreen(): ReactElement {
  const t = useTranslator();
  const team = useTeam();
  const roster = useRoster();
  const archivedCount = useAllPlayers().length - roster.length;
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const importProps = {
    icon: 'download-outline',
    label: t('rosterImport.title'),
    onPress: () => router.navigate('/import-roster'),
    testID: 'import-roster',
  } as const;

  return (
    <Screen
      isTab
      body="fixed"
      title={team.name}
      onTitlePress={() => setIsSwitcherOpen(true)}
      titleTestID="open-teams"
      actions={
        <>
          {roster.length > 0 && <IconButton {...importProps} />}
          <IconButton
            icon="settings-outline"
            label={t('settings.title')}
            onPress={() => router.navigate('/settings')}
            testID="open-settings"
          />
        </>
      }
      dock={
        <>
          <Button
            variant="secondary"
            icon="shirt-outline"
            label={t('uniform.title')}
            onPress={() => router.navigate('/uniform')}
            testID="open-uniform"
          />
          <Button
            icon="add"
            label={t('player.add')}
            onPress={() => router.navigate('/player-form')}
            testID="add-player"
          />
        </>
      }
    >
      <FlatList
        data={roster}
        // Rows hold no state, so keys by index let a team switch reuse them.
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item }) => <RosterRow player={item} />}
        contentContainerStyle={layout.listContent}
        ListHeaderComponent={<TeamCard team={team} playerCount={roster.length} />}
        ListEmptyComponent={
          <EmptyState
            illustration={<JerseyOutline />}
            title={t('team.emptyTitle')}
            message={t('team.emptyMessage')}
          >
            <Chip {...importProps} />
          </EmptyState>
        }
        ListFooterComponent={
          archivedCount > 0 ? (
            <Row
              icon="archive-outline"
              title={t('player.archivedList')}
              subtitle={t('team.playerCount', { count: archivedCount })}
              onPress={() => router.navigate('/archive')}
              testID="open-archive"
            />
          ) : null
        }
      />
      {isSwitcherOpen && (
        <Sheet onClose={() => setIsSwitcherOpen(false)}>
          <TeamSwitcherPage />
        </Sheet>
      )}
    </Screen>
  );
}

function RosterRow({ player }: { player: Player }): ReactElement {
  return (
    <PlayerRow
      player={player}
      onPress={() => router.navigate(`/player/${player.id}`)}
      testID={`roster-${player.number}`}
      trailing={
        <AppText variant="heading" isTabular testID={`overall-${player.number}`}>
          {calculateOverall(player)}
        </AppText>
      }
    />
  );
}

function JerseyOutline(): ReactElement {
  const colors = useColors();
  return (
    <Svg width={88} height={88} viewBox="-2 -2 104 104" aria-hidden>
      <Path
        d={JERSEY_OUTLINE}
        fill={colors.surfaceMuted}
        stroke={colors.chartMuted}
        strokeWidth={2}
        strokeDasharray="5 4"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
