export { createBackup } from './create';
export type { Backup, ProgressListener } from './format';
export { parseBackup, summarizeBackup, type BackupSummary } from './parse';
export { restoreBackup, undoRestore } from './restore';
