export { NewSeasonScreen as default } from '@/features/team';
