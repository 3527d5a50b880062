import { MAX_NOTES_LENGTH } from '@/constants/limits';

import { exceedsLength } from '../names';
import type { Player } from '../roster';
import { listRecordedPlayerIds } from './on-field';
import type { Appearance, Game, MatchEvent } from './types';

/** Lists the `players` who started, have an event, or are in `appearances`. */
export function listAppearedPlayers(
  game: Game,
  log: MatchEvent[],
  appearances: Appearance[],
  players: Player[],
): Player[] {
  const appearedIds = new Set([
    ...listRecordedPlayerIds(game, log),
    ...appearances.map(({ playerId }) => playerId),
  ]);
  return players.filter(({ id }) => appearedIds.has(id));
}

export function exceedsNotesLimit(notes: string): boolean {
  return exceedsLength(notes, MAX_NOTES_LENGTH);
}
