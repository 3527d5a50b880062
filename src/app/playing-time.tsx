export { TeamTimeScreen as default } from '@/features/rotation';
