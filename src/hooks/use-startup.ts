import { skipToken, useQuery } from '@tanstack/react-query';

import type { Database } from '@/db/connection';
import { NewerDatabaseError, openDatabase } from '@/db/open';
import { readWorkspace, type Workspace } from '@/db/workspace';

import { useServices } from './use-services';

export type { Workspace };

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; database: Database; workspace: Workspace }
  | { status: 'failed'; error: Error; isNewerDatabase: boolean; retry: () => void };

/** Opens the database once, and keeps the workspace up to date. */
export function useStartup(): Startup {
  const services = useServices();
  const databaseQuery = useQuery({
    queryKey: ['database'],
    queryFn: async () => openDatabase(await services.database.open()),
  });
  const database = databaseQuery.data;
  const workspaceQuery = useQuery({
    queryKey: ['workspace'],
    queryFn: database ? () => database.read(readWorkspace) : skipToken,
    meta: { topics: ['settings', 'teams', 'players'] },
  });

  const { error, refetch } = database ? workspaceQuery : databaseQuery;
  if (error)
    return {
      status: 'failed',
      error,
      isNewerDatabase: error instanceof NewerDatabaseError,
      retry: () => void refetch(),
    };
  return database && workspaceQuery.data
    ? { status: 'ready', database, workspace: workspaceQuery.data }
    : { status: 'loading' };
}
