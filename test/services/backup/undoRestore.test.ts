import {
  createBackupFile,
  getListTitles,
  PASSPHRASE,
  readStoredData,
} from '@test/support/backupFixtures';
import { createTestServices } from '@test/support/createTestDevice';
import { createLoginInput, createUnlockedVault, getEntryTitles } from '@test/support/vaultFixtures';

const LOCAL_PASSPHRASE = 'the local passphrase';

async function createLocalServices() {
  const services = await createUnlockedVault(['Harbour Bank'], LOCAL_PASSPHRASE);
  services.lists.createList({ title: 'Local' });
  services.vault.setDraft({ entryId: null, values: createLoginInput('Harbour draft') });
  services.vault.lock();
  return services;
}

async function restoreBackup({ backup }, scope = 'everything') {
  await backup.restoreWithVault(await createBackupFile(), { scope, passphrase: PASSPHRASE });
}

test('returns the data, rows, block, backup key and draft after a restart', async () => {
  const services = await createLocalServices();
  const previousData = readStoredData(services);
  await restoreBackup(services);
  await services.vault.setPassphrase('a later passphrase');
  services.vault.discardDraft(services.vault.store.getState().drafts[0]);
  const { backup } = await createTestServices(services.device);

  await backup.undoRestore();

  expect(readStoredData(services)).toEqual(previousData);
});

test('the earlier entries open after an undo', async () => {
  const services = await createLocalServices();
  await restoreBackup(services);

  await services.backup.undoRestore();

  await services.vault.unlock();
  expect(getEntryTitles(services.vault)).toEqual(['Harbour Bank']);
});

test('returns a stored row that a backup would refuse', async () => {
  const services = await createLocalServices();
  services.device.database.run("update lists set title = ''");
  await restoreBackup(services);

  await services.backup.undoRestore();

  expect(getListTitles(services)).toEqual(['']);
});

test('the snapshot holds no vault plaintext', async () => {
  const services = await createLocalServices();

  await restoreBackup(services);

  expect(Buffer.from(services.device.sqlite.exportBytes()).includes('Harbour')).toBe(false);
});

test('a cancelled unlock undoes nothing', async () => {
  const services = await createLocalServices();
  await restoreBackup(services);
  services.vault.lock();
  services.device.fakes.keyStore.store.setState({ promptResponse: 'cancel' });

  await services.backup.undoRestore();

  expect(getListTitles(services)).toEqual(['Weekly']);
});

test('reverts all but the vault after its data key has changed', async () => {
  const services = await createLocalServices();
  await restoreBackup(services);
  services.vault.lock();
  await services.vault.recoverWithPassphrase(LOCAL_PASSPHRASE);
  const recoveredVault = readStoredData(services).vault;

  await services.backup.undoRestore();

  expect(getListTitles(services)).toEqual(['Local']);
  expect(readStoredData(services).vault).toEqual(recoveredVault);
});

test('undoing a restore without the vault keeps later vault entries', async () => {
  const { backup, vault } = await createUnlockedVault();
  backup.restoreWithoutVault(await createBackupFile());
  vault.addEntries([createLoginInput('Later')]);

  await backup.undoRestore();

  expect(vault.countEntries()).toBe(1);
});

test('undoing a restore of the vault alone keeps later lists', async () => {
  const services = await createTestServices();
  await restoreBackup(services, 'vaultOnly');
  services.lists.createList({ title: 'Later' });

  await services.backup.undoRestore();

  expect(getListTitles(services)).toEqual(['Later']);
});

test('two undos after two restores return the original data', async () => {
  const services = await createLocalServices();
  const previousData = readStoredData(services);
  await restoreBackup(services);
  await restoreBackup(services);

  await services.backup.undoRestore();
  await services.backup.undoRestore();

  expect(readStoredData(services)).toEqual(previousData);
});

test('clearing the history erases the replaced data from the database', async () => {
  const { backup, lists, device } = await createTestServices();
  lists.createList({ title: 'Surprise party' });
  backup.restoreWithoutVault(await createBackupFile());

  backup.clearRestoreHistory();

  expect(Buffer.from(device.sqlite.exportBytes()).includes('Surprise party')).toBe(false);
});
