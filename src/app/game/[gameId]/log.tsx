import { GameLoader } from '@/components/GameLoader';
import { createLazyComponent } from '@/routing/create-lazy-component';

export default createLazyComponent(({ LogScreen }) => (
  <GameLoader>{(record) => <LogScreen record={record} />}</GameLoader>
));
