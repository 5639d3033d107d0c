import { useEffect, useMemo, useState } from 'react';

import { useServices } from '@/providers/ServicesContext';
import { createCoalescedTask } from '@/services/createCoalescedTask';
import type { ContactImportPlan } from '@/utils/birthdays/planContactImport';

/** `refused` follows a declined prompt that the phone can show again. */
export type ContactAccessStatus =
  'checking' | 'requestable' | 'refused' | 'blocked' | 'loading' | 'failed';

type ContactLookup =
  | { status: ContactAccessStatus }
  | { status: 'loaded'; plan: ContactImportPlan; isLimited: boolean };

interface ContactLookupControls {
  lookup: ContactLookup;
  requestAccess: () => Promise<void>;
  extendAccess: () => Promise<void>;
  refreshLookup: () => Promise<void>;
}

/** Looks up birthdays on mount, and on resume, when the permission or the contacts may differ. */
export function useContactLookup(): ContactLookupControls {
  const { contactImport, adapters } = useServices();
  const { contactSource, appLifecycle } = adapters;
  const [lookup, setLookup] = useState<ContactLookup>({ status: 'checking' });
  const [wasRefused, setWasRefused] = useState(false);

  const refreshLookup = useMemo(() => {
    async function runLookup(): Promise<ContactLookup> {
      const permission = await contactSource.getPermission();
      if (permission === 'requestable' || permission === 'blocked') return { status: permission };
      // A list that is already shown stays, with its selection, until the new one is ready.
      setLookup((current) => (current.status === 'loaded' ? current : { status: 'loading' }));
      const plan = await contactImport.findBirthdays();
      return { status: 'loaded', plan, isLimited: permission === 'limited' };
    }
    return createCoalescedTask(() =>
      runLookup().then(setLookup, () => setLookup({ status: 'failed' })),
    );
  }, [contactImport, contactSource]);

  useEffect(() => {
    void refreshLookup();
    return appLifecycle.subscribe('resume', refreshLookup);
  }, [appLifecycle, refreshLookup]);

  return {
    lookup: wasRefused && lookup.status === 'requestable' ? { status: 'refused' } : lookup,
    refreshLookup,
    async requestAccess() {
      setWasRefused((await contactSource.requestPermission()) === 'requestable');
      await refreshLookup();
    },
    async extendAccess() {
      await contactSource.openAccessPicker();
      await refreshLookup();
    },
  };
}
