import {
  createBackedUpServices,
  invalidateKeys,
  readBackupV1,
  readStoredData,
  restoreBackupV1,
} from '@test/support/backupFixtures';
import { createUnlockedVault } from '@test/support/vaultFixtures';

/** Fails write 1, then write 2 and so on, until `runOperation` succeeds. */
async function readDataAfterEachFailure(services, runOperation) {
  const observedData = [];
  for (;;) {
    let remainingWriteCount = observedData.length;
    const unsubscribe = services.device.sqlite.subscribeToWrites(() => {
      remainingWriteCount -= 1;
      if (remainingWriteCount === -1) throw new Error('database or disk is full');
    });
    const { status } = await runOperation();
    unsubscribe();
    if (status === 'success') return observedData;
    observedData.push(JSON.stringify(readStoredData(services)));
  }
}

test('a failure at any write of a restore leaves the old data whole', async () => {
  const services = await createBackedUpServices();
  const previousData = JSON.stringify(readStoredData(services));

  const observedData = await readDataAfterEachFailure(services, () => restoreBackupV1(services));

  expect(new Set(observedData)).toEqual(new Set([previousData]));
});

test('a failure at any write of a restore into a new vault leaves the old vault whole', async () => {
  const services = await createBackedUpServices();
  invalidateKeys(services);
  const previousData = JSON.stringify(readStoredData(services));

  const observedData = await readDataAfterEachFailure(services, () =>
    restoreBackupV1(services, { shouldReplaceLostKey: true }),
  );

  expect(new Set(observedData)).toEqual(new Set([previousData]));
});

test('a failure after the restore’s transaction leaves the new data whole', async () => {
  const services = await createUnlockedVault();

  await readDataAfterEachFailure(services, () => restoreBackupV1(services));

  expect(readStoredData(services).data).toEqual(readBackupV1().data);
});

test('a failure at any write of an undo leaves the restored data whole', async () => {
  const services = await createBackedUpServices();
  await restoreBackupV1(services);
  const restoredData = JSON.stringify(readStoredData(services));

  const observedData = await readDataAfterEachFailure(services, services.backup.undoRestore);

  expect(new Set(observedData)).toEqual(new Set([restoredData]));
});
