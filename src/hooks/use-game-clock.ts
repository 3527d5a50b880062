import { useEffect, useEffectEvent, useState } from 'react';

import { readClock, type Clock, type Stamp } from '@/lacrosse/game';
import { SECOND_MS } from '@/lib/dates';

const POLL_INTERVAL_MS = 200;

/**
 * Returns the game time, and renders the caller again once per displayed second. The time is always
 * derived from the stored instants, so a suspended timer loses nothing. If the device time moves
 * backwards, the game time holds and `onRewind` receives it.
 */
export function useGameClock(clock: Clock, onRewind?: (clockMs: number) => void): Stamp {
  const { runningSince } = clock;
  const [sample, setSample] = useState(() => ({ runningSince, time: Date.now() }));
  const sampledAt = Math.max(
    runningSince ?? 0,
    sample.runningSince === runningSince ? sample.time : 0,
  );
  const stamp = readClock(clock, sampledAt);

  const pollDeviceTime = useEffectEvent(() => {
    const time = Date.now();
    const hasNextSecond =
      Math.floor(readClock(clock, time).clockMs / SECOND_MS) >
      Math.floor(stamp.clockMs / SECOND_MS);
    if (time < sampledAt) onRewind?.(stamp.clockMs);
    else if (hasNextSecond) setSample({ runningSince, time });
  });

  useEffect(() => {
    if (runningSince === null) return undefined;
    const interval = setInterval(() => pollDeviceTime(), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [runningSince]);

  return stamp;
}
