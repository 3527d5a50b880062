import { useEffect, useState } from 'react';

import { readClock, type Clock, type Stamp } from '@/lacrosse/game';
import { SECOND_MS } from '@/lib/dates';

const POLL_INTERVAL_MS = 200;

/**
 * Returns the game time, and renders the caller again once per displayed second. The time is always
 * derived from the stored instants, so a suspended timer loses nothing.
 */
export function useGameClock(clock: Clock): Stamp {
  const [sampledAt, setSampledAt] = useState(Date.now);
  const stamp = readClock(clock, sampledAt);
  const displayedSecond = Math.floor(stamp.clockMs / SECOND_MS);

  useEffect(() => {
    if (clock.runningSince === null) return undefined;
    const interval = setInterval(() => {
      const now = Date.now();
      if (Math.floor(readClock(clock, now).clockMs / SECOND_MS) > displayedSecond)
        setSampledAt(now);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock, displayedSecond]);

  return stamp;
}
