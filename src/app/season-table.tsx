export { SeasonTableScreen as default } from '@/features/stats';
