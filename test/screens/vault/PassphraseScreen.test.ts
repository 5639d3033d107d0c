import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';
import { enterText, openTab, pressButton } from '@test/support/userActions';

async function saveFirstEntry() {
  const services = await renderApp();
  await openTab('Vault');
  await pressButton('New entry');
  await pressButton('Login');
  await enterText('Title', 'Mail');
  await pressButton('Save');
  return services;
}

async function submitPassphrase(passphrase, confirmation = passphrase) {
  await pressButton('Set a passphrase');
  await enterText('New passphrase', passphrase);
  await enterText('Repeat passphrase', confirmation);
  await pressButton('Save');
}

test('declining the offer after the first entry leaves a card in the vault', async () => {
  await saveFirstEntry();

  await pressButton('Not now');

  expect(screen.getByText('Set a recovery passphrase')).toBeOnTheScreen();
});

test('setting the passphrase removes the card', async () => {
  await saveFirstEntry();

  await submitPassphrase('copper kettle meadow');

  expect(screen.getByText('Mail')).toBeOnTheScreen();
  expect(screen.queryByText('Set a recovery passphrase')).toBeNull();
});

test.each([
  ['short', 'short', 'Use at least 12 characters'],
  ['copper kettle meadow', 'copper kettle', 'The two passphrases don’t match'],
])('"%s" and "%s" show "%s"', async (passphrase, confirmation, expectedError) => {
  await saveFirstEntry();

  await submitPassphrase(passphrase, confirmation);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test.each([
  ['passwordpassword', 'Very weak'],
  ['copper kettle meadow lantern', 'Strong'],
])('the meter rates "%s" as %s', async (passphrase, expectedLabel) => {
  await saveFirstEntry();
  await pressButton('Set a passphrase');

  await enterText('New passphrase', passphrase);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test('a full disk shows an error and keeps the input', async () => {
  const { device } = await saveFirstEntry();
  device.sqlite.store.setState({ isDiskFull: true });

  await submitPassphrase('copper kettle meadow');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New passphrase')).toHaveDisplayValue('copper kettle meadow');
});

test('the screen is protected from capture', async () => {
  const { device } = await saveFirstEntry();

  await pressButton('Set a passphrase');

  expect(device.fakes.latestCalls.getState().isScreenProtected).toBe(true);
});
