import type { Backup, BackupSummary, ProgressListener } from '@/db/backup';
import { findRestorePointDate } from '@/db/settings';

import { ALL_TOPICS, useDatabase, useDatabaseQuery } from './use-database';
import { useWrite, type Write } from './use-write';

export interface BackupPreview {
  backup: Backup;
  summary: BackupSummary;
}

/** Loaded on first use, with its validation library. */
function loadBackupModule(): Promise<typeof import('@/db/backup')> {
  return import('@/db/backup');
}

export async function previewBackup(text: string): Promise<BackupPreview> {
  const { parseBackup, summarizeBackup } = await loadBackupModule();
  const backup = parseBackup(text);
  return { backup, summary: summarizeBackup(backup) };
}

export function useCreateBackup(onProgress: ProgressListener): (now: Date) => Promise<string> {
  const database = useDatabase();
  return (now) =>
    database.read(async (session) =>
      (await loadBackupModule()).createBackup(session, now, onProgress),
    );
}

export function useRestoreBackup(onProgress: ProgressListener): Write<Backup> {
  return useWrite(
    ALL_TOPICS,
    async (session, backup, { now }) =>
      (await loadBackupModule()).restoreBackup(session, backup, now, onProgress),
    'replace',
  );
}

export function useUndoRestore(onProgress: ProgressListener): Write {
  return useWrite(
    ALL_TOPICS,
    async (session) => (await loadBackupModule()).undoRestore(session, onProgress),
    'replace',
  );
}

/** When the last restore was made, or null if there is none to undo. */
export function useRestorePointDate(): string | null | undefined {
  return useDatabaseQuery(['restore-point'], ['settings'], findRestorePointDate);
}
