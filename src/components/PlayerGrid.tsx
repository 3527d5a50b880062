import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { shortenName } from '@/lacrosse/names';
import { formatPlayer, type PlayerDraft } from '@/lacrosse/roster';
import { joinDetails } from '@/lib/text';

import { AppText } from './AppText';
import { layout } from './layout-styles';
import { NumberCircle } from './NumberCircle';
import { Touchable } from './Touchable';

const NAME_WIDTH_EM = 5.4;

interface PlayerCellProps {
  player: PlayerDraft;
  detail?: string;
  isEmphasized: boolean;
  disabled: boolean;
  onPick: (player: PlayerDraft) => void;
}

const PlayerCell = memo(function PlayerCell({
  player,
  detail,
  isEmphasized,
  disabled,
  onPick,
}: PlayerCellProps): ReactElement {
  const shortName = shortenName(player.name, NAME_WIDTH_EM);
  return (
    <Touchable
      // Voice control needs the visible text, in order, within the label.
      aria-label={
        detail
          ? joinDetails(formatPlayer({ ...player, name: shortName }), detail)
          : formatPlayer(player)
      }
      disabled={disabled}
      onPress={() => onPick(player)}
      testID={`pick-${player.number}`}
      style={styles.cell}
    >
      <NumberCircle value={player.number} isLarge isEmphasized={isEmphasized} />
      <AppText variant="caption" numberOfLines={1}>
        {shortName}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="inkMuted" numberOfLines={1}>
          {detail}
        </AppText>
      ) : null}
    </Touchable>
  );
});

interface PlayerGridProps {
  players: PlayerDraft[];
  onPick: (player: PlayerDraft) => void;
  emphasizedIds: (string | null)[];
  disabledId?: string | null;
  /** These players leave an empty cell, so that the others keep their positions. */
  hiddenIds?: string[];
  getDetail?: (player: PlayerDraft) => string;
}

/** The number picker: five jersey numbers per row. */
export function PlayerGrid({
  players,
  onPick,
  emphasizedIds,
  disabledId,
  hiddenIds,
  getDetail,
}: PlayerGridProps): ReactElement {
  const handlePick = useLatestCallback(onPick);
  return (
    <View style={layout.grid}>
      {players.map((player) =>
        hiddenIds?.includes(player.id) ? (
          <View key={player.id} style={styles.cell} />
        ) : (
          <PlayerCell
            key={player.id}
            player={player}
            detail={getDetail?.(player)}
            isEmphasized={emphasizedIds.includes(player.id)}
            disabled={player.id === disabledId}
            onPick={handlePick}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '20%', minHeight: 78, alignItems: 'center', gap: 2, paddingVertical: 5 },
});
