import { useState, type ReactElement } from 'react';

import { RecordCounts } from '@/components/RecordCounts';
import { Row } from '@/components/Row';
import { ConfirmPage, useCloseSheet } from '@/components/sheet';
import { useRestoreBackup, useUndoRestore, type BackupPreview } from '@/hooks/use-backup';
import { clearUndoStacks } from '@/hooks/use-game-undo';
import { useTranslator } from '@/hooks/use-language';
import { discardFailedWrites, showToast } from '@/hooks/use-notices';
import { useTeamList } from '@/hooks/use-teams';
import { i18n } from '@/i18n';
import { formatStart } from '@/i18n/date-labels';

import { ProgressBar } from './ProgressBar';

/** Closes the sheet and drops the in-memory state that refers to the replaced data. */
function useFinishRestore(): () => void {
  const closeSheet = useCloseSheet();
  return () => {
    closeSheet();
    clearUndoStacks();
    discardFailedWrites();
    // Not the caller's `t`: the backup may have changed the language.
    showToast(i18n.t('backup.restored'));
  };
}

export function RestorePage({
  preview: { backup, summary },
}: {
  preview: BackupPreview;
}): ReactElement {
  const t = useTranslator();
  const [progress, setProgress] = useState<number | null>(null);
  const hasTeams = useTeamList().length > 0;
  const restoreBackup = useRestoreBackup(setProgress);
  const onSuccess = useFinishRestore();
  return (
    <ConfirmPage
      title={t('backup.restoreTitle')}
      message={t(hasTeams ? 'backup.restoreMessage' : 'backup.firstRestoreMessage')}
      confirmLabel={t('backup.restoreAction')}
      onConfirm={() => restoreBackup(backup, { onSuccess })}
    >
      <Row title={summary.teamNames.join(', ')} subtitle={formatStart(t, backup.createdAt)} />
      <RecordCounts counts={summary.counts} />
      {progress !== null && <ProgressBar fraction={progress} />}
    </ConfirmPage>
  );
}

export function UndoRestorePage(): ReactElement {
  const t = useTranslator();
  const [progress, setProgress] = useState<number | null>(null);
  const undoRestore = useUndoRestore(setProgress);
  const onSuccess = useFinishRestore();
  return (
    <ConfirmPage
      title={t('backup.undo')}
      message={t('backup.undoMessage')}
      confirmLabel={t('backup.undo')}
      isDestructive
      onConfirm={() => undoRestore(undefined, { onSuccess })}
    >
      {progress !== null && <ProgressBar fraction={progress} />}
    </ConfirmPage>
  );
}
