import { EMPTY_VAULT_ENTRIES } from '@/constants/emptyVaultEntries';
import type { VaultEntryInput } from '@/schemas/vault';
import { getCalendarDate } from '@/utils/calendarDate';
import { normalizeCardExpiry } from '@/utils/vault/cardExpiry';

import type { SampleDataSet } from './SampleDataSet';

const { bank, login, note } = EMPTY_VAULT_ENTRIES;
const REUSED_PASSWORD = 'harbour-lights-2019';
const CURRENT_MONTH_EXPIRY = normalizeCardExpiry(getCalendarDate(new Date()));

const TYPICAL_ENTRIES: VaultEntryInput[] = [
  {
    ...bank,
    title: 'Everyday account',
    bankName: 'Harbour Bank',
    holder: 'Sam Rivera',
    cardNumber: '4242424242424242',
    expiry: '08/29',
    pin: '0451',
    accountNumber: '98765432',
    sortOrRouting: '12-34-56',
    iban: 'GB82WEST12345698765432',
    notes: 'Joint account for bills.',
  },
  {
    ...bank,
    title: 'Savings',
    bankName: 'Northside Credit',
    holder: 'Sam Rivera',
    accountNumber: '31926819',
    sortOrRouting: '60-16-13',
  },
  {
    ...bank,
    title: 'Travel card',
    bankName: 'Meridian',
    holder: 'Sam Rivera',
    cardNumber: '5555555555554444',
    expiry: CURRENT_MONTH_EXPIRY,
  },
  { ...login, title: 'Electricity', username: 'sam.rivera', password: REUSED_PASSWORD },
  { ...login, title: 'Library', username: '20417733', password: 'bookworm7' },
  {
    ...login,
    title: 'Mail',
    website: 'mail.example.com',
    username: 'sam@example.com',
    password: 'v8#Lq2!xTm4zR',
    otpSecret: 'otpauth://totp/Mail:sam@example.com?secret=JBSWY3DPEHPK3PXP&issuer=Mail',
    passwordHistory: [
      { password: 'Qm7$wheel-Otter', replacedAt: '2026-09-14T15:20:00.000Z' },
      { password: 'sunflower88', replacedAt: '2025-03-02T18:05:00.000Z' },
    ],
  },
  { ...login, title: 'Train tickets', username: 'sam@example.com', password: REUSED_PASSWORD },
  {
    ...note,
    title: 'Recovery codes',
    notes: '4821-9930  7710-2648\n3057-1184  9462-0573\n6298-4401  1835-7726',
  },
];

const EXTREME_ENTRIES: VaultEntryInput[] = [
  {
    ...bank,
    title: 'Joint offset mortgage and household expenses account',
    bankName: 'First Metropolitan and Provincial Mutual Building Society',
    holder: 'Samantha Alexandra Rivera-Featherstonehaugh',
    cardNumber: '378282246310006',
    expiry: 'printed on the back of the card',
    pin: '004512789012',
    accountNumber: '00012345678901234567890',
    sortOrRouting: '021000021',
    iban: 'MT84MALT011000012345MTLCAST001S',
    notes: 'Call the branch before any transfer abroad. '.repeat(8),
  },
  { ...bank, title: 'Old store card', cardNumber: '6011111111111117', expiry: '03/21' },
  {
    ...login,
    title: 'Metropolitan water, sewerage and drainage authority customer portal',
    website: 'android://Zm9yLWxheW91dC1jaGVja3Mtb25seQ==@com.example.metropolitan.water/',
    username: 'samantha.alexandra.rivera@mail.example.com',
    password: 'aB3$'.repeat(24),
    otpSecret: 'sent by text to 555 0100',
  },
  ...Array.from({ length: 20 }, (_, index) => ({
    ...login,
    title: `Shop ${index + 1}`,
    username: 'sam@example.com',
    password: 'shopping',
  })),
  { ...note, title: 'Spare key' },
];

export const SAMPLE_VAULT_ENTRIES: Record<SampleDataSet, VaultEntryInput[]> = {
  typical: TYPICAL_ENTRIES,
  extreme: EXTREME_ENTRIES,
};
