import type { Mode } from '../formats';
import type { Game } from './types';

/** A started game can be edited only while its team is in the mode that it was played in. */
export function isModeLocked(game: Pick<Game, 'status' | 'mode'>, teamMode: Mode): boolean {
  return game.status !== 'scheduled' && game.mode !== teamMode;
}
