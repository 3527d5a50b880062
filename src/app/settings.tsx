import { createLazyComponent } from '@/routing/create-lazy-component';

export default createLazyComponent(({ SettingsScreen, BackupSection, ExportSection }) => (
  <SettingsScreen>
    <BackupSection />
    <ExportSection />
  </SettingsScreen>
));
