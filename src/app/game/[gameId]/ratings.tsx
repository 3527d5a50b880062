import type { ReactElement } from 'react';

import { GameLoader } from '@/components/GameLoader';
import { RatingsScreen } from '@/features/game';

export default function RatingsRoute(): ReactElement {
  return <GameLoader>{(record) => <RatingsScreen record={record} />}</GameLoader>;
}
