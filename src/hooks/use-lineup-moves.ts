import { useState } from 'react';

import { findSlotKey, movePlayer, type Assignments } from '@/lacrosse/lineup';

import { playHaptic } from './haptics';

/** A bench player has no `slotKey`; an empty slot has no `playerId`. */
interface Selection {
  slotKey?: string;
  playerId?: string;
}

export interface LineupMoves {
  selection: Selection;
  liftedId: string | undefined;
  /** The first press selects; the second moves or swaps. */
  pressTarget: (target: Selection) => void;
  liftPlayer: (playerId: string | undefined) => void;
  /** A null `slotKey` is the bench. */
  commitMove: (playerId: string, slotKey: string | null) => void;
}

/** Dragging and tap-then-tap both end in `commitMove`. */
export function useLineupMoves(
  assignments: Assignments,
  onChange: (assignments: Assignments) => void,
): LineupMoves {
  const [pressed, setPressed] = useState<Selection>({});
  const [liftedId, setLiftedId] = useState<string>();
  // The selection lapses if something else, such as Auto, changes its slot or its player.
  const isCurrent = pressed.playerId
    ? findSlotKey(assignments, pressed.playerId) === pressed.slotKey
    : !assignments[pressed.slotKey ?? ''];
  const selection = isCurrent ? pressed : {};

  function commitMove(playerId: string, slotKey: string | null): void {
    setPressed({});
    playHaptic('confirm');
    onChange(movePlayer(assignments, playerId, slotKey));
  }

  function pressTarget(target: Selection): void {
    if (target.slotKey === selection.slotKey && target.playerId === selection.playerId)
      setPressed({});
    else if (target.slotKey === selection.slotKey) setPressed(target);
    else if (selection.playerId && target.slotKey) commitMove(selection.playerId, target.slotKey);
    else if (selection.slotKey && target.playerId) commitMove(target.playerId, selection.slotKey);
    else setPressed(target);
  }

  return { selection, liftedId, pressTarget, commitMove, liftPlayer: setLiftedId };
}
