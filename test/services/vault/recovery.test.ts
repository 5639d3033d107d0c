import { SAMPLE_PASSPHRASE } from '@dev/sampleData/samplePassphrase';
import { createTestServices } from '@test/support/createTestDevice';
import { createLoginInput, createUnlockedVault, getEntryTitles } from '@test/support/vaultFixtures';

function invalidateBothSlots({ vault, device }) {
  vault.lock();
  device.fakes.keyStore.removeScreenLock();
  device.fakes.keyStore.enrollFingerprint();
}

test('the passphrase recovers entries saved before and after it was set', async () => {
  const services = await createUnlockedVault(['Mail'], SAMPLE_PASSPHRASE);
  services.vault.addEntries([createLoginInput('Library')]);
  invalidateBothSlots(services);

  await services.vault.recoverWithPassphrase(SAMPLE_PASSPHRASE);

  expect(getEntryTitles(services.vault)).toEqual(['Library', 'Mail']);
});

test('a recovered vault unlocks through the keystore after a restart', async () => {
  const services = await createUnlockedVault(['Mail'], SAMPLE_PASSPHRASE);
  invalidateBothSlots(services);
  await services.vault.recoverWithPassphrase(SAMPLE_PASSPHRASE);

  const { vault } = await createTestServices(services.device);
  await vault.unlock();

  expect(getEntryTitles(vault)).toEqual(['Mail']);
});

test('the passphrase recovers an entry saved after an earlier recovery', async () => {
  const services = await createUnlockedVault([], SAMPLE_PASSPHRASE);
  invalidateBothSlots(services);
  await services.vault.recoverWithPassphrase(SAMPLE_PASSPHRASE);
  services.vault.addEntries([createLoginInput('Library')]);
  invalidateBothSlots(services);

  await services.vault.recoverWithPassphrase(SAMPLE_PASSPHRASE);

  expect(getEntryTitles(services.vault)).toEqual(['Library']);
});

test('a recovery deletes the replaced keystore key', async () => {
  const { vault, device } = await createUnlockedVault([], SAMPLE_PASSPHRASE);
  const { store } = device.fakes.keyStore;
  const [replacedKey] = Object.values(store.getState().keys.screenLock);
  vault.lock();

  await vault.recoverWithPassphrase(SAMPLE_PASSPHRASE);

  expect(Object.values(store.getState().keys.screenLock)).not.toContain(replacedKey);
});

test('a recovery that fails to commit leaves the old keys usable', async () => {
  const { vault, device } = await createUnlockedVault(['Mail'], SAMPLE_PASSPHRASE);
  vault.lock();
  device.sqlite.store.setState({ isDiskFull: true });
  expect(await vault.recoverWithPassphrase(SAMPLE_PASSPHRASE)).toEqual({ status: 'error' });

  await vault.unlock();

  expect(getEntryTitles(vault)).toEqual(['Mail']);
});

test.each([
  ['curly quotes', 'Sam’s “blue” kettle', `Sam's "blue" kettle`],
  ['decomposed accents', 'caf\u00e9 on the corner', 'cafe\u0301 on the corner'],
  ['full-width letters', 'ｃｏｐｐｅｒ kettle 42', 'copper kettle 42'],
])(
  'a passphrase with %s works from another keyboard',
  async (_description, passphrase, retypedPassphrase) => {
    const services = await createUnlockedVault(['Mail'], passphrase);
    invalidateBothSlots(services);

    expect(await services.vault.recoverWithPassphrase(retypedPassphrase)).toEqual({
      status: 'success',
    });
  },
);

test.each([
  [SAMPLE_PASSPHRASE, 'wrongPassphrase'],
  ['a different passphrase', 'success'],
])('after a change, recovery with "%s" gives %s', async (passphrase, status) => {
  const services = await createUnlockedVault(['Mail'], SAMPLE_PASSPHRASE);
  await services.vault.setPassphrase('a different passphrase');
  invalidateBothSlots(services);

  expect(await services.vault.recoverWithPassphrase(passphrase)).toEqual({ status });
});

test('the backup key is derived with 310,000 iterations', async () => {
  const { vault } = await createUnlockedVault([], SAMPLE_PASSPHRASE);

  expect(vault.readRecoveryBlock().block.iterationCount).toBe(310_000);
});

test('a passphrase of 11 characters is refused', async () => {
  const { vault } = await createUnlockedVault();

  await expect(vault.setPassphrase('12345678901')).rejects.toThrow('at least 12');
});

test('a new vault is empty and has no passphrase', async () => {
  const services = await createUnlockedVault(['Mail'], SAMPLE_PASSPHRASE);
  invalidateBothSlots(services);

  await services.vault.createNewVault();

  expect(services.vault.store.getState()).toMatchObject({
    isUnlocked: true,
    entries: [],
    unreadableIds: [],
    hasPassphrase: false,
  });
});

test('a cancelled prompt for a new vault erases nothing', async () => {
  const services = await createUnlockedVault(['Mail']);
  invalidateBothSlots(services);
  services.device.fakes.keyStore.store.setState({ promptResponse: 'cancel' });

  await services.vault.createNewVault();

  expect(services.vault.countEntries()).toBe(1);
});

test('a lock during the prompt for a new vault erases nothing', async () => {
  const services = await createUnlockedVault(['Mail']);
  const { keyStore } = services.device.fakes;
  invalidateBothSlots(services);
  keyStore.store.setState({ promptResponse: 'ask' });
  const result = services.vault.createNewVault();
  await jest.advanceTimersByTimeAsync(0);

  services.vault.lock();
  keyStore.promptStore.getState().openPrompt.respond(true);
  await result;

  expect(services.vault.countEntries()).toBe(1);
});
