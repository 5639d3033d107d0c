export const VAULT_FIELD_LABELS = {
  title: 'Title',
  notes: 'Notes',
  bankName: 'Bank name',
  holder: 'Holder',
  cardNumber: 'Card number',
  expiry: 'Expiry',
  pin: 'PIN',
  accountNumber: 'Account number',
  sortOrRouting: 'Sort code or routing number',
  iban: 'IBAN',
  website: 'Website',
  username: 'Username',
  password: 'Password',
  otpSecret: 'One-time code key',
} as const;

export type VaultFieldName = keyof typeof VAULT_FIELD_LABELS;
