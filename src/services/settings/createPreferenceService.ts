import { type Preferences, preferencesSchema } from '@/schemas/settings';
import { createLazyStore, type ReadableStore } from '@/services/createLazyStore';
import type { ServiceContext } from '@/services/ServiceContext';

import { readPreferences, writePreferences } from './preferenceQueries';

export interface PreferenceService {
  store: ReadableStore<Preferences>;
  updatePreferences: (changes: Partial<Preferences>) => void;
  invalidateState: () => void;
}

export function createPreferenceService({ database }: ServiceContext): PreferenceService {
  const store = createLazyStore(() => readPreferences(database));
  return {
    store,
    updatePreferences(changes) {
      writePreferences(database, preferencesSchema.parse({ ...store.getState(), ...changes }));
      store.invalidateState();
    },
    invalidateState: store.invalidateState,
  };
}
