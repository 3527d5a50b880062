import type { ReactElement } from 'react';

import { PlayerTimeCard } from '@/features/rotation';
import { PlayerSeasonCards } from '@/features/stats';
import { PlayerScreen } from '@/features/team';

export default function PlayerRoute(): ReactElement {
  return <PlayerScreen sections={[PlayerSeasonCards, PlayerTimeCard]} />;
}
