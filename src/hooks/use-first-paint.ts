import { useDeferredValue } from 'react';

/** Returns the first `initialCount` of `items` for the first paint, and all of them after it. */
export function useDeferredSlice<Item>(items: Item[], initialCount: number): Item[] {
  return useDeferredValue(true, items.length <= initialCount)
    ? items
    : items.slice(0, initialCount);
}
