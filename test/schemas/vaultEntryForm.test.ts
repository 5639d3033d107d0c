import { EMPTY_VAULT_ENTRIES } from '@/constants/emptyVaultEntries';
import { createVaultEntryFormSchema } from '@/schemas/vaultEntryForm';

const LOGIN = { ...EMPTY_VAULT_ENTRIES.login, title: 'Mail' };
const BANK = { ...EMPTY_VAULT_ENTRIES.bank, title: 'Savings' };

test('trims the space that a keyboard adds after a username', () => {
  const values = createVaultEntryFormSchema(LOGIN).parse({ ...LOGIN, username: 'sam ' });

  expect(values).toMatchObject({ username: 'sam' });
});

test('keeps the leading zeros of an account number', () => {
  const values = createVaultEntryFormSchema(BANK).parse({ ...BANK, accountNumber: '0012' });

  expect(values).toMatchObject({ accountNumber: '0012' });
});

test('stores an expiry as MM/YY', () => {
  const values = createVaultEntryFormSchema(BANK).parse({ ...BANK, expiry: '8/2029' });

  expect(values).toMatchObject({ expiry: '08/29' });
});

test.each([
  { ...BANK, expiry: 'see card' },
  { ...LOGIN, otpSecret: 'by text' },
])('accepts the unchanged malformed field of an imported $type entry', (savedValues) => {
  const result = createVaultEntryFormSchema(savedValues).safeParse({
    ...savedValues,
    title: 'New',
  });

  expect(result.success).toBe(true);
});

test('reports a missing title and a malformed expiry together', () => {
  const result = createVaultEntryFormSchema(BANK).safeParse({
    ...BANK,
    title: ' ',
    expiry: '13/29',
  });

  expect(result.error?.issues.map(({ path }) => path)).toEqual([['title'], ['expiry']]);
});
