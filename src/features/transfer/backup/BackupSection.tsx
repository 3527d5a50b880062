import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Callout } from '@/components/Callout';
import { RowGroup } from '@/components/Card';
import { layout } from '@/components/layout-styles';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheet';
import { MAX_BACKUP_BYTES } from '@/constants/limits';
import {
  previewBackup,
  useCreateBackup,
  useRestorePointDate,
  type BackupPreview,
} from '@/hooks/use-backup';
import { showToast } from '@/hooks/use-notices';
import { useServices } from '@/hooks/use-services';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { formatStart } from '@/i18n/labels';
import { formatDayKey } from '@/lib/dates';
import { buildFileName } from '@/lib/text';

import { useImport } from '../use-import';
import { ProgressBar } from './ProgressBar';
import { RestorePage, UndoRestorePage } from './RestorePages';

export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { lastBackupAt } = useSettings();
  const updateSettings = useUpdateSettings();
  const restorePointDate = useRestorePointDate();
  const [progress, setProgress] = useState(0);
  const createBackup = useCreateBackup(setProgress);
  const [page, setPage] = useState<BackupPreview | 'undo' | null>(null);
  const { error, isReading, pickFile } = useImport<BackupPreview>(MAX_BACKUP_BYTES, setPage);

  async function shareBackup(): Promise<void> {
    const now = new Date();
    const content = await createBackup(now);
    await sharing.shareFile({
      name: buildFileName(`Stickside ${formatDayKey(now)}`, 'json'),
      mimeType: 'application/json',
      encoding: 'utf8',
      content,
    });
    updateSettings({ lastBackupAt: now.toISOString() });
  }

  const backupMutation = useMutation({
    mutationFn: shareBackup,
    onError: () => showToast(t('export.failed')),
  });
  return (
    <View style={layout.stack}>
      <RowGroup title={t('backup.title')}>
        <Row
          icon="save-outline"
          title={t('backup.save')}
          subtitle={
            lastBackupAt
              ? t('backup.lastMade', { time: formatStart(t, lastBackupAt) })
              : t('backup.neverMade')
          }
          disabled={backupMutation.isPending}
          onPress={backupMutation.mutate}
          testID="backup-save"
        />
        <Row
          icon="download-outline"
          title={t('backup.restore')}
          subtitle={isReading ? t('backup.checking') : undefined}
          disabled={isReading}
          onPress={() => pickFile((bytes) => previewBackup(new TextDecoder().decode(bytes)))}
          testID="backup-restore"
        />
        {restorePointDate && (
          <Row
            icon="arrow-undo-outline"
            title={t('backup.undo')}
            subtitle={formatStart(t, restorePointDate)}
            onPress={() => setPage('undo')}
            testID="backup-undo"
          />
        )}
      </RowGroup>
      {backupMutation.isPending && <ProgressBar fraction={progress} />}
      {error && <Callout tone="negative" message={error} testID="import-error" />}
      {page && (
        <Sheet onClose={() => setPage(null)}>
          {page === 'undo' ? <UndoRestorePage /> : <RestorePage preview={page} />}
        </Sheet>
      )}
    </View>
  );
}
