import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { NamePage, useCloseSheet } from '@/components/sheet';
import { useTranslator } from '@/hooks/use-language';
import { useEditWorkingLineup, useSaveLineup, type WorkingLineup } from '@/hooks/use-lineups';
import { showToast } from '@/hooks/use-notices';

export function SaveLineupPage({
  lineup,
  suggestedName,
}: {
  lineup: WorkingLineup;
  suggestedName: string;
}): ReactElement {
  const t = useTranslator();
  const saveLineup = useSaveLineup();
  const editLineup = useEditWorkingLineup();
  const closeSheet = useCloseSheet();
  const [newId] = useState(randomUUID);

  function saveAs(id: string, name: string): void {
    saveLineup(
      { ...lineup, id, name },
      {
        onSuccess: () => {
          editLineup({ ...lineup, sourceId: id });
          closeSheet();
          showToast(t('common.savedNamed', { name }));
        },
      },
    );
  }

  return (
    <NamePage
      title={t('lineup.saveTitle')}
      initialName={suggestedName}
      onSave={(name) => saveAs(lineup.sourceId ?? newId, name)}
      onSaveAsNew={lineup.sourceId ? (name) => saveAs(newId, name) : undefined}
    />
  );
}
