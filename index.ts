import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { registerApp } from '@/registerApp';
import { createServicesLoader } from '@/services/createServicesLoader';

const loadServices = createServicesLoader(createDeviceAdapters());

registerApp(loadServices);
