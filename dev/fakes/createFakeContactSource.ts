import type { Contact, ContactPermission, ContactSource } from '@/interfaces/ContactSource';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { SAMPLE_CONTACTS } from '@dev/sampleData/sampleContacts';

const CONTACTS_PER_SELECTION = 2;

interface FakeContactState {
  permission: ContactPermission;
  /** What a request changes `requestable` to. */
  promptResponse: ContactPermission;
  /** A `pending` read ends when this changes. */
  readOutcome: 'success' | 'failure' | 'pending';
  contacts: Contact[];
  /** How many of `contacts` are readable under `limited` access. */
  sharedContactCount: number;
}

export interface FakeContactSource extends ContactSource {
  store: StoreApi<FakeContactState>;
}

export function createFakeContactSource(): FakeContactSource {
  const store = createStore<FakeContactState>(() => ({
    permission: 'requestable',
    promptResponse: 'granted',
    readOutcome: 'success',
    contacts: SAMPLE_CONTACTS,
    sharedContactCount: CONTACTS_PER_SELECTION,
  }));

  function waitForStateChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    store,
    getPermission: async () => store.getState().permission,
    async requestPermission() {
      const { permission, promptResponse } = store.getState();
      if (permission === 'requestable') store.setState({ permission: promptResponse });
      return store.getState().permission;
    },
    async readContacts() {
      while (store.getState().readOutcome === 'pending') await waitForStateChange();
      const { permission, readOutcome, contacts, sharedContactCount } = store.getState();
      if (readOutcome === 'failure') throw new Error('readContacts failed: readOutcome is failure');
      if (permission === 'granted') return contacts;
      if (permission === 'limited') return contacts.slice(0, sharedContactCount);
      throw new Error(`permission must be granted or limited, received ${permission}`);
    },
    async openAccessPicker() {
      const { permission, sharedContactCount } = store.getState();
      if (permission !== 'limited') {
        throw new Error(`permission must be limited, received ${permission}`);
      }
      store.setState({ sharedContactCount: sharedContactCount + CONTACTS_PER_SELECTION });
    },
  };
}
