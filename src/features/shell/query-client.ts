import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default scheduler is a timer, which would let a navigation overtake the data it depends on.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // All data is local: it needs no network, and goes stale only through a write.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
