import { screen } from '@testing-library/react-native';

import { restartApp } from '@test/support/renderApp';
import { enterText, openTab, pressButton, runInApp } from '@test/support/userActions';
import { createLoginInput, getEntryTitles } from '@test/support/vaultFixtures';
import { openEntryEditor, openNewEntryForm, openVault } from '@test/support/vaultScreens';

async function lockAndUnlockChangedForm() {
  const services = await openEntryEditor(createLoginInput('Mail'));
  await enterText('Password', 'half typed');
  await runInApp(() => services.vault.lock());
  await runInApp(() => services.vault.unlock());
  return services;
}

async function restartWithNewLoginDraft() {
  const { device } = await openNewEntryForm('Login');
  await enterText('Title', 'Gym');
  await runInApp(() => device.fakes.appLifecycle.emitEvent('background'));
  const services = await restartApp(device);
  await openTab('Vault');
  return services;
}

test('the editor resumes its draft after a lock', async () => {
  await lockAndUnlockChangedForm();

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('half typed');
});

test('leaving a resumed draft asks first', async () => {
  await lockAndUnlockChangedForm();

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('discarding the changes deletes the draft', async () => {
  const { vault } = await lockAndUnlockChangedForm();
  await pressButton('Back');

  await pressButton('Discard');

  expect(vault.store.getState().drafts).toEqual([]);
});

test('saving deletes the draft', async () => {
  const { vault } = await lockAndUnlockChangedForm();

  await pressButton('Save');

  expect(vault.store.getState().drafts).toEqual([]);
});

test('retyping the saved value deletes the draft', async () => {
  const { vault } = await lockAndUnlockChangedForm();

  await enterText('Password', 'Mail password');

  expect(vault.store.getState().drafts).toEqual([]);
});

test('a generated password enters the draft', async () => {
  const { vault } = await openNewEntryForm('Login');
  await pressButton('Generate a password');

  await pressButton('Use this password');

  expect(vault.store.getState().drafts).toMatchObject([
    { values: { password: expect.stringMatching(/^.{20}$/) } },
  ]);
});

test('the list opens a draft after a restart', async () => {
  await restartWithNewLoginDraft();

  await pressButton('Unsaved login: Gym');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Gym');
});

test('the list discards a draft after confirmation', async () => {
  await restartWithNewLoginDraft();
  await pressButton('Discard draft: Gym');

  await pressButton('Discard');

  expect(screen.queryByText('Unsaved login', { includeHiddenElements: true })).toBeNull();
});

test('a draft whose entry no longer exists is saved as a new entry', async () => {
  const { vault } = await openVault();
  await runInApp(() => vault.setDraft({ entryId: 'deleted-id', values: createLoginInput('Gym') }));
  await pressButton('Unsaved changes: Gym');

  await pressButton('Save');

  expect(getEntryTitles(vault)).toEqual(['Gym']);
});
