export { MissingRecordScreen as default } from '@/components/MissingRecordScreen';
