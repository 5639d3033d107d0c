import {
  advanceClock,
  createBackedUpServices,
  createBackupFile,
  createConnectedServices,
  DAY_MS,
  getDriveBackups,
  getListTitles,
  invalidateKeys,
  PASSPHRASE,
  readBackupV1,
  readStoredData,
  restoreBackupV1,
} from '@test/support/backupFixtures';
import { createTestServices } from '@test/support/createTestDevice';
import { createLoginInput, createUnlockedVault, getEntryTitles } from '@test/support/vaultFixtures';

const LOCAL_PASSPHRASE = 'the local passphrase';
const EVERYTHING = { scope: 'everything', passphrase: PASSPHRASE } as const;
const VAULT_ONLY = { scope: 'vaultOnly', passphrase: PASSPHRASE } as const;

describe('restoring everything', () => {
  test('replaces the lists in a loaded store', async () => {
    const services = await createTestServices();
    services.lists.createList({ title: 'Local' });
    getListTitles(services);

    await services.backup.restoreWithVault(await createBackupFile(), EVERYTHING);

    expect(getListTitles(services)).toEqual(['Weekly']);
  });

  test('re-encrypts the entries under the existing keys', async () => {
    const { backup, device } = await createUnlockedVault(['Local']);
    const { keys } = device.fakes.keyStore.store.getState();

    await backup.restoreWithVault(await createBackupFile(), EVERYTHING);

    const { vault } = await createTestServices(device);
    await vault.unlock();
    expect(getEntryTitles(vault)).toEqual(['Mail']);
    expect(device.fakes.keyStore.store.getState().keys).toEqual(keys);
  });

  test.each([
    ['keeps the local passphrase', LOCAL_PASSPHRASE, LOCAL_PASSPHRASE],
    ['adopts the file’s passphrase when none is set', undefined, PASSPHRASE],
  ])('%s', async (_title, localPassphrase, expectedPassphrase) => {
    const services = await createUnlockedVault(['Local'], localPassphrase);

    await services.backup.restoreWithVault(await createBackupFile(), EVERYTHING);

    invalidateKeys(services);
    await services.vault.recoverWithPassphrase(expectedPassphrase);
    expect(getEntryTitles(services.vault)).toEqual(['Mail']);
  });

  test('redraws the widgets', async () => {
    const { backup, device } = await createTestServices();
    const { store } = device.fakes.widgetHost;
    const widget = { id: '1', metrics: { widthDp: 320, heightDp: 320, fontScale: 1 } };
    store.setState({ instancesByName: { ChecklistWidget: [], BirthdaysWidget: [widget] } });
    const file = readBackupV1();
    const persons = [{ ...file.data.persons[0], name: 'Restored Rita' }];

    backup.restoreWithoutVault({ ...file, data: { ...file.data, persons, gifts: [] } });
    await jest.advanceTimersByTimeAsync(5000);

    expect(JSON.stringify(store.getState().snapshotByWidgetId)).toContain('Restored Rita');
  });

  test('schedules the restored reminders', async () => {
    const services = await createTestServices();
    await services.reminders.requestPermission();

    await restoreBackupV1(services);
    await jest.advanceTimersByTimeAsync(1000);

    expect(await services.adapters.notificationScheduler.getPendingRequests()).not.toEqual([]);
  });

  test.each([
    ['wrongPassphrase', { passphrase: 'not the passphrase' }, {}],
    ['cancelled', { isAborted: () => true }, {}],
    ['cancelled', {}, { promptResponse: 'cancel' }],
    ['noScreenLock', {}, { deviceSecurity: 'none' }],
    ['failed', {}, { isFailing: true }],
  ])('changes nothing when the status is %s', async (status, options, keyStoreState) => {
    const services = await createUnlockedVault(['Local']);
    services.vault.lock();
    services.device.fakes.keyStore.store.setState(keyStoreState);
    const previousData = readStoredData(services);
    const file = await createBackupFile();

    const result = await services.backup.restoreWithVault(file, { ...EVERYTHING, ...options });

    expect(result).toEqual({ status });
    expect(readStoredData(services)).toEqual(previousData);
  });
});

describe('restoring without the vault', () => {
  test('leaves the vault’s ciphertext untouched', async () => {
    const services = await createUnlockedVault(['Local'], LOCAL_PASSPHRASE);
    const previousVault = readStoredData(services).vault;

    services.backup.restoreWithoutVault(await createBackupFile());

    expect(readStoredData(services).vault).toEqual(previousVault);
  });

  test('keeps weekly backups on for a connected phone', async () => {
    const { backup, preferences } = await createConnectedServices();
    const file = await createBackupFile();
    file.data.preferences.backupEnabled = false;

    backup.restoreWithoutVault(file);

    expect(preferences.store.getState().backupEnabled).toBe(true);
  });
});

describe('restoring the vault alone', () => {
  test('adds its entries to the local ones', async () => {
    const { backup, vault } = await createUnlockedVault(['Local']);

    await backup.restoreWithVault(await createBackupFile(), VAULT_ONLY);

    expect(getEntryTitles(vault)).toEqual(['Local', 'Mail']);
  });

  test('leaves the lists untouched', async () => {
    const services = await createTestServices();
    services.lists.createList({ title: 'Local' });

    await services.backup.restoreWithVault(await createBackupFile(), VAULT_ONLY);

    expect(getListTitles(services)).toEqual(['Local']);
  });

  test.each([
    [DAY_MS, 'Edited'],
    [-DAY_MS, 'Mail'],
  ])('a local edit %i ms after the backup leaves the title %s', async (offsetMs, expectedTitle) => {
    const services = await createBackedUpServices();
    const { backup, vault } = services;
    advanceClock(offsetMs);
    vault.updateEntry(vault.store.getState().entries[0].id, createLoginInput('Edited'));

    await backup.restoreWithVault(getDriveBackups(services)[0], VAULT_ONLY);

    expect(getEntryTitles(vault)).toEqual([expectedTitle]);
  });
});

describe('replacing a lost key', () => {
  test.each([
    ['recovers the local entries with the same passphrase', PASSPHRASE, ['Local', 'Mail']],
    ['starts a new vault with another passphrase', LOCAL_PASSPHRASE, ['Mail']],
    ['starts a new vault without a passphrase', undefined, ['Mail']],
  ])('%s', async (_title, localPassphrase, expectedTitles) => {
    const services = await createUnlockedVault(['Local'], localPassphrase);
    invalidateKeys(services);
    const file = await createBackupFile();

    await services.backup.restoreWithVault(file, { ...VAULT_ONLY, shouldReplaceLostKey: true });

    expect(getEntryTitles(services.vault)).toEqual(expectedTitles);
  });

  test('a new vault adopts the file’s passphrase', async () => {
    const services = await createUnlockedVault(['Local'], LOCAL_PASSPHRASE);
    invalidateKeys(services);
    const file = await createBackupFile();

    await services.backup.restoreWithVault(file, { ...EVERYTHING, shouldReplaceLostKey: true });

    invalidateKeys(services);
    expect(await services.vault.recoverWithPassphrase(PASSPHRASE)).toEqual({ status: 'success' });
  });

  test('a lock right after the new vault was stored still reports success', async () => {
    const services = await createUnlockedVault(['Local']);
    invalidateKeys(services);
    const { screenLock } = services.device.fakes.keyStore.slots;
    jest.spyOn(screenLock, 'deleteKey').mockImplementation(async () => services.vault.lock());

    const result = await restoreBackupV1(services, { shouldReplaceLostKey: true });

    expect(result.status).toBe('success');
  });
});
