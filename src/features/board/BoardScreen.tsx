import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AfterFirstFocus } from '@/components/AfterFirstFocus';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { FieldArea } from '@/components/field';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/sheet';
import { FIXED_COLORS, INK_COLORS } from '@/constants/colors';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useRestorePointDate } from '@/hooks/use-backup';
import { useBoardDraft } from '@/hooks/use-boards';
import { useTranslator } from '@/hooks/use-language';
import { showToast } from '@/hooks/use-notices';
import { usePlayback } from '@/hooks/use-playback';
import type { BoardDraft, PieceTemplate } from '@/lacrosse/board';

import { BoardSurface } from './BoardSurface';
import { BoardMenuPage } from './pages/BoardMenuPage';
import { SaveBoardPage } from './pages/SaveBoardPage';
import { StepPage } from './pages/StepPage';
import { TokensPage } from './pages/TokensPage';
import { StepBar } from './StepBar';
import { Toolbar } from './Toolbar';
import type { InkName, Tool } from './tools';
import { useBoardEditor } from './use-board-editor';

export function BoardScreen(): ReactElement {
  const stored = useBoardDraft();
  const restoreDate = useRestorePointDate();
  if (stored === undefined || restoreDate === undefined) return <MissingRecordScreen isLoading />;
  // The key discards the undo history when a backup replaces the draft.
  return <OpenBoard key={restoreDate} stored={stored} />;
}

function OpenBoard({ stored }: { stored: BoardDraft | null }): ReactElement {
  const t = useTranslator();
  const editor = useBoardEditor(stored);
  const { draft } = editor;
  const stepCount = draft.captions.length;
  const playback = usePlayback(stepCount);
  const [tool, setTool] = useState<Tool>({ name: 'arrow' });
  const [ink, setInk] = useState<InkName>('white');
  const [page, setPage] = useState<'menu' | 'save' | 'tokens' | 'step' | null>(null);
  const caption = draft.captions[playback.step];

  function openPage(name: typeof page): void {
    playback.seekTo(playback.step);
    setPage(name);
  }

  function addStep(): void {
    editor.applyAction({ type: 'addStep' });
    playback.seekTo(stepCount);
  }

  function selectTemplate(template: PieceTemplate): void {
    setTool({ name: 'token', template });
    setPage(null);
    showToast(t('board.tapToPlace'));
  }

  return (
    <Screen
      isTab
      body="fixed"
      title={draft.name || t('board.untitled')}
      subtitle={draft.boardId && draft.hasUnsavedChanges ? t('board.unsavedChanges') : undefined}
      onTitlePress={() => openPage('menu')}
      titleTestID="board-menu"
      noticeOffset={TOUCH_TARGET}
      actions={
        <Chip
          icon="bookmark-outline"
          label={t('common.save')}
          onPress={() => openPage('save')}
          testID="board-save"
        />
      }
      dock={
        <Toolbar
          activeTool={tool.name}
          ink={ink}
          editor={editor}
          onSelectTool={setTool}
          onSelectInk={setInk}
          onOpenTokens={() => openPage('tokens')}
        />
      }
    >
      <AfterFirstFocus>
        <FieldArea>
          {(size) => (
            <BoardSurface
              size={size}
              board={draft}
              tool={tool}
              color={INK_COLORS[ink]}
              playback={playback}
              onAction={editor.applyAction}
            />
          )}
        </FieldArea>
      </AfterFirstFocus>
      {caption ? (
        <AppText
          variant="label"
          isCentered
          testID="step-caption"
          style={[
            styles.caption,
            draft.view === 'defenseHalf' ? styles.captionAbove : styles.captionBelow,
          ]}
        >
          {caption}
        </AppText>
      ) : null}
      <StepBar
        stepCount={stepCount}
        playback={playback}
        onAddStep={addStep}
        onEditStep={() => openPage('step')}
      />
      {page && (
        <Sheet onClose={() => setPage(null)}>
          {page === 'menu' && <BoardMenuPage editor={editor} onOpened={() => playback.seekTo(0)} />}
          {page === 'save' && <SaveBoardPage editor={editor} />}
          {page === 'tokens' && <TokensPage editor={editor} onSelect={selectTemplate} />}
          {page === 'step' && <StepPage editor={editor} step={playback.step} />}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    color: FIXED_COLORS.white,
    backgroundColor: FIXED_COLORS.brandDark,
    pointerEvents: 'none',
  },
  captionAbove: { top: SPACE.sm },
  captionBelow: { bottom: TOUCH_TARGET + SPACE.sm },
});
