export { CalendarImportScreen as default } from '@/features/transfer';
