import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Deferred } from '@/components/Deferred';
import { Jersey } from '@/components/field';
import { layout } from '@/components/layout-styles';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Screen } from '@/components/Screen';
import { ConfirmPage, Sheet, useCloseSheet } from '@/components/sheet';
import { goBack } from '@/hooks/navigation';
import { clearUndoStacks } from '@/hooks/use-game-undo';
import { useTranslator } from '@/hooks/use-language';
import { useAllPlayers, useHasGameHistory, useRemovePlayer } from '@/hooks/use-players';
import { useTeam } from '@/hooks/use-teams';
import { describePositions } from '@/i18n/labels';
import { calculateOverall, type Player } from '@/lacrosse/roster';
import { findById } from '@/lib/collections';
import { joinDetails } from '@/lib/text';

import { RadarChart } from './RadarChart';
import { useBringBackPlayer } from './use-bring-back-player';

interface PlayerScreenProps {
  /** Cards that other features contribute. */
  sections: ComponentType<{ player: Player }>[];
}

export function PlayerScreen({ sections }: PlayerScreenProps): ReactElement {
  const t = useTranslator();
  const { playerId } = useLocalSearchParams<{ playerId: string }>();
  const team = useTeam();
  const player = findById(useAllPlayers(), playerId);
  const bringBackPlayer = useBringBackPlayer();
  const [isRemoving, setIsRemoving] = useState(false);
  if (!player) return <MissingRecordScreen />;

  const dock = player.archived ? (
    <Button label={t('player.bringBack')} onPress={() => bringBackPlayer(playerId)} />
  ) : (
    <>
      <Button
        variant="secondary"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setIsRemoving(true)}
        testID="player-delete"
      />
      <Button
        icon="create-outline"
        label={t('common.edit')}
        onPress={() => router.navigate({ pathname: '/player-form', params: { playerId } })}
        testID="player-edit"
      />
    </>
  );

  return (
    <Screen title={t('player.title')} dock={dock}>
      <View style={layout.row}>
        <Jersey uniform={team.uniform} size={72} label={player.number} />
        <View style={layout.fill}>
          <AppText variant="title">{player.name}</AppText>
          <AppText variant="detail" color="inkMuted">
            {joinDetails(describePositions(t, player), player.archived && t('player.archived'))}
          </AppText>
        </View>
        <View accessible style={layout.center}>
          <AppText variant="display" testID="player-overall">
            {calculateOverall(player)}
          </AppText>
          <AppText variant="caption" color="inkMuted">
            {t('player.overall')}
          </AppText>
        </View>
      </View>
      <Card title={t('player.attributes')}>
        <RadarChart attributes={player} />
      </Card>
      <Deferred>
        {sections.map((Section, index) => (
          <Section key={index} player={player} />
        ))}
      </Deferred>
      {isRemoving && (
        <Sheet onClose={() => setIsRemoving(false)}>
          <RemovePlayerPage player={player} />
        </Sheet>
      )}
    </Screen>
  );
}

function RemovePlayerPage({ player }: { player: Player }): ReactNode {
  const t = useTranslator();
  const hasHistory = useHasGameHistory(player.id);
  const removePlayer = useRemovePlayer();
  const closeSheet = useCloseSheet();

  function handleRemoved(): void {
    // An undo could otherwise restore an event of the deleted player.
    clearUndoStacks();
    closeSheet();
    goBack();
  }

  if (hasHistory === undefined) return null;
  return (
    <ConfirmPage
      title={t(hasHistory ? 'player.archiveNamed' : 'common.deleteNamed', { name: player.name })}
      message={t(hasHistory ? 'player.archiveMessage' : 'player.deleteMessage')}
      confirmLabel={t(hasHistory ? 'player.archive' : 'common.delete')}
      isDestructive
      onConfirm={() => removePlayer(player.id, { onSuccess: handleRemoved })}
    />
  );
}
