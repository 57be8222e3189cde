import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import type { Services } from '@/lib/services/services';
import { createStore } from '@/store/createStore';

/** Starts the app on the outside `services` that an entry point hands in. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const store = createStore(services);
  const routeContext = require.context('./app');

  function App(): ReactElement {
    return (
      <AppProviders store={store} services={services}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
