import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '@test/support/renderApp';
import { enterText, openTab, pressButton } from '@test/support/userActions';
import { createUnlockedVault } from '@test/support/vaultFixtures';

test('check 7: opening the vault shows one authentication prompt', async () => {
  const services = await createUnlockedVault(['Mail']);
  services.vault.lock('navigation');
  const { promptStore } = services.device.fakes.keyStore;
  await renderApp(services);

  await openTab('Vault');

  expect(promptStore.getState().promptHistory).toEqual(['biometric']);
});

test('check 7: a cancelled prompt shows no entries', async () => {
  const { device } = await renderApp(await createUnlockedVault(['Mail']));
  device.fakes.keyStore.store.setState({ promptResponse: 'cancel' });
  await restartApp(device);

  await openTab('Vault');

  expect(screen.getByText('Your vault is locked')).toBeOnTheScreen();
  expect(screen.queryByText('Mail')).toBeNull();
});

test('check 8: a search for "mail" shows only the login "Mail"', async () => {
  await renderApp(await createUnlockedVault(['Library']));
  await openTab('Vault');
  await pressButton('New entry');
  await pressButton('Login');
  await enterText('Title', 'Mail');
  await pressButton('Save');

  await enterText('Search the vault', 'mail');

  expect(screen.getByText('Mail')).toBeOnTheScreen();
  expect(screen.queryByText('Library')).toBeNull();
});
