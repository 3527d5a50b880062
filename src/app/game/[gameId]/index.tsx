import type { ReactElement } from 'react';

import { GameLoader } from '@/components/GameLoader';
import { GameScreen } from '@/features/game';
import { GameTimeCard } from '@/features/rotation';

export default function GameRoute(): ReactElement {
  return (
    <GameLoader>
      {(record) => (
        <GameScreen record={record} playingTimeCard={<GameTimeCard record={record} />} />
      )}
    </GameLoader>
  );
}
