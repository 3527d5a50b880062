export { writeCalendar } from './calendar-export';
export { readCalendarText } from './calendar-file';
export { writePlayerStatsCsv, writeResultsCsv, writeRosterCsv } from './csv-export';
export { decodeText } from './decode-text';
export { readRosterFile, readRosterText } from './roster-file';
