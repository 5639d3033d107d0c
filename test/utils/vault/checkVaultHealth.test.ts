import { EMPTY_VAULT_ENTRIES } from '@/constants/emptyVaultEntries';
import type { VaultEntryInput } from '@/schemas/vault';
import { checkVaultHealth } from '@/utils/vault/checkVaultHealth';
import { summarizeVaultHealth } from '@/utils/vault/describeVaultHealth';
import { createLoginInput } from '@test/support/vaultFixtures';

function describeHealth(inputs: VaultEntryInput[], currentDate = '2027-01-08') {
  const entries = inputs.map((input, index) => ({
    ...input,
    id: String(index),
    createdAt: '',
    updatedAt: '',
  }));
  return summarizeVaultHealth(checkVaultHealth(entries, currentDate)).phrases.join();
}

test.each([
  [
    'counts a shared password once',
    ['correct horse', 'correct horse', 'correct horse'],
    '1 reused password',
  ],
  ['compares passwords case-sensitively', ['correct horse', 'Correct horse'], ''],
  ['ignores empty passwords', ['', ''], ''],
  ['reports 11 characters as short', ['12345678901'], '1 short password'],
  ['accepts 12 characters', ['123456789012'], ''],
])('%s', (_, passwords, expectedDescription) => {
  const inputs = passwords.map((password) => createLoginInput('Mail', password));

  expect(describeHealth(inputs)).toBe(expectedDescription);
});

test.each([
  ['2027-01-29', ''],
  ['2027-01-30', '1 card expiring'],
  ['2027-03-31', '1 card expiring'],
  ['2027-04-01', '1 card expired'],
])('on %s an expiry of 03/27 gives "%s"', (currentDate, expectedDescription) => {
  const card = { ...EMPTY_VAULT_ENTRIES.bank, expiry: '03/27' };

  expect(describeHealth([card], currentDate)).toBe(expectedDescription);
});

test('ignores an expiry that is not a date', () => {
  expect(describeHealth([{ ...EMPTY_VAULT_ENTRIES.bank, expiry: 'see card' }])).toBe('');
});
