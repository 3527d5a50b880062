import { createLazyComponent } from '@/routing/create-lazy-component';

export default createLazyComponent(({ PlayerTimeCard, PlayerSeasonCards, PlayerScreen }) => (
  <PlayerScreen sections={[PlayerSeasonCards, PlayerTimeCard]} />
));
