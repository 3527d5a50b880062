import { GameLoader } from '@/components/GameLoader';
import { createLazyComponent } from '@/routing/create-lazy-component';

export default createLazyComponent(({ RotationScreen }) => (
  <GameLoader>{(record) => <RotationScreen record={record} />}</GameLoader>
));
