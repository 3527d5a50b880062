import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldThumbnail } from '@/components/field';
import { Row } from '@/components/Row';
import { SavedItemsPage, SheetPage } from '@/components/sheet';
import { useDeleteBoard, useSavedBoards } from '@/hooks/use-boards';
import { useLanguage, useTranslator } from '@/hooks/use-language';
import { useTeam } from '@/hooks/use-teams';
import { describeVariant } from '@/i18n/labels';
import { isStroke, listPieces, listStarterPlays, type BoardContent } from '@/lacrosse/board';
import { joinDetails } from '@/lib/text';

import { useLimitedSave } from './use-limited-save';

interface LibraryPageProps {
  onOpen: (content: BoardContent, boardId?: string) => void;
  onBack: () => void;
}

function BoardThumbnail({ board }: { board: BoardContent }): ReactElement {
  return (
    <FieldThumbnail
      variant={board}
      width={48}
      dots={listPieces(board).map(({ points }) => points[0])}
      polylines={board.items.filter(isStroke).map(({ points }) => points)}
    />
  );
}

function describeBoard(t: TFunction, board: BoardContent): string {
  return joinDetails(
    describeVariant(t, board),
    board.captions.length > 1 && t('board.stepCount', { count: board.captions.length }),
  );
}

export function SavedBoardsPage({ onOpen, onBack }: LibraryPageProps): ReactElement {
  const t = useTranslator();
  const boards = useSavedBoards();
  const deleteBoard = useDeleteBoard();
  const { saveBoard, limitPage } = useLimitedSave();
  return (
    limitPage ?? (
      <SavedItemsPage
        title={t('board.savedBoards')}
        emptyMessage={t('board.noSavedBoards')}
        items={boards}
        describeItem={(board) => describeBoard(t, board)}
        renderThumbnail={(board) => <BoardThumbnail board={board} />}
        onOpen={(board) => onOpen(board, board.id)}
        onSave={saveBoard}
        onDelete={({ id }, onSuccess) => deleteBoard(id, { onSuccess })}
        onBack={onBack}
      />
    )
  );
}

export function StarterPlaysPage({ onOpen, onBack }: LibraryPageProps): ReactElement {
  const t = useTranslator();
  const plays = listStarterPlays(useTeam().mode, useLanguage());
  return (
    <SheetPage title={t('board.starterPlays')} onBack={onBack}>
      <View>
        {plays.map((play) => (
          <Row
            key={play.id}
            leading={<BoardThumbnail board={play} />}
            title={play.name}
            subtitle={describeBoard(t, play)}
            onPress={() => onOpen(play)}
            testID={`starter-${play.id}`}
          />
        ))}
      </View>
    </SheetPage>
  );
}
