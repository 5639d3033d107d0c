import { screen } from '@testing-library/react-native';

import {
  renderBackupScreen,
  renderRestoreSheet,
  renderSettings,
  restoreEverything,
  submitNewPassphrase,
} from '@test/support/backupActions';
import {
  createBackedUpServices,
  createConnectedServices,
  getDriveBackups,
  getListTitles,
  PASSPHRASE,
  readBackupV1,
  setDriveCondition,
  setDriveFile,
  setPickedFile,
} from '@test/support/backupFixtures';
import { flushEffects, pressButton, pressControl, runInApp } from '@test/support/userActions';
import { createUnlockedVault } from '@test/support/vaultFixtures';

test('says that lists, birthdays and notes are not encrypted', async () => {
  await renderBackupScreen();

  expect(screen.getByText(/^Lists, birthdays and notes are not encrypted/)).toBeOnTheScreen();
});

describe('the drive', () => {
  test('connecting makes the first backup', async () => {
    await renderBackupScreen(await createUnlockedVault(['Mail'], PASSPHRASE));

    await pressButton('Connect your drive');

    expect(screen.getByText('1 KB · vault included')).toBeOnTheScreen();
  });

  test('connecting with a full disk stays disconnected', async () => {
    const { device } = await renderBackupScreen();
    device.sqlite.store.setState({ isDiskFull: true });

    await pressButton('Connect your drive');

    expect(screen.getByText(/free storage/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Connect your drive' })).toBeOnTheScreen();
  });

  test('the weekly switch connects a drive first', async () => {
    await renderSettings();
    await pressControl('switch', 'Back up every week');

    await pressButton('Choose a folder');

    expect(screen.getByRole('switch', { name: 'Back up every week' })).toBeChecked();
  });

  test('disconnecting keeps the files', async () => {
    const services = await renderBackupScreen(await createBackedUpServices());
    await pressButton('Disconnect drive');

    await pressButton('Disconnect');

    expect(screen.getByRole('button', { name: 'Connect your drive' })).toBeOnTheScreen();
    expect(getDriveBackups(services)).toHaveLength(1);
  });

  test('reconnecting to see the list writes no backup', async () => {
    const services = await createBackedUpServices();
    setDriveCondition(services, 'accessLost');
    await renderBackupScreen(services);

    await pressButton('Reconnect');

    expect(screen.queryByRole('button', { name: 'Reconnect' })).toBeNull();
    expect(getDriveBackups(services)).toHaveLength(1);
  });

  test('another directory is shown as loading until it has been listed', async () => {
    const { device } = await renderBackupScreen(await createBackedUpServices());
    device.fakes.driveStore.store.setState({ pickerResponse: 'phoneStorage' });
    jest.spyOn(device.fakes.driveStore, 'list').mockReturnValue(new Promise(() => undefined));

    await pressButton('Choose another folder');

    expect(screen.getByText('Looking for backups…')).toBeOnTheScreen();
  });

  test('a backup that cannot be downloaded shows the cause', async () => {
    const services = await renderBackupScreen(await createBackedUpServices());
    setDriveCondition(services, 'offline');

    await pressButton(/^Today/);

    expect(screen.getByText(/^Backup needs a connection/)).toBeOnTheScreen();
  });

  test('a backup of a newer version is reported', async () => {
    const services = await createConnectedServices();
    const text = '{"version":2,"createdAt":"","installationId":"a"}';
    setDriveFile(services, 'fake://drive/Tuckbox/newer.json', text);

    await renderBackupScreen(services);

    expect(screen.getByText(/newer version of Tuckbox/)).toBeOnTheScreen();
  });

  test('only the backup from before a passphrase change is marked', async () => {
    const services = await createBackedUpServices();
    await services.vault.setPassphrase('a different passphrase');

    await renderBackupScreen(services);

    expect(screen.getAllByRole('button', { name: /^Today/ })).toHaveLength(2);
    expect(screen.getAllByText('Old passphrase')).toHaveLength(1);
  });
});

describe('files', () => {
  test('saving one needs no drive, and continues after the passphrase is set', async () => {
    const { device } = await renderBackupScreen(await createUnlockedVault(['Mail']));
    await pressButton('Save a backup file');
    await pressButton('Set a passphrase');

    await submitNewPassphrase(PASSPHRASE);
    await flushEffects(100);

    const { bytes } = device.fakes.fileSharing.store.getState().sharedFile;
    expect(JSON.parse(Buffer.from(bytes).toString())).toHaveProperty('vault');
  });

  test('picking another app’s JSON names the cause', async () => {
    setPickedFile(await renderBackupScreen(), '{"items":[]}');

    await pressButton('Restore from a file');

    expect(screen.getByText(/isn’t a Tuckbox backup/)).toBeOnTheScreen();
  });

  test('picking a backup with an invalid value names its field', async () => {
    const file = readBackupV1();
    file.data.persons[2].month = 13;
    setPickedFile(await renderBackupScreen(), JSON.stringify(file));

    await pressButton('Restore from a file');

    expect(screen.getByText(/data\.persons\[2\]\.month/)).toBeOnTheScreen();
  });
});

describe('undo', () => {
  test('says what it discards before it changes anything', async () => {
    const services = await renderRestoreSheet();
    await restoreEverything(PASSPHRASE);

    await pressButton('Undo');

    expect(screen.getByText(/since is discarded/)).toBeOnTheScreen();
    expect(getListTitles(services)).toEqual(['Weekly']);
  });

  test('returns the earlier data after confirmation', async () => {
    const services = await renderRestoreSheet();
    await restoreEverything(PASSPHRASE);
    await pressButton('Undo');

    await pressButton('Undo restore');

    expect(getListTitles(services)).toEqual([]);
  });

  test('says that the vault stays once its key has changed', async () => {
    const { vault } = await renderRestoreSheet();
    await restoreEverything(PASSPHRASE);
    await runInApp(() => vault.lock());
    await runInApp(() => vault.recoverWithPassphrase(PASSPHRASE));

    await pressButton('Undo');

    expect(screen.getByText(/Your vault can’t go back/)).toBeOnTheScreen();
  });
});
