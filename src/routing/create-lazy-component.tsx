import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactElement, ReactNode } from 'react';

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
    const { data: features } = useQuery({
      queryKey: ['lazy-features'],
      queryFn: loadFeatures,
      gcTime: Infinity,
      structuralSharing: false,
      throwOnError: true,
    });
    return features && renderContent(features);
  };
}
