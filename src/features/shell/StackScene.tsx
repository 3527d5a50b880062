import type { ReactElement, ReactNode } from 'react';

import { ScenePaintedContext, useHasPainted } from '@/hooks/use-first-paint';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';

/**
 * A native transition starts only once its screen has mounted. `Screen` therefore mounts its header
 * and dock first, and renders its body during the transition.
 */
export function StackScene({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScenePaintedContext value={useHasPainted()}>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
    </ScenePaintedContext>
  );
}
