import { screen } from '@testing-library/react-native';

import { vaultEntriesTable } from '@/database/tables/vault';
import { SAMPLE_PASSPHRASE } from '@dev/sampleData/samplePassphrase';
import { renderApp } from '@test/support/renderApp';
import { enterText, openTab, pressButton, runInApp } from '@test/support/userActions';
import { createUnlockedVault } from '@test/support/vaultFixtures';

async function renderLockedApp(passphrase?: string) {
  const services = await createUnlockedVault(['Mail'], passphrase);
  services.vault.lock('navigation');
  await renderApp(services);
  return { ...services, ...services.device.fakes };
}

async function openVaultWithLostKeys(passphrase?: string) {
  const app = await renderLockedApp(passphrase);
  app.keyStore.removeScreenLock();
  app.keyStore.enrollFingerprint();
  await openTab('Vault');
  return app;
}

async function submitRecoveryPassphrase(passphrase: string) {
  await pressButton('Use recovery passphrase');
  await enterText('Recovery passphrase', passphrase);
  await pressButton('Recover vault');
}

async function resumeAfter(appLifecycle, durationMs) {
  await runInApp(() => appLifecycle.emitEvent('background'));
  jest.setSystemTime(Date.now() + durationMs);
  await runInApp(() => appLifecycle.emitEvent('resume'));
}

test('a phone without a screen lock gets the message and the settings link', async () => {
  const { keyStore, latestCalls } = await renderLockedApp();
  keyStore.removeScreenLock();
  await openTab('Vault');

  await pressButton('Open settings');

  expect(screen.getByText('Set a screen lock to use the vault')).toBeOnTheScreen();
  expect(latestCalls.getState().openedSettings).toBe('security');
});

test('returning from the settings with a screen lock offers Unlock', async () => {
  const { keyStore, appLifecycle } = await renderLockedApp();
  keyStore.removeScreenLock();
  await openTab('Vault');
  keyStore.enrollFingerprint();

  await resumeAfter(appLifecycle, 20_000);

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

test('a cancelled prompt is not repeated on resume', async () => {
  const { keyStore, appLifecycle } = await renderLockedApp();
  keyStore.store.setState({ promptResponse: 'cancel' });
  await openTab('Vault');

  await resumeAfter(appLifecycle, 120_000);

  expect(keyStore.promptStore.getState().promptHistory).toHaveLength(1);
});

test('the timeout prompts again on resume', async () => {
  const { keyStore, appLifecycle } = await renderLockedApp();
  await openTab('Vault');

  await resumeAfter(appLifecycle, 60_000);

  expect(keyStore.promptStore.getState().promptHistory).toHaveLength(2);
});

test('the vault is covered in the background', async () => {
  const { appLifecycle } = await renderLockedApp();
  await openTab('Vault');

  await runInApp(() => appLifecycle.emitEvent('background'));

  expect(screen.getByLabelText('Vault hidden')).toBeOnTheScreen();
});

test('the lock button unmounts the entries', async () => {
  await renderLockedApp();
  await openTab('Vault');

  await pressButton('Lock vault');

  expect(screen.queryByText('Mail', { includeHiddenElements: true })).toBeNull();
});

test('opening another tab locks the vault', async () => {
  const { vault } = await renderLockedApp();
  await openTab('Vault');

  await openTab('Lists');

  expect(vault.store.getState().isUnlocked).toBe(false);
});

test.each([
  ['Vault', true],
  ['Lists', false],
])('on the %s tab isScreenProtected is %s', async (tabName, expectedIsProtected) => {
  const { latestCalls } = await renderLockedApp();
  await openTab('Vault');

  await openTab(tabName);

  expect(latestCalls.getState().isScreenProtected).toBe(expectedIsProtected);
});

test('Retry opens the vault after a transient failure', async () => {
  const { keyStore } = await renderLockedApp();
  keyStore.store.setState({ isFailing: true });
  await openTab('Vault');
  keyStore.store.setState({ isFailing: false });

  await pressButton('Retry');

  expect(screen.getByText('Mail')).toBeOnTheScreen();
});

test('the recovery passphrase opens the vault after the screen lock was replaced', async () => {
  await openVaultWithLostKeys(SAMPLE_PASSPHRASE);

  await submitRecoveryPassphrase(SAMPLE_PASSPHRASE);

  expect(screen.getByText('Mail')).toBeOnTheScreen();
});

test('a wrong recovery passphrase shows an error', async () => {
  await openVaultWithLostKeys(SAMPLE_PASSPHRASE);

  await submitRecoveryPassphrase('not the passphrase');

  expect(screen.getByText('That isn’t this vault’s passphrase')).toBeOnTheScreen();
});

test('a prompt cancelled during recovery keeps the typed passphrase', async () => {
  const { keyStore } = await openVaultWithLostKeys(SAMPLE_PASSPHRASE);
  keyStore.store.setState({ promptResponse: 'cancel' });

  await submitRecoveryPassphrase(SAMPLE_PASSPHRASE);

  expect(screen.getByLabelText('Recovery passphrase')).toHaveDisplayValue(SAMPLE_PASSPHRASE);
});

test('a recovery on a full disk shows the error in the sheet', async () => {
  const { device } = await openVaultWithLostKeys(SAMPLE_PASSPHRASE);
  device.sqlite.store.setState({ isDiskFull: true });

  await submitRecoveryPassphrase(SAMPLE_PASSPHRASE);

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});

test('a new vault whose key cannot be stored shows an error', async () => {
  const { keyStore } = await openVaultWithLostKeys();
  keyStore.store.setState({ isFailing: true });
  await pressButton('Start a new vault');

  await pressButton('Erase and start again');

  expect(screen.getByText(/^The phone couldn’t store a new key/)).toBeOnTheScreen();
});

test.each([
  ['Cancel', 1],
  ['Erase and start again', 0],
])('"%s" in the new-vault dialog leaves %i entries', async (buttonName, expectedCount) => {
  const { vault } = await openVaultWithLostKeys();
  await pressButton('Start a new vault');

  await pressButton(buttonName);

  expect(vault.countEntries()).toBe(expectedCount);
});

test('a row that cannot be repaired is reported', async () => {
  const { device } = await renderLockedApp();
  device.database
    .update(vaultEntriesTable)
    .set({ cipher: new Uint8Array(64) })
    .run();

  await openTab('Vault');

  expect(screen.getByText(/^1 damaged entry couldn’t be opened/)).toBeOnTheScreen();
});
