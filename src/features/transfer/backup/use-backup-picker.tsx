import { useState, type ReactNode } from 'react';

import { Callout } from '@/components/Callout';
import { Sheet } from '@/components/sheet';
import { MAX_BACKUP_BYTES } from '@/constants/limits';
import { previewBackup, type BackupPreview } from '@/hooks/use-backup';

import { useImport } from '../use-import';
import { RestorePage } from './RestorePages';

interface BackupPicker {
  pickBackup: () => void;
  isReading: boolean;
  /** The error or the confirmation sheet, which the caller must render. */
  outcome: ReactNode;
}

export function useBackupPicker(): BackupPicker {
  const [preview, setPreview] = useState<BackupPreview | null>(null);
  const { error, isReading, pickFile } = useImport(MAX_BACKUP_BYTES, setPreview);
  return {
    isReading,
    pickBackup: () => pickFile((bytes) => previewBackup(new TextDecoder().decode(bytes))),
    outcome: error ? (
      <Callout tone="negative" message={error} testID="import-error" />
    ) : (
      preview && (
        <Sheet onClose={() => setPreview(null)}>
          <RestorePage preview={preview} />
        </Sheet>
      )
    ),
  };
}
