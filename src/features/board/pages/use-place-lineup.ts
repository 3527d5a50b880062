import { randomUUID } from 'expo-crypto';

import { useCloseSheet } from '@/components/sheet';
import { useRoster } from '@/hooks/use-players';
import { createLineupTokens, type Side } from '@/lacrosse/board';
import type { Lineup } from '@/lacrosse/lineup';

import type { BoardEditor } from '../use-board-editor';

/** Replaces the tokens of one side with a lineup, and closes the sheet. */
export function usePlaceLineup(editor: BoardEditor): (lineup: Lineup, side: Side) => void {
  const roster = useRoster();
  const closeSheet = useCloseSheet();
  return (lineup, side) => {
    editor.applyAction({
      type: 'replaceTokens',
      side,
      tokens: createLineupTokens(lineup, roster, side, randomUUID),
    });
    closeSheet();
  };
}
