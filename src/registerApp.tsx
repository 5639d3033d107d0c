import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import type { ServicesLoader } from './services/createServicesLoader';

export function registerApp(loadServices: ServicesLoader): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App loadServices={loadServices} />);
}
