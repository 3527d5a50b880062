import { createContext, startTransition, useEffect, useState } from 'react';

/** False while the enclosing stack screen renders its first frame. */
export const ScenePaintedContext = createContext(true);

/** False for the first frame of a component. The render that follows is interruptible. */
export function useHasPainted(initialValue = false): boolean {
  const [hasPainted, setHasPainted] = useState(initialValue);
  // Not useDeferredValue, which skips its initial value inside another deferred render.
  useEffect(() => {
    if (hasPainted) return undefined;
    const request = requestAnimationFrame(() => startTransition(() => setHasPainted(true)));
    return () => cancelAnimationFrame(request);
  }, [hasPainted]);
  return hasPainted;
}

/** Returns the first `initialCount` of `items` for the first paint, and all of them after it. */
export function useDeferredSlice<Item>(items: Item[], initialCount: number): Item[] {
  return useHasPainted(items.length <= initialCount) ? items : items.slice(0, initialCount);
}
