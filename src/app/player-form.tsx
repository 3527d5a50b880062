import { createLazyComponent } from '@/routing/create-lazy-component';

export default createLazyComponent(({ PlayerFormScreen }) => <PlayerFormScreen />);
