import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { NamePage, useCloseSheet } from '@/components/sheet';
import { useTranslator } from '@/hooks/use-language';
import { showToast } from '@/hooks/use-notices';

import type { BoardEditor } from '../use-board-editor';
import { useLimitedSave } from './use-limited-save';

export function SaveBoardPage({ editor }: { editor: BoardEditor }): ReactElement {
  const t = useTranslator();
  const { saveBoard, limitPage } = useLimitedSave();
  const closeSheet = useCloseSheet();
  const [newId] = useState(randomUUID);
  const { draft } = editor;

  function saveAs(id: string, name: string): void {
    saveBoard({ ...draft, id, name }, () => {
      editor.updateDraft({ name, boardId: id, hasUnsavedChanges: false });
      closeSheet();
      showToast(t('common.savedNamed', { name }));
    });
  }

  return (
    limitPage ?? (
      <NamePage
        title={t('board.saveTitle')}
        initialName={draft.name}
        onSave={(name) => saveAs(draft.boardId ?? newId, name)}
        onSaveAsNew={draft.boardId ? (name) => saveAs(newId, name) : undefined}
      />
    )
  );
}
