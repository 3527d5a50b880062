export { PlayerFormScreen as default } from '@/features/team';
