import { useDeferredValue, type ReactNode } from 'react';

/** Renders `children` after the first paint, in the background. For content below the fold. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
