import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { ServicesProvider } from './components/shell/ServicesProvider';
import type { Services } from './services/Services';

/** Starts the app on `services`. `overlay` is drawn above every screen. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  preventAutoHideAsync().catch(services.logError);
  const routes = require.context('../app');
  registerRootComponent(() => (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
      {overlay}
    </ServicesProvider>
  ));
}
