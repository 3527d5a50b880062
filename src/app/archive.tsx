export { ArchiveScreen as default } from '@/features/team';
