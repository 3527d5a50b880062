export { RosterImportScreen as default } from '@/features/transfer';
