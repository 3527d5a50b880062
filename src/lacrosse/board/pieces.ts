import { INK_COLORS } from '@/constants/colors';
import { findById } from '@/lib/collections';
import type { Point } from '@/lib/geometry';

import type { Lineup } from '../lineup';
import type { PlayerDraft } from '../roster';
import { roundPoint } from './strokes';
import { isStroke, type BoardItem, type Piece, type Side } from './types';

export type PieceTemplate = Pick<Piece, 'kind'> & Partial<Omit<Piece, 'id' | 'points'>>;

export function createPiece(id: string, point: Point, template: PieceTemplate): Piece {
  return {
    id,
    points: [roundPoint(point)],
    color: INK_COLORS.white,
    label: '',
    side: 'ours',
    playerId: null,
    ...template,
  };
}

export function createPlayerTemplate(player: PlayerDraft): PieceTemplate {
  return { kind: 'token', label: String(player.number), playerId: player.id };
}

/** An empty slot becomes a role token. The opponent's formation is rotated to attack our goal. */
export function createLineupTokens(
  lineup: Lineup,
  players: PlayerDraft[],
  side: Side,
  createId: () => string,
): Piece[] {
  return lineup.formation.slots.map(({ key, role, x, y }) => {
    const player = findById(players, lineup.assignments[key]);
    const point = side === 'ours' ? { x, y } : { x: 1 - x, y: 1 - y };
    return createPiece(
      createId(),
      point,
      player ? createPlayerTemplate(player) : { kind: 'token', label: role, side },
    );
  });
}

/** The tokens of `playerId` keep their label. */
export function unlinkPlayer(items: BoardItem[], playerId: string): BoardItem[] {
  return items.map((item) =>
    !isStroke(item) && item.playerId === playerId ? { ...item, playerId: null } : item,
  );
}
