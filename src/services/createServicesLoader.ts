import type { Adapters } from '@/interfaces/Adapters';

import { createServices, type Services } from './createServices';

export type ServicesLoader = () => Promise<Services>;

/**
 * The app and the headless tasks share one JS runtime, and get one `Services` instance from the
 * returned function. A rejection is not cached, so the next call retries.
 */
export function createServicesLoader(adapters: Adapters | Promise<Adapters>): ServicesLoader {
  let servicesPromise: Promise<Services> | null = null;
  return () => {
    servicesPromise ??= Promise.resolve(adapters)
      .then(createServices)
      .catch((error: unknown) => {
        servicesPromise = null;
        throw error;
      });
    return servicesPromise;
  };
}
