import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/services';

/** Called once by an entry point, with its implementations of the services. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('./app')} />
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
