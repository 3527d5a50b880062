import type { ComponentType, ReactElement, ReactNode } from 'react';

import { useLazyModule } from '@/hooks/use-lazy-module';

type LazyFeatures = typeof import('./lazy-features');

function loadFeatures(): Promise<LazyFeatures> {
  return import('./lazy-features');
}

/**
 * Returns a component that renders nothing until the lazy features have loaded. The prerendered
 * tabs start that load just after the first screen, so a later route does not wait for it.
 */
export function createLazyComponent(
  renderContent: (features: LazyFeatures) => ReactElement,
): ComponentType {
  return function LazyComponent(): ReactNode {
    const { data: features, error } = useLazyModule('features', loadFeatures);
    if (error) throw error;
    return features && renderContent(features);
  };
}
