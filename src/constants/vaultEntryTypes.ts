import type { VaultEntryType } from '@/schemas/vault';

export const VAULT_ENTRY_TYPES: VaultEntryType[] = ['bank', 'login', 'note'];

export const VAULT_ENTRY_TYPE_DETAILS = {
  bank: {
    label: 'Bank account',
    pluralLabel: 'Bank accounts',
    noun: 'bank account',
    description: 'Card, account number, IBAN',
    icon: 'card',
  },
  login: {
    label: 'Login',
    pluralLabel: 'Logins',
    noun: 'login',
    description: 'Username and password',
    icon: 'key',
  },
  note: {
    label: 'Secure note',
    pluralLabel: 'Secure notes',
    noun: 'secure note',
    description: 'Recovery codes, private text',
    icon: 'document-lock',
  },
} as const satisfies Record<VaultEntryType, Record<string, string>>;
