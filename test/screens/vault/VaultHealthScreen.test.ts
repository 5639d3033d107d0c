import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '@test/support/userActions';
import { createLoginInput } from '@test/support/vaultFixtures';
import { BANK_INPUT, openVault } from '@test/support/vaultScreens';

const SHORT_PASSWORD_INPUT = createLoginInput('Library', 'books');
const INPUTS = [
  createLoginInput('Mail', 'correct horse'),
  createLoginInput('Gym', 'correct horse'),
  SHORT_PASSWORD_INPUT,
  { ...BANK_INPUT, title: 'Travel card', expiry: '02/27' },
  { ...BANK_INPUT, title: 'Store card', expiry: '12/26' },
];

test.each([
  ['Mail. Same as Gym', /also used for 1 other login/],
  ['Library. Under 12 characters', /^This password is short/],
  ['Travel card. Works until Feb 28', /^This card expires soon/],
  ['Store card. Expired in December 2026', /^This card has expired/],
])('the row "%s" opens its entry', async (rowLabel, expectedWarning) => {
  await openVault(INPUTS);
  await pressButton(/^4 things to look at/);

  await pressButton(rowLabel);

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

test('a corrected entry leaves the findings', async () => {
  await openVault([SHORT_PASSWORD_INPUT]);
  await pressButton(/^1 thing to look at/);
  await pressButton(/^Library/);
  await pressButton('Edit');
  await enterText('Password', 'a much longer password');
  await pressButton('Save');

  await pressButton('Back');

  expect(screen.getByText('All clear')).toBeOnTheScreen();
});
