import type { VaultEntryInput, VaultEntryType } from '@/schemas/vault';

export const EMPTY_VAULT_ENTRIES: {
  [Type in VaultEntryType]: Extract<VaultEntryInput, { type: Type }>;
} = {
  bank: {
    type: 'bank',
    title: '',
    notes: '',
    bankName: '',
    holder: '',
    accountNumber: '',
    sortOrRouting: '',
    iban: '',
    cardNumber: '',
    expiry: '',
    pin: '',
  },
  login: {
    type: 'login',
    title: '',
    notes: '',
    website: '',
    username: '',
    password: '',
    otpSecret: '',
    passwordHistory: [],
  },
  note: { type: 'note', title: '', notes: '' },
};
