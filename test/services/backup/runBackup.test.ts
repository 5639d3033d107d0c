import { DriveError } from '@/interfaces/DriveError';
import {
  advanceClock,
  createBackedUpServices,
  createConnectedServices,
  createReplacementServices,
  DAY_MS,
  getDriveBackups,
  getDriveFiles,
  PASSPHRASE,
  runDailyBackups,
  setDriveCondition,
  setDriveFile,
} from '@test/support/backupFixtures';
import { createTestServices } from '@test/support/createTestDevice';

function getBackupDays(services) {
  return getDriveBackups(services).map(({ createdAt }) => new Date(createdAt).getDate());
}

describe('the file', () => {
  test('has only the documented fields', async () => {
    const [file] = getDriveBackups(await createBackedUpServices());

    expect(Object.keys(file).join()).toBe('version,createdAt,installationId,data,vaultId,vault');
  });

  test('omits the plan, the directory and the last backup time', async () => {
    const services = await createConnectedServices();

    await runDailyBackups(services, 2);

    expect(JSON.stringify(getDriveBackups(services))).not.toMatch(/adFree|plan|fake:|lastBackup/);
  });

  test('includes a locked vault without a prompt', async () => {
    const services = await createConnectedServices(['Mail'], PASSPHRASE);
    services.vault.lock();

    await services.backup.runBackup();

    expect(getDriveBackups(services)[0]).toHaveProperty('vault');
    expect(services.device.fakes.keyStore.promptStore.getState().promptHistory).toEqual([]);
  });

  test('omits a vault that has no passphrase', async () => {
    const services = await createConnectedServices(['Mail']);

    await services.backup.runBackup();

    expect(getDriveBackups(services)[0]).not.toHaveProperty('vault');
  });

  test('is not written for a phone without data', async () => {
    const services = await createTestServices();
    await services.backup.connectDrive();

    await services.backup.runBackup();

    expect(getDriveFiles(services)).toEqual({});
  });

  test('is not written when a restore would refuse it', async () => {
    const services = await createConnectedServices();
    services.device.database.run("update lists set title = ''");

    const result = await services.backup.runBackup();

    expect(result).toEqual({ status: 'failed', failure: 'invalidData' });
    expect(getDriveFiles(services)).toEqual({});
  });
});

describe('pruning', () => {
  test('keeps the 5 newest backups', async () => {
    const services = await createConnectedServices();

    await runDailyBackups(services, 7);

    expect(getBackupDays(services)).toEqual([11, 12, 13, 14, 15]);
  });

  test('keeps the new backup after the clock moved back', async () => {
    const services = await createConnectedServices();
    await runDailyBackups(services, 5);
    advanceClock(-10 * DAY_MS);

    await services.backup.runBackup();

    expect(getBackupDays(services)).toEqual([10, 11, 12, 13, 3]);
  });

  test('keeps the newest backup of an erased vault', async () => {
    const services = await createBackedUpServices();
    await runDailyBackups(services, 1);
    services.vault.lock();
    await services.vault.createNewVault();

    await runDailyBackups(services, 6);

    expect(getBackupDays(services)).toEqual([9, 11, 12, 13, 14, 15]);
  });

  test('keeps a file that is not a backup', async () => {
    const services = await createConnectedServices();
    setDriveFile(services, 'fake://drive/Tuckbox/recipes.json', '{"version":1}');

    await runDailyBackups(services, 7);

    expect(Object.keys(getDriveFiles(services))).toContain('fake://drive/Tuckbox/recipes.json');
  });

  test('does not count a truncated backup among the 5', async () => {
    const services = await createConnectedServices();
    await runDailyBackups(services, 5);
    const { backups, lastBackup } = services.backup.store.getState();
    setDriveFile(services, lastBackup.fileId, '{"version":1,');

    await runDailyBackups(services, 1);

    expect(Object.keys(getDriveFiles(services))).toContain(backups.at(-1).fileId);
  });

  test('downloads only the new file', async () => {
    const services = await createConnectedServices();
    await runDailyBackups(services, 5);
    const getFile = jest.spyOn(services.device.fakes.driveStore, 'get');

    await runDailyBackups(services, 1);

    expect(getFile).toHaveBeenCalledTimes(1);
  });

  test('keeps every backup of another installation', async () => {
    const previous = await createConnectedServices();
    await runDailyBackups(previous, 2);
    const services = await createReplacementServices(previous);
    services.lists.createList({ title: 'New' });
    await services.backup.connectDrive();

    await runDailyBackups(services, 6);

    expect(getBackupDays(services)).toEqual([9, 10, 12, 13, 14, 15, 16]);
  });
});

describe('failures', () => {
  function failDriveCall({ device }, failingCallIndex: number) {
    const { driveStore } = device.fakes;
    const calledMethods = [];
    for (const method of ['list', 'put', 'get', 'delete']) {
      const callMethod = driveStore[method];
      driveStore[method] = (...parameters) =>
        calledMethods.push(method) - 1 === failingCallIndex
          ? Promise.reject(new DriveError('unreachable'))
          : callMethod(...parameters);
    }
    return calledMethods;
  }

  test.each([
    [0, 'list', [9, 10, 11, 12, 13]],
    [1, 'put', [9, 10, 11, 12, 13]],
    [2, 'get', [9, 10, 11, 12, 13]],
    [3, 'delete', [9, 10, 11, 12, 13, 14]],
    [4, undefined, [10, 11, 12, 13, 14]],
  ])(
    'a failure at drive call %i (%s) loses no good backup',
    async (callIndex, method, expectedDays) => {
      const services = await createConnectedServices();
      await runDailyBackups(services, 5);
      const calledMethods = failDriveCall(services, callIndex);

      await runDailyBackups(services, 1);

      expect(calledMethods[callIndex]).toBe(method);
      expect(getBackupDays(services)).toEqual(expectedDays);
    },
  );

  test.each([
    ['offline', 'unreachable'],
    ['refusing', 'unreachable'],
    ['full', 'full'],
    ['accessLost', 'accessLost'],
    ['truncatingWrites', 'mismatch'],
  ])('the drive condition %s records the failure %s and no backup', async (condition, failure) => {
    const services = await createConnectedServices();
    setDriveCondition(services, condition);

    await services.backup.runBackup();

    expect(services.backup.store.getState()).toMatchObject({ failure, lastBackup: null });
  });

  test('a failure is published while the disk is full', async () => {
    const services = await createBackedUpServices();
    services.device.sqlite.store.setState({ isDiskFull: true });
    setDriveCondition(services, 'offline');

    await services.backup.runBackup();

    expect(services.backup.store.getState().failure).toBe('unreachable');
  });

  test('a last backup that was deleted from the drive stops counting', async () => {
    const services = await createBackedUpServices();
    services.device.fakes.driveStore.store.setState({ files: {} });

    await services.backup.refreshBackups();

    expect(services.backup.store.getState().lastBackup).toBeNull();
  });
});

test('a backup that waits behind a listing reports progress at once', async () => {
  const services = await createConnectedServices();
  setDriveCondition(services, 'slow');
  void services.backup.refreshBackups();

  void services.backup.runBackup();

  expect(services.backup.progressStore.getState().step).toBe('preparing');
});

test('simultaneous backups run one after the other', async () => {
  const { backup } = await createConnectedServices();
  const runs = [backup.runBackup(), backup.runBackup()];
  const steps = [];
  backup.progressStore.subscribe(() => steps.push(backup.progressStore.getState().step));

  await Promise.all(runs);

  const expectedSteps = ['preparing', 'writing', 'verifying', 'pruning', null];
  expect(steps).toEqual([...expectedSteps, ...expectedSteps]);
});
