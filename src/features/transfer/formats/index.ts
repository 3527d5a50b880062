export { writeCalendar } from './calendar-export';
export { readCalendarFile } from './calendar-file';
export { writePlayerStatsCsv, writeResultsCsv, writeRosterCsv } from './csv-export';
export { readRosterFile, readRosterText } from './roster-file';
