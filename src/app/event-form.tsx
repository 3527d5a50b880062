export { EventFormScreen as default } from '@/features/schedule';
