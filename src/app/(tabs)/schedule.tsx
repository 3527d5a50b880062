import { createLazyComponent } from '@/routing/create-lazy-component';

export default createLazyComponent(({ ScheduleScreen }) => <ScheduleScreen />);
