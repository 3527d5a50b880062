import type { ReactNode } from 'react';

import { useHasPainted } from '@/hooks/use-first-paint';

/** Renders `children` after the first paint, in the background. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useHasPainted() && children;
}
