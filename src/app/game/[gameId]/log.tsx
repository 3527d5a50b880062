import type { ReactElement } from 'react';

import { GameLoader } from '@/components/GameLoader';
import { LogScreen } from '@/features/game';

export default function LogRoute(): ReactElement {
  return <GameLoader>{(record) => <LogScreen record={record} />}</GameLoader>;
}
