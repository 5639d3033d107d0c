import { formatCount } from '@/utils/formatCount';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Section, SelectControl } from '@dev/panel/controls';
import type { PanelProps } from '@dev/panel/PanelProps';
import { generateContacts, SAMPLE_CONTACTS } from '@dev/sampleData/sampleContacts';

export function ContactSection({ fakes }: PanelProps): ReactNode {
  const { store } = fakes.contactSource;
  const state = useStore(store);
  return (
    <Section title="Contacts" statusText={formatCount(state.contacts.length, 'contact')}>
      <SelectControl
        label="Contacts permission"
        options={['requestable', 'granted', 'limited', 'blocked']}
        value={state.permission}
        onChange={(permission) => store.setState({ permission })}
      />
      <SelectControl
        label="Contacts prompt result"
        options={['granted', 'limited', 'requestable', 'blocked']}
        value={state.promptResponse}
        onChange={(promptResponse) => store.setState({ promptResponse })}
      />
      <SelectControl
        label="Reading contacts"
        options={['success', 'failure', 'pending']}
        value={state.readOutcome}
        onChange={(readOutcome) => store.setState({ readOutcome })}
      />
      <button onClick={() => store.setState({ contacts: SAMPLE_CONTACTS })}>Sample contacts</button>
      <button onClick={() => store.setState({ contacts: generateContacts(5000) })}>
        5,000 contacts
      </button>
      <button onClick={() => store.setState({ contacts: [] })}>No contacts</button>
    </Section>
  );
}
