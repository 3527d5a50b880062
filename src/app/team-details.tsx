export { TeamDetailsScreen as default } from '@/features/team';
