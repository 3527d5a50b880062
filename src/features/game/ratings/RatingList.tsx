import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { NumberCircle } from '@/components/NumberCircle';
import { PlayerRow } from '@/components/PlayerRow';
import { useDeferredSlice } from '@/hooks/use-first-paint';
import type { Appearance } from '@/lacrosse/game';
import type { Player } from '@/lacrosse/roster';

const FIRST_PAINT_ROW_COUNT = 7;

interface RatingRowProps {
  player: Player;
  rating: number | null;
  isSelected: boolean;
  onSelect: (playerId: string) => void;
}

function RatingRow({ player, rating, isSelected, onSelect }: RatingRowProps): ReactElement {
  function selectPlayer(): void {
    Keyboard.dismiss();
    onSelect(player.id);
  }
  return (
    <PlayerRow
      player={player}
      onPress={selectPlayer}
      trailing={<NumberCircle value={rating ?? '–'} isEmphasized={isSelected} />}
      testID={`rate-${player.number}`}
    />
  );
}

interface RatingListProps {
  players: Player[];
  appearances: Appearance[];
  selectedId: string | undefined;
  onSelect: (playerId: string) => void;
}

export function RatingList({
  players,
  appearances,
  selectedId,
  onSelect,
}: RatingListProps): ReactElement[] {
  return useDeferredSlice(players, FIRST_PAINT_ROW_COUNT).map((player) => (
    <RatingRow
      key={player.id}
      player={player}
      rating={appearances.find(({ playerId }) => playerId === player.id)?.rating ?? null}
      isSelected={player.id === selectedId}
      onSelect={onSelect}
    />
  ));
}
