import { screen } from '@testing-library/react-native';

import {
  renderBackupScreen,
  restoreEverything,
  submitNewPassphrase,
} from '@test/support/backupActions';
import {
  createBackedUpServices,
  createReplacementServices,
  getDriveBackups,
  PASSPHRASE,
} from '@test/support/backupFixtures';
import { openTab, pressButton } from '@test/support/userActions';
import { createUnlockedVault } from '@test/support/vaultFixtures';

async function startFirstBackup() {
  const services = await renderBackupScreen(await createUnlockedVault(['Harbour Bank']));
  await pressButton('Connect your drive');
  return services;
}

async function backUpWithNewPassphrase() {
  const services = await startFirstBackup();
  await pressButton('Set a passphrase');
  await submitNewPassphrase(PASSPHRASE);
  return getDriveBackups(services);
}

test('check 11: backing up a vault without a passphrase asks for one', async () => {
  const services = await startFirstBackup();

  expect(screen.getByRole('button', { name: 'Set a passphrase' })).toBeOnTheScreen();
  expect(getDriveBackups(services)).toEqual([]);
});

test('check 11: setting the passphrase writes one file with an encrypted vault block', async () => {
  const backups = await backUpWithNewPassphrase();

  expect(backups.map(({ vault }) => vault)).toEqual([
    {
      salt: expect.any(String),
      iv: expect.any(String),
      cipher: expect.any(String),
      iterationCount: 310_000,
    },
  ]);
});

test('check 11: the file holds no vault value, titles included', async () => {
  const [file] = await backUpWithNewPassphrase();

  const content = JSON.stringify(file) + Buffer.from(file.vault.cipher, 'base64').toString();
  expect(content).not.toMatch(/Harbour|password|copper kettle/);
});

test('a new phone gets the vault back from the drive', async () => {
  await renderBackupScreen(await createReplacementServices(await createBackedUpServices()));
  await pressButton('Connect your drive');
  await pressButton('Restore this backup');

  await restoreEverything(PASSPHRASE);

  await pressButton('Back');
  await openTab('Vault');
  expect(screen.getByText('Mail')).toBeOnTheScreen();
});
