import { useEffect } from 'react';

import { useUpdateClock } from '@/hooks/use-games';
import { readClock, type Game } from '@/lacrosse/game';

const POLL_INTERVAL_MS = 500;

/** If the device time moves backwards, restarts a running clock from the last time it showed. */
export function useClockRewindGuard(game: Game): void {
  const updateClock = useUpdateClock(game.id);
  useEffect(() => {
    if (game.runningSince === null) return undefined;
    let latestTime = Math.max(game.runningSince, Date.now());
    const interval = setInterval(() => {
      const now = Date.now();
      if (now < latestTime)
        updateClock({ type: 'setElapsed', clockMs: readClock(game, latestTime).clockMs });
      latestTime = now;
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [game, updateClock]);
}
