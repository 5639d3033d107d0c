import { sortVaultEntries } from '@/utils/vault/sortVaultEntries';
import { createLoginInput, createUnlockedVault } from '@test/support/vaultFixtures';

test.each([
  ['ignores case', ['bank', 'Cinema', 'Airline'], ['Airline', 'bank', 'Cinema']],
  ['ignores accents', ['Zoo', 'École', 'Fax'], ['École', 'Fax', 'Zoo']],
  ['compares numbers by value', ['Shop 10', 'Shop 2', 'Shop'], ['Shop', 'Shop 2', 'Shop 10']],
])('%s', async (_, titles, expectedTitles) => {
  const { vault } = await createUnlockedVault(titles);

  const entries = sortVaultEntries(vault.store.getState().entries);

  expect(entries.map(({ title }) => title)).toEqual(expectedTitles);
});

test('orders equal titles by username', async () => {
  const { vault } = await createUnlockedVault();
  const entries = vault.addEntries(
    ['sam', 'alex', 'kim'].map((username) => ({ ...createLoginInput('Mail'), username })),
  );

  expect(sortVaultEntries(entries)).toMatchObject([
    { username: 'alex' },
    { username: 'kim' },
    { username: 'sam' },
  ]);
});
