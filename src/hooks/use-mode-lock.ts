import { isModeLocked, type Game } from '@/lacrosse/game';

import { useTeam } from './use-teams';

export function useIsModeLocked(game: Game): boolean {
  return isModeLocked(game, useTeam().mode);
}
