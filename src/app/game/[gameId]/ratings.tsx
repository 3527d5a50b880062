import { GameLoader } from '@/components/GameLoader';
import { createLazyComponent } from '@/routing/create-lazy-component';

export default createLazyComponent(({ RatingsScreen }) => (
  <GameLoader>{(record) => <RatingsScreen record={record} />}</GameLoader>
));
