import { DriveError } from '@/interfaces/DriveError';
import {
  advanceClock,
  createBackedUpServices,
  createConnectedServices,
  createReplacementServices,
  DAY_MS,
  getDriveBackups,
} from '@test/support/backupFixtures';
import { createTestServices } from '@test/support/createTestDevice';

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

test.each([
  [7 * DAY_MS - 1, 1],
  [7 * DAY_MS, 2],
  [-DAY_MS, 2],
])('%i ms after a backup the drive has %i files', async (elapsedMs, expectedCount) => {
  const services = await createBackedUpServices();
  advanceClock(elapsedMs);

  await services.backup.runDueBackup();

  expect(getDriveBackups(services)).toHaveLength(expectedCount);
});

test('no backup is due while weekly backups are off', async () => {
  const services = await createBackedUpServices();
  services.preferences.updatePreferences({ backupEnabled: false });
  advanceClock(30 * DAY_MS);

  await services.backup.runDueBackup();

  expect(getDriveBackups(services)).toHaveLength(1);
});

test('a start without a screen, as for a widget, writes no backup', async () => {
  const { device } = await createBackedUpServices();
  advanceClock(7 * DAY_MS);

  const services = await createTestServices(device);
  await flushPromises();

  expect(getDriveBackups(services)).toHaveLength(1);
});

test('a due backup runs on resume', async () => {
  const services = await createBackedUpServices();
  advanceClock(7 * DAY_MS);

  services.device.fakes.appLifecycle.emitEvent('resume');
  await flushPromises();

  expect(getDriveBackups(services)).toHaveLength(2);
});

test('simultaneous triggers write one backup', async () => {
  const services = await createConnectedServices();
  const { runBackup, runDueBackup } = services.backup;

  await Promise.all([runBackup(), runDueBackup(), runDueBackup()]);

  expect(getDriveBackups(services)).toHaveLength(1);
});

test('a database error is recorded and does not reject', async () => {
  const { backup, device } = await createBackedUpServices();
  jest.spyOn(device.database, 'select').mockImplementation(() => {
    throw new Error('disk I/O error');
  });

  await backup.runDueBackup();

  expect(backup.store.getState().failure).toBe('local');
});

test('a passphrase change writes a backup that the new passphrase opens', async () => {
  const services = await createBackedUpServices();
  const passphrase = 'a different passphrase';

  await services.vault.setPassphrase(passphrase);
  await flushPromises();

  const newestFile = getDriveBackups(services).at(-1);
  const result = await services.backup.restoreWithVault(newestFile, {
    scope: 'vaultOnly',
    passphrase,
  });
  expect(result.status).toBe('success');
});

describe('a new installation that finds backups', () => {
  async function createServicesWithOneList() {
    const services = await createReplacementServices(await createBackedUpServices());
    services.lists.createList({ title: 'New' });
    return services;
  }

  test('writes no automatic backup before the user decides', async () => {
    const services = await createServicesWithOneList();
    await services.backup.connectDrive();

    await services.backup.runDueBackup();

    expect(getDriveBackups(services)).toHaveLength(1);
  });

  test('writes no automatic backup while it cannot download them', async () => {
    const services = await createServicesWithOneList();
    const { driveStore } = services.device.fakes;
    jest.spyOn(driveStore, 'get').mockRejectedValue(new DriveError('unreachable'));
    jest.spyOn(driveStore, 'put');
    await services.backup.connectDrive();

    await services.backup.runDueBackup();

    expect(driveStore.put).not.toHaveBeenCalled();
  });

  test('backs up later data after the offer was declined on an empty phone', async () => {
    const services = await createReplacementServices(await createBackedUpServices());
    await services.backup.connectDrive();
    await services.backup.runBackup();
    services.lists.createList({ title: 'New' });

    await services.backup.runDueBackup();

    expect(getDriveBackups(services)).toHaveLength(2);
  });

  test('backs up under its own installationId after a restore', async () => {
    const services = await createServicesWithOneList();
    await services.backup.connectDrive();
    services.backup.restoreWithoutVault(getDriveBackups(services)[0]);

    await services.backup.runDueBackup();

    const installationIds = getDriveBackups(services).map(({ installationId }) => installationId);
    expect(new Set(installationIds).size).toBe(2);
  });
});
