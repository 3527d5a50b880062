import {
  keepPreviousData,
  useQuery,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext, use, useState } from 'react';

import type { Database, Operation } from '@/db/connection';

/** Each query names the topics it reads, and each write the topics it changes. */
export const ALL_TOPICS = [
  'settings',
  'teams',
  'players',
  'formations',
  'lineups',
  'boards',
  'events',
  'games',
  'results',
] as const;
export type Topic = (typeof ALL_TOPICS)[number];

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics: Topic[] };
  }
}

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase requires a DatabaseContext provider');
  return database;
}

/** Returns undefined until the first result. A screen that is not focused does not refetch. */
export function useDatabaseQuery<Result>(
  queryKey: QueryKey,
  topics: Topic[],
  operation: Operation<Result>,
  options: { gcTime?: number; enabled?: boolean } = {},
): Result | undefined {
  const database = useDatabase();
  const isFocused = useIsFocused();
  const [hasLoaded, setHasLoaded] = useState(isFocused);
  const { data } = useQuery({
    queryKey,
    queryFn: () => database.read(operation),
    meta: { topics },
    // A screen that is prerendered loads its data once.
    subscribed: isFocused || !hasLoaded,
    placeholderData: keepPreviousData,
    throwOnError: true,
    ...options,
  });
  if (!hasLoaded && data !== undefined) setHasLoaded(true);
  return data;
}

export async function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly Topic[],
): Promise<void> {
  const predicate = (query: Query): boolean =>
    query.meta?.topics.some((topic) => topics.includes(topic)) ?? false;
  // Unobserved results are removed, so that a form never initialises its draft from a stale one.
  queryClient.removeQueries({ predicate, type: 'inactive' });
  await queryClient.invalidateQueries({ predicate });
}
