import type { VaultEntryType } from '@/schemas/vault';

export const VAULT_ENTRY_TYPES: VaultEntryType[] = ['bank', 'login', 'note'];

export const VAULT_ENTRY_TYPE_DETAILS = {
  bank: {
    label: 'Bank account',
    pluralLabel: 'Bank accounts',
    noun: 'bank account',
    description: 'Card, account number, IBAN and PIN',
    icon: 'card',
  },
  login: {
    label: 'Login',
    pluralLabel: 'Logins',
    noun: 'login',
    description: 'Username, password and one-time code',
    icon: 'key',
  },
  note: {
    label: 'Secure note',
    pluralLabel: 'Secure notes',
    noun: 'secure note',
    description: 'Recovery codes and other private text',
    icon: 'document-lock',
  },
} as const satisfies Record<VaultEntryType, Record<string, string>>;
