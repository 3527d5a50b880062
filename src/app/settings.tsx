import type { ReactElement } from 'react';

import { SettingsScreen } from '@/features/settings';
import { BackupSection, ExportSection } from '@/features/transfer';

export default function SettingsRoute(): ReactElement {
  return (
    <SettingsScreen>
      <BackupSection />
      <ExportSection />
    </SettingsScreen>
  );
}
