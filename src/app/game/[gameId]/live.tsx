import type { ReactElement } from 'react';

import { GameLoader } from '@/components/GameLoader';
import { LiveScreen } from '@/features/game';
import { SubstitutionControls } from '@/features/rotation';

export default function LiveRoute(): ReactElement {
  return (
    <GameLoader>
      {(record) => (
        <LiveScreen
          record={record}
          substitutionControls={<SubstitutionControls record={record} />}
        />
      )}
    </GameLoader>
  );
}
