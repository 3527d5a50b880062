import { useEffect, useRef } from 'react';

import { playHaptic } from './haptics';

/** Plays the alert haptic whenever `value` increases, but not on mount. */
export function useAlertOnRise(value: number): void {
  const previousRef = useRef(value);
  useEffect(() => {
    if (value > previousRef.current) playHaptic('alert');
    previousRef.current = value;
  }, [value]);
}
