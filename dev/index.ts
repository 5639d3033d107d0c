import { registerBackgroundTask } from '@/adapters/registerBackgroundTask';
import { registerApp } from '@/registerApp';
import { createServicesLoader } from '@/services/createServicesLoader';
import { registerWidgets } from '@/widgets/registerWidgets';
import { Platform } from 'react-native';

import type { DevEnvironment } from './DevEnvironment';

async function loadEnvironment(): Promise<DevEnvironment> {
  if (Platform.OS === 'web') {
    const { createBrowserEnvironment } = await import('./browser/createBrowserEnvironment');
    return createBrowserEnvironment();
  } else {
    const { createPhoneEnvironment } = await import('./phone/createPhoneEnvironment');
    return createPhoneEnvironment();
  }
}

const environmentPromise = loadEnvironment();
const loadServices = createServicesLoader(environmentPromise.then(({ adapters }) => adapters));

registerApp(loadServices);
if (Platform.OS !== 'web') {
  registerWidgets(loadServices);
  registerBackgroundTask(loadServices);
}
void environmentPromise.then(({ startTools }) => startTools(loadServices));
