import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { registerBackgroundTask } from '@/adapters/registerBackgroundTask';
import { registerApp } from '@/registerApp';
import { createServicesLoader } from '@/services/createServicesLoader';

const loadServices = createServicesLoader(createDeviceAdapters());

registerApp(loadServices);
registerBackgroundTask(loadServices);
