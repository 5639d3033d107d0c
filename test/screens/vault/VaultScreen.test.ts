import { screen } from '@testing-library/react-native';

import { EMPTY_VAULT_ENTRIES } from '@/constants/emptyVaultEntries';
import { enterText, pressButton, pressControl } from '@test/support/userActions';
import { createLoginInput } from '@test/support/vaultFixtures';
import { BANK_INPUT, openVault } from '@test/support/vaultScreens';

const MAIL_INPUT = {
  ...createLoginInput('Mail', 'v8#Lq2!xTm4zR'),
  username: 'sam',
  website: 'post.example.com',
};
const NOTE_INPUT = { ...EMPTY_VAULT_ENTRIES.note, title: 'Recovery codes', notes: '4821-9930' };
const INPUTS = [NOTE_INPUT, MAIL_INPUT, BANK_INPUT];

function createShopLogins(loginCount: number) {
  return Array.from({ length: loginCount }, (_, index) => createLoginInput(`Shop ${index}`));
}

function getListedTitles() {
  return screen
    .queryAllByText(/^(Everyday account|Mail|Recovery codes)$/)
    .map((element) => element.props.children);
}

test('lists bank accounts, then logins, then secure notes', async () => {
  await openVault(INPUTS);

  expect(getListedTitles()).toEqual(['Everyday account', 'Mail', 'Recovery codes']);
});

test('a bank row shows only the last four digits', async () => {
  await openVault(INPUTS);

  expect(screen.getByText('Harbour Bank · •••• 4242')).toBeOnTheScreen();
});

test('a note row does not show the note', async () => {
  await openVault(INPUTS);

  expect(screen.queryByText(/4821/)).toBeNull();
});

test.each([
  ['harbour', ['Everyday account']],
  ['SAM', ['Mail']],
  ['post.example', ['Mail']],
  ['4821', ['Recovery codes']],
  ['v8#Lq2', []],
])('a search for "%s" lists %j', async (query, expectedTitles) => {
  await openVault(INPUTS);

  await enterText('Search the vault', query);

  expect(getListedTitles()).toEqual(expectedTitles);
});

test('a row copies its password', async () => {
  const { device } = await openVault(INPUTS);

  await pressButton('Copy Password for Mail');

  expect(device.fakes.latestCalls.getState().copiedSecret?.text).toBe('v8#Lq2!xTm4zR');
});

test('the copy toast names the field and not the entry', async () => {
  await openVault(INPUTS);

  await pressButton('Copy Password for Mail');

  expect(screen.getByText('Password copied. Clears in 30 seconds.')).toBeOnTheScreen();
});

test('the empty state opens the import', async () => {
  await openVault();

  await pressButton('Import passwords');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('a long list can be filtered by type', async () => {
  await openVault([...INPUTS, ...createShopLogins(20)]);

  await pressControl('radio', 'Secure notes');

  expect(getListedTitles()).toEqual(['Recovery codes']);
});

test('a search ignores the type filter', async () => {
  await openVault([...INPUTS, ...createShopLogins(20)]);
  await pressControl('radio', 'Secure notes');

  await enterText('Search the vault', 'mail');

  expect(getListedTitles()).toEqual(['Mail']);
});

test('a large vault mounts only its first rows', async () => {
  await openVault(createShopLogins(1000));

  expect(screen.getAllByText(/^Shop \d+$/).length).toBeLessThan(50);
});
