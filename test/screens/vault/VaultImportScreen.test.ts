import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/renderApp';
import { flushEffects, openTab, pressButton } from '@test/support/userActions';
import { createUnlockedVault, getEntryTitles } from '@test/support/vaultFixtures';

const CSV_BYTES = Buffer.from(
  'group,title,password\n,Mail,Mail password\n,Library,pw\nRecycle Bin,Old,pw',
);

async function pickFile(bytes) {
  const services = await renderApp(await createUnlockedVault(['Mail']));
  services.device.fakes.filePicker.setChooser(async () => ({ name: 'export.csv', bytes }));
  await openTab('Vault');
  await pressButton('New entry');
  await pressButton('Import passwords');
  await pressButton('Choose a file');
  return services;
}

test.each(['1 new', '1 already here', '1 skipped'])('the preview counts %s', async (label) => {
  await pickFile(CSV_BYTES);

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('the preview says why a row is skipped', async () => {
  await pickFile(CSV_BYTES);

  expect(screen.getByText('Row 4 · in the recycle bin')).toBeOnTheScreen();
});

test('a row that the file repeats is skipped', async () => {
  await pickFile(Buffer.from('title,password\nLibrary,pw\nLibrary,pw'));

  expect(screen.getByLabelText('1 skipped')).toBeOnTheScreen();
});

test('a finished import reminds the user to delete the file', async () => {
  await pickFile(CSV_BYTES);

  await pressButton('Import 1 entry');
  await flushEffects(100);

  expect(screen.getByText(/^Now delete “export.csv”/)).toBeOnTheScreen();
});

test('a full disk imports nothing and keeps the preview', async () => {
  const { device, vault } = await pickFile(CSV_BYTES);
  device.sqlite.store.setState({ isDiskFull: true });

  await pressButton('Import 1 entry');
  await flushEffects(100);

  expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeOnTheScreen();
  expect(getEntryTitles(vault)).toEqual(['Mail']);
});

test.each([
  [/isn’t UTF-8/, Buffer.from('name,password\nCafé,pw', 'latin1')],
  [/isn’t UTF-8/, Buffer.from('\uFEFFname,password\nMail,pw', 'utf16le')],
  [/isn’t UTF-8/, Buffer.from('name,password\nMail,pw', 'utf16le')],
  [/larger than 20 MB/, Buffer.alloc(20 * 1024 * 1024 + 1)],
  [/no password column/, Buffer.from('name,phone\nSam,123')],
  [/nothing below it/, Buffer.from('name,password\n')],
])('a refused file shows %s', async (expectedMessage, bytes) => {
  await pickFile(bytes);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
