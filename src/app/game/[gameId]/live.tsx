import { GameLoader } from '@/components/GameLoader';
import { createLazyComponent } from '@/routing/create-lazy-component';

export default createLazyComponent(({ LiveScreen, SubstitutionControls }) => (
  <GameLoader>
    {(record) => (
      <LiveScreen record={record} substitutionControls={<SubstitutionControls record={record} />} />
    )}
  </GameLoader>
));
