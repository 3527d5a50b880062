import type { ReactElement } from 'react';

import { GameLoader } from '@/components/GameLoader';
import { RotationScreen } from '@/features/rotation';

export default function RotationRoute(): ReactElement {
  return <GameLoader>{(record) => <RotationScreen record={record} />}</GameLoader>;
}
