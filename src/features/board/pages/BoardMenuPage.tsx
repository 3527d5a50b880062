import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ExportPage } from '@/components/export';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { ConfirmPage, SheetPage, useCloseSheet } from '@/components/sheet';
import { useTranslator } from '@/hooks/use-language';
import { useTeam } from '@/hooks/use-teams';
import { isPlayEmpty, type BoardContent } from '@/lacrosse/board';
import { FIELD_VIEWS, type FieldView } from '@/lacrosse/field';

import { PlayHandout } from '../drawing/PlayHandout';
import type { BoardEditor } from '../use-board-editor';
import { SavedBoardsPage, StarterPlaysPage } from './LibraryPages';
import { LoadLineupPage } from './LoadLineupPage';

export function BoardMenuPage({
  editor,
  onOpened,
}: {
  editor: BoardEditor;
  onOpened: () => void;
}): ReactElement {
  const t = useTranslator();
  const team = useTeam();
  const closeSheet = useCloseSheet();
  const { draft } = editor;
  const [page, setPage] = useState<'menu' | 'saved' | 'starters' | 'lineup' | 'export'>('menu');
  const [replacement, setReplacement] = useState<{
    content: BoardContent | null;
    boardId?: string;
  } | null>(null);
  const showMenu = (): void => setPage('menu');

  function openBoard(content: BoardContent | null, boardId?: string): void {
    editor.openBoard(content, boardId);
    onOpened();
    closeSheet();
  }

  function requestOpen(content: BoardContent | null, boardId?: string): void {
    if (draft.hasUnsavedChanges && !isPlayEmpty(draft)) setReplacement({ content, boardId });
    else openBoard(content, boardId);
  }

  function selectView(view: FieldView): void {
    editor.updateDraft({ view });
    closeSheet();
  }

  function mirrorPlay(): void {
    editor.applyAction({ type: 'mirror' });
    closeSheet();
  }

  if (replacement) {
    return (
      <ConfirmPage
        title={t('common.discardTitle')}
        message={t('board.discardMessage')}
        confirmLabel={t('common.discard')}
        isDestructive
        onConfirm={() => openBoard(replacement.content, replacement.boardId)}
      />
    );
  }
  if (page === 'saved') return <SavedBoardsPage onOpen={requestOpen} onBack={showMenu} />;
  if (page === 'starters') return <StarterPlaysPage onOpen={requestOpen} onBack={showMenu} />;
  if (page === 'lineup') return <LoadLineupPage editor={editor} onBack={showMenu} />;
  if (page === 'export')
    return (
      <ExportPage
        kind="handout"
        title={t('board.share')}
        fileTitle={draft.name || t('board.untitled')}
        renderImage={(size) => <PlayHandout size={size} board={draft} team={team} />}
      />
    );
  return (
    <SheetPage title={draft.name || t('board.untitled')}>
      <SegmentedControl
        label={t('board.view')}
        options={FIELD_VIEWS}
        value={draft.view}
        onChange={selectView}
        getLabel={(view) => t(`board.views.${view}`)}
        testID="board-view"
      />
      <View>
        <Row
          icon="folder-open-outline"
          title={t('board.savedBoards')}
          onPress={() => setPage('saved')}
          testID="board-saved"
        />
        <Row
          icon="book-outline"
          title={t('board.starterPlays')}
          onPress={() => setPage('starters')}
          testID="board-starters"
        />
        <Row
          icon="shirt-outline"
          title={t('board.loadLineup')}
          onPress={() => setPage('lineup')}
          testID="board-lineup"
        />
        <Row
          icon="swap-horizontal-outline"
          title={t('board.mirror')}
          trailing={null}
          onPress={mirrorPlay}
          testID="board-mirror"
        />
        <Row
          icon="share-outline"
          title={t('board.share')}
          onPress={() => setPage('export')}
          testID="board-share"
        />
        <Row
          icon="add-outline"
          title={t('board.new')}
          trailing={null}
          onPress={() => requestOpen(null)}
          testID="board-new"
        />
      </View>
    </SheetPage>
  );
}
