import { createLazyComponent } from '@/routing/create-lazy-component';

export default createLazyComponent(({ NewSeasonScreen }) => <NewSeasonScreen />);
