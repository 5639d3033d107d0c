import { createTestServices } from '@test/support/createTestDevice';
import { createUnlockedVault, getEntryTitles } from '@test/support/vaultFixtures';

async function createLockedVault() {
  const { vault, device } = await createUnlockedVault(['Mail']);
  vault.lock();
  return { vault, device, keyStore: device.fakes.keyStore };
}

async function answerPrompt(keyStore, isApproved) {
  await jest.advanceTimersByTimeAsync(0);
  keyStore.promptStore.getState().openPrompt.respond(isApproved);
}

test.each(['biometric', 'screenLock'] as const)(
  'an unlock through the %s slot shows one prompt',
  async (slotName) => {
    const { vault, keyStore } = await createLockedVault();

    await vault.unlock(slotName);

    expect(getEntryTitles(vault)).toEqual(['Mail']);
    expect(keyStore.promptStore.getState().promptHistory).toEqual([slotName]);
  },
);

test('a PIN-only phone creates and reopens the vault with one prompt each', async () => {
  const { vault, device } = await createTestServices();
  const { keyStore } = device.fakes;
  keyStore.store.setState({ deviceSecurity: 'screenLock' });
  await vault.unlock();
  vault.lock();

  expect(await vault.unlock()).toEqual({ status: 'success' });
  expect(keyStore.promptStore.getState().promptHistory).toEqual(['screenLock', 'screenLock']);
});

test('a cancelled prompt reads no entry rows', async () => {
  const { vault, keyStore, device } = await createLockedVault();
  keyStore.store.setState({ promptResponse: 'cancel' });
  const prepareStatement = jest.spyOn(device.database.$client, 'prepareSync');

  await vault.unlock();

  const sqlText = prepareStatement.mock.calls.join('\n');
  expect(sqlText).toContain('vault_key_slots');
  expect(sqlText).not.toContain('vault_entries');
});

test('after a new fingerprint the screen-lock slot unlocks', async () => {
  const { vault, keyStore } = await createLockedVault();
  keyStore.enrollFingerprint();

  await vault.unlock();

  expect(getEntryTitles(vault)).toEqual(['Mail']);
});

test('after a new fingerprint the first unlock repairs the biometric slot', async () => {
  const { vault, keyStore } = await createLockedVault();
  keyStore.enrollFingerprint();
  await vault.unlock();
  vault.lock();
  keyStore.promptStore.setState({ promptHistory: [] });

  await vault.unlock();

  expect(keyStore.promptStore.getState().promptHistory).toEqual(['biometric']);
});

test('a cancelled slot repair still unlocks', async () => {
  const { vault, keyStore } = await createLockedVault();
  keyStore.enrollFingerprint();
  keyStore.store.setState({ promptResponse: 'ask' });

  const unlockResult = vault.unlock();
  await answerPrompt(keyStore, true);
  await answerPrompt(keyStore, false);

  expect(await unlockResult).toEqual({ status: 'success' });
});

test('a slot repair on a full disk still unlocks', async () => {
  const { vault, keyStore, device } = await createLockedVault();
  keyStore.enrollFingerprint();
  device.sqlite.store.setState({ isDiskFull: true });

  expect(await vault.unlock()).toEqual({ status: 'success' });
});

test('a transient keystore failure leaves the vault intact', async () => {
  const { vault, keyStore } = await createLockedVault();
  keyStore.store.setState({ isFailing: true });
  expect(await vault.unlock()).toEqual({ status: 'failed' });
  keyStore.store.setState({ isFailing: false });

  await vault.unlock();

  expect(getEntryTitles(vault)).toEqual(['Mail']);
});

test('an unlock with both slots lost writes nothing', async () => {
  const { vault, keyStore, device } = await createLockedVault();
  keyStore.removeScreenLock();
  keyStore.enrollFingerprint();
  const writeListener = jest.fn();
  device.sqlite.subscribeToWrites(writeListener);

  expect(await vault.unlock()).toEqual({ status: 'failed' });
  expect(writeListener).not.toHaveBeenCalled();
});

test('a lock during the prompt leaves the vault locked', async () => {
  const { vault, keyStore } = await createLockedVault();
  keyStore.store.setState({ promptResponse: 'ask' });
  const unlockResult = vault.unlock();
  await jest.advanceTimersByTimeAsync(0);

  vault.lock();
  await answerPrompt(keyStore, true);
  await unlockResult;

  expect(vault.store.getState().isUnlocked).toBe(false);
});

test('two simultaneous unlocks show one prompt', async () => {
  const { vault, keyStore } = await createLockedVault();

  await Promise.all([vault.unlock(), vault.unlock()]);

  expect(keyStore.promptStore.getState().promptHistory).toHaveLength(1);
});

test('after a lock, a prompt that never settled does not block the next unlock', async () => {
  const { vault, keyStore } = await createLockedVault();
  jest.spyOn(keyStore.slots.biometric, 'readKey').mockReturnValueOnce(new Promise(jest.fn()));
  void vault.unlock();
  await jest.advanceTimersByTimeAsync(0);

  vault.lock('navigation');

  expect(await vault.unlock()).toEqual({ status: 'success' });
});

test('a lock during the repair prompt writes no slot', async () => {
  const { vault, keyStore, device } = await createLockedVault();
  keyStore.enrollFingerprint();
  keyStore.store.setState({ promptResponse: 'ask' });
  const writeListener = jest.fn();
  device.sqlite.subscribeToWrites(writeListener);
  const unlockResult = vault.unlock();
  await answerPrompt(keyStore, true);
  await jest.advanceTimersByTimeAsync(0);

  vault.lock();
  await answerPrompt(keyStore, true);
  await unlockResult;

  expect(writeListener).not.toHaveBeenCalled();
});
