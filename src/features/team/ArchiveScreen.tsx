import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { layout } from '@/components/layout-styles';
import { PlayerRow } from '@/components/PlayerRow';
import { Screen } from '@/components/Screen';
import { useTranslator } from '@/hooks/use-language';
import { useAllPlayers } from '@/hooks/use-players';

import { useBringBackPlayer } from './use-bring-back-player';

export function ArchiveScreen(): ReactElement {
  const t = useTranslator();
  const archived = useAllPlayers().filter((player) => player.archived);
  const bringBackPlayer = useBringBackPlayer();
  return (
    <Screen title={t('player.archivedList')} body="fixed">
      <FlatList
        data={archived}
        contentContainerStyle={layout.listContent}
        ListEmptyComponent={
          <EmptyState title={t('player.archiveEmpty')} message={t('player.archiveEmptyMessage')} />
        }
        renderItem={({ item }) => (
          <PlayerRow
            player={item}
            trailing={null}
            onPress={() => router.navigate(`/player/${item.id}`)}
            action={
              <Chip
                label={t('player.bringBack')}
                onPress={() => bringBackPlayer(item.id)}
                testID={`restore-${item.number}`}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
