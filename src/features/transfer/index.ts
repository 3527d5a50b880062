export { BackupSection } from './backup/BackupSection';
export { CalendarImportScreen } from './calendar/CalendarImportScreen';
export { ExportSection } from './ExportSection';
export { RosterImportScreen } from './roster/RosterImportScreen';
export { RestoreLink } from './backup/RestoreLink';
