export const MEGABYTE = 1024 * 1024;

export const FREE_LIMITS = { boards: 3, formations: 2 };

export const MAX_NAME_LENGTH = 40;
export const MAX_LINE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_REPEAT_OCCURRENCES = 400;

export const MAX_IMPORT_BYTES = 5 * MEGABYTE;
export const MAX_ROSTER_ROWS = 1000;
export const MAX_CALENDAR_OCCURRENCES = 5000;
export const MAX_BACKUP_BYTES = 100 * MEGABYTE;
