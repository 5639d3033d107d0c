import { EMPTY_VAULT_ENTRIES } from '@/constants/emptyVaultEntries';
import type { VaultEntryInput } from '@/schemas/vault';

import type { SampleDataSet } from './SampleDataSet';

const { bank, login } = EMPTY_VAULT_ENTRIES;

export const SAMPLE_VAULT_ENTRIES: Record<SampleDataSet, VaultEntryInput[]> = {
  typical: [
    {
      ...bank,
      title: 'Everyday account',
      bankName: 'Harbour Bank',
      holder: 'Sam Rivera',
      cardNumber: '4242424242424242',
      expiry: '08/29',
    },
    { ...login, title: 'Mail', username: 'sam@example.com', password: 'v8#Lq2!xTm4zR' },
  ],
  extreme: [
    {
      ...login,
      title: 'Metropolitan water, sewerage and drainage authority customer portal',
      username: 'samantha.alexandra.rivera@mail.example.com',
      password: 'aB3$'.repeat(24),
    },
  ],
};
