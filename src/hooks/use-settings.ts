import { createContext, use } from 'react';

import { compactDatabase, replaceAllData } from '@/db/reset';
import { updateSettings, type Settings } from '@/db/settings';

import { ALL_TOPICS, useDatabase } from './use-database';
import { discardFailedWrites } from './use-notices';
import { useServices } from './use-services';
import { useWrite, type Write } from './use-write';

export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  const settings = use(SettingsContext);
  if (!settings) throw new Error('useSettings requires a SettingsContext provider');
  return settings;
}

export function useUpdateSettings(): Write<Partial<Settings>> {
  return useWrite(['settings'], updateSettings, 'autosave');
}

export function useDeleteAllData(): () => void {
  const database = useDatabase();
  const { files } = useServices();
  const deleteRows = useWrite(ALL_TOPICS, (session) => replaceAllData(session), 'replace');

  function removeResidualData(): void {
    discardFailedWrites();
    Promise.all([files.clearCache(), compactDatabase(database)]).catch((error) =>
      console.warn('Cleanup after deleting all data failed', error),
    );
  }

  return () => deleteRows(undefined, { onSuccess: removeResidualData });
}
