import { SAMPLE_PASSPHRASE } from '@dev/sampleData/samplePassphrase';
import { createTestServices } from '@test/support/createTestDevice';
import { createLoginInput, createUnlockedVault } from '@test/support/vaultFixtures';

const DRAFT = { entryId: null, values: createLoginInput('Unsaved') };

test.each([
  [59_000, true],
  [60_000, false],
  [-1000, false],
])('after %i ms in the background isUnlocked is %s', async (elapsedMs, expectedIsUnlocked) => {
  const { vault, device } = await createUnlockedVault();
  device.fakes.appLifecycle.emitEvent('background');

  jest.setSystemTime(Date.now() + elapsedMs);
  device.fakes.appLifecycle.emitEvent('resume');

  expect(vault.store.getState().isUnlocked).toBe(expectedIsUnlocked);
});

test('a lock drops the entries and the drafts from memory', async () => {
  const { vault } = await createUnlockedVault(['Mail']);
  vault.setDraft(DRAFT);

  vault.lock();

  expect(vault.store.getState()).toMatchObject({ entries: [], drafts: [] });
});

test('a lock zeroes the data key and the backup key', async () => {
  const { vault, adapters } = await createUnlockedVault([], SAMPLE_PASSPHRASE);
  const encrypt = jest.spyOn(adapters.cryptoProvider, 'encrypt');
  vault.addEntries([createLoginInput('Mail')]);
  const usedKeys = new Set(encrypt.mock.calls.map(([, { key }]) => key));

  vault.lock();

  expect([...usedKeys].map((key) => Math.max(...key))).toEqual([0, 0]);
});

test('a locked vault refuses a write', async () => {
  const { vault } = await createUnlockedVault();

  vault.lock();

  expect(() => vault.addEntries([createLoginInput('Mail')])).toThrow('locked');
});

test.each([false, true])(
  'a draft returns after a lock when isDiskFull is %s',
  async (isDiskFull) => {
    const { vault, device } = await createUnlockedVault();
    vault.setDraft(DRAFT);
    device.sqlite.store.setState({ isDiskFull });

    vault.lock();
    await vault.unlock();

    expect(vault.store.getState().drafts).toEqual([DRAFT]);
  },
);

test('a draft survives the end of the process in the background', async () => {
  const { vault, device } = await createUnlockedVault();
  vault.setDraft(DRAFT);
  device.fakes.appLifecycle.emitEvent('background');

  const restarted = await createTestServices(device);
  await restarted.vault.unlock();

  expect(restarted.vault.store.getState().drafts).toEqual([DRAFT]);
});

test('a lock during key derivation leaves the passphrase unset', async () => {
  const { vault } = await createUnlockedVault(['Mail']);

  const result = vault.setPassphrase(SAMPLE_PASSPHRASE);
  vault.lock();

  expect(await result).toEqual({ status: 'locked' });
  expect(vault.readRecoveryBlock()).toBeNull();
});

test('a draft that a full disk refused is stored once there is space', async () => {
  const { vault, device } = await createUnlockedVault();
  vault.setDraft(DRAFT);
  device.sqlite.store.setState({ isDiskFull: true });
  vault.lock();
  device.sqlite.store.setState({ isDiskFull: false });

  device.fakes.appLifecycle.emitEvent('background');

  const restarted = await createTestServices(device);
  await restarted.vault.unlock();
  expect(restarted.vault.store.getState().drafts).toEqual([DRAFT]);
});

test('a discarded draft does not return after a restart', async () => {
  const { vault, device } = await createUnlockedVault();
  vault.setDraft(DRAFT);
  device.fakes.appLifecycle.emitEvent('background');

  vault.discardDraft(DRAFT);

  const restarted = await createTestServices(device);
  await restarted.vault.unlock();
  expect(restarted.vault.store.getState().drafts).toEqual([]);
});

test('a lock and an unlock during key derivation leave the passphrase unset', async () => {
  const { vault, adapters } = await createUnlockedVault();
  jest.spyOn(adapters.cryptoProvider, 'deriveKey').mockImplementationOnce(async () => {
    vault.lock();
    await vault.unlock();
    return new Uint8Array(32);
  });

  await vault.setPassphrase(SAMPLE_PASSPHRASE);

  expect(vault.readRecoveryBlock()).toBeNull();
});
