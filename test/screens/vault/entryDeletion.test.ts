import { screen } from '@testing-library/react-native';

import { enterText, openTab, pressButton } from '@test/support/userActions';
import { createLoginInput, getEntryTitles } from '@test/support/vaultFixtures';
import { openEntry, openEntryEditor } from '@test/support/vaultScreens';

const MAIL_INPUT = createLoginInput('Mail');

async function deleteLogin() {
  await pressButton('Delete login');
  await pressButton('Delete');
}

test.each([
  ['entry view', openEntry],
  ['editor', openEntryEditor],
])('deleting from the %s returns to the list without the entry', async (_, openScreen) => {
  await openScreen(MAIL_INPUT);

  await deleteLogin();

  expect(screen.getByText('Your vault is empty')).toBeOnTheScreen();
});

test('deleting a changed entry leaves no draft', async () => {
  const { vault } = await openEntryEditor(MAIL_INPUT);
  await enterText('Title', 'Old mail');

  await deleteLogin();

  expect(vault.store.getState().drafts).toEqual([]);
});

test('Undo restores the entry', async () => {
  const { vault } = await openEntry(MAIL_INPUT);
  await deleteLogin();

  await pressButton('Undo');

  expect(getEntryTitles(vault)).toEqual(['Mail']);
});

test.each([
  ['the lock button', () => pressButton('Lock vault')],
  ['leaving the vault', () => openTab('Lists')],
])('%s removes Undo', async (_, lockVault) => {
  await openEntry(MAIL_INPUT);
  await deleteLogin();

  await lockVault();

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a full disk keeps the entry on screen', async () => {
  const { device } = await openEntry(MAIL_INPUT);
  device.sqlite.store.setState({ isDiskFull: true });

  await deleteLogin();

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Mail' })).toBeOnTheScreen();
});
