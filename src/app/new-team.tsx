export { NewTeamScreen as default } from '@/features/setup';
