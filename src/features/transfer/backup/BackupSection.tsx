import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { layout } from '@/components/layout-styles';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/sheet';
import { useCreateBackup, useRestorePointDate } from '@/hooks/use-backup';
import { useTranslator } from '@/hooks/use-language';
import { showToast } from '@/hooks/use-notices';
import { useServices } from '@/hooks/use-services';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { formatStart } from '@/i18n/date-labels';
import { formatDayKey } from '@/lib/dates';
import { buildFileName } from '@/lib/text';

import { ProgressBar } from './ProgressBar';
import { UndoRestorePage } from './RestorePages';
import { useBackupPicker } from './use-backup-picker';

export function BackupSection(): ReactElement {
  const t = useTranslator();
  const { sharing } = useServices();
  const { lastBackupAt } = useSettings();
  const updateSettings = useUpdateSettings();
  const restorePointDate = useRestorePointDate();
  const [progress, setProgress] = useState(0);
  const createBackup = useCreateBackup(setProgress);
  const [isUndoing, setIsUndoing] = useState(false);
  const { pickBackup, isReading, outcome } = useBackupPicker();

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
          onPress={pickBackup}
          testID="backup-restore"
        />
        {restorePointDate && (
          <Row
            icon="arrow-undo-outline"
            title={t('backup.undo')}
            subtitle={formatStart(t, restorePointDate)}
            onPress={() => setIsUndoing(true)}
            testID="backup-undo"
          />
        )}
      </RowGroup>
      {backupMutation.isPending && <ProgressBar fraction={progress} />}
      {outcome}
      {isUndoing && (
        <Sheet onClose={() => setIsUndoing(false)}>
          <UndoRestorePage />
        </Sheet>
      )}
    </View>
  );
}
