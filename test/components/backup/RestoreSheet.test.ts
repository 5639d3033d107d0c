import { screen } from '@testing-library/react-native';

import { renderRestoreSheet, restoreEverything } from '@test/support/backupActions';
import { getListTitles, PASSPHRASE } from '@test/support/backupFixtures';
import {
  enterText,
  flushEffects,
  openTab,
  pressBackdrop,
  pressButton,
  runInApp,
} from '@test/support/userActions';
import { createUnlockedVault, getEntryTitles } from '@test/support/vaultFixtures';

test('compares the counts with this phone', async () => {
  await renderRestoreSheet();

  expect(screen.getByLabelText('Lists: 0 on this phone, 1 in the backup')).toBeOnTheScreen();
});

test.each([
  ['', /^Enter the passphrase/],
  ['not the passphrase', /^That isn’t this backup’s passphrase/],
])('the passphrase "%s" shows an error beside the field', async (passphrase, expectedMessage) => {
  await renderRestoreSheet();

  await restoreEverything(passphrase);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a retry after a wrong passphrase restores', async () => {
  const { vault } = await renderRestoreSheet();
  await restoreEverything('not the passphrase');

  await restoreEverything(PASSPHRASE);

  expect(getEntryTitles(vault)).toEqual(['Mail']);
});

test('the Lists screen follows a restore without the vault', async () => {
  await renderRestoreSheet();

  await pressButton('Restore without the vault');
  await flushEffects(100);

  await pressButton('Back');
  await openTab('Lists');
  expect(screen.getByText('Weekly')).toBeOnTheScreen();
});

test('restoring the vault alone reports the entry count', async () => {
  await renderRestoreSheet();
  await enterText('Recovery passphrase', PASSPHRASE);

  await pressButton('Only add its vault entries');

  expect(screen.getByText('Restored 1 vault entry')).toBeOnTheScreen();
});

test('a phone without a screen lock is told to set one', async () => {
  const { device } = await renderRestoreSheet();
  device.fakes.keyStore.removeScreenLock();

  await restoreEverything(PASSPHRASE);

  expect(screen.getByText(/^The vault needs a screen lock/)).toBeOnTheScreen();
});

test('a vault whose keys are lost is replaced after confirmation', async () => {
  const services = await createUnlockedVault(['Local']);
  services.vault.lock();
  services.device.fakes.keyStore.store.setState({ keys: { biometric: {}, screenLock: {} } });
  await renderRestoreSheet(services);
  await restoreEverything(PASSPHRASE);
  await pressButton('Start a new vault');

  await pressButton('Replace vault and restore');

  expect(getEntryTitles(services.vault)).toEqual(['Mail']);
});

test('closing the sheet during the unlock prompt restores nothing', async () => {
  const services = await createUnlockedVault();
  const { store, promptStore } = services.device.fakes.keyStore;
  services.vault.lock();
  store.setState({ promptResponse: 'ask' });
  await renderRestoreSheet(services);
  await restoreEverything(PASSPHRASE);

  await pressBackdrop();
  await runInApp(() => promptStore.getState().openPrompt.respond(true));

  expect(getListTitles(services)).toEqual([]);
});

test('a full disk shows an error and keeps the passphrase', async () => {
  const { device } = await renderRestoreSheet(await createUnlockedVault());
  device.sqlite.store.setState({ isDiskFull: true });

  await restoreEverything(PASSPHRASE);

  expect(screen.getByText(/^Couldn’t restore/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Recovery passphrase')).toHaveDisplayValue(PASSPHRASE);
});

test('a full disk keeps the sheet open for a restore without the vault', async () => {
  const { device } = await renderRestoreSheet();
  device.sqlite.store.setState({ isDiskFull: true });

  await pressButton('Restore without the vault');
  await flushEffects(100);

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('Restore today’s backup?')).toBeOnTheScreen();
});
