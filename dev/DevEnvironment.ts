import type { Adapters } from '@/interfaces/Adapters';
import type { ServicesLoader } from '@/services/createServicesLoader';

export interface DevEnvironment {
  adapters: Adapters;
  /** Starts what runs beside the app: the panel in a browser, the dev menu on a phone. */
  startTools: (loadServices: ServicesLoader) => void;
}
