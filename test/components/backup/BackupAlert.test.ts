import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  createBackedUpServices,
  createBackupFile,
  createConnectedServices,
  createReplacementServices,
  DAY_MS,
  setDriveCondition,
} from '@test/support/backupFixtures';
import { createTestServices } from '@test/support/createTestDevice';
import { renderApp } from '@test/support/renderApp';
import { pressButton } from '@test/support/userActions';

async function renderAfterBackupWithoutVault() {
  const services = await createConnectedServices(['Mail']);
  await services.backup.runDueBackup();
  await renderApp(services);
}

test('shows nothing on Lists while backups work', async () => {
  await renderApp(await createBackedUpServices());

  expect(screen.queryByText(/backup|backed up|drive/i)).toBeNull();
});

test('offers Reconnect on Lists when a due backup has lost access', async () => {
  const services = await createBackedUpServices();
  advanceClock(7 * DAY_MS);
  setDriveCondition(services, 'accessLost');

  await renderApp(await createTestServices(services.device));

  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
});

test('reports stored data that a restore would refuse', async () => {
  const services = await createConnectedServices();
  services.device.database.run("update lists set title = ''");

  await renderApp(services);

  expect(screen.getByText(/^Something saved on this phone is damaged/)).toBeOnTheScreen();
});

test('reports weekly backups that were restored without a drive', async () => {
  const services = await createTestServices();
  services.backup.restoreWithoutVault(await createBackupFile());

  await renderApp(services);

  expect(screen.getByText('Weekly backups are paused')).toBeOnTheScreen();
});

test('reports weekly backups that wait for the restore offer', async () => {
  const services = await createReplacementServices(await createBackedUpServices());
  services.lists.createList({ title: 'New' });
  await services.backup.connectDrive();

  await renderApp(services);

  expect(screen.getByText('Weekly backups are paused')).toBeOnTheScreen();
});

test('reports an automatic backup that omitted the vault', async () => {
  await renderAfterBackupWithoutVault();

  expect(screen.getByText('Your vault isn’t backed up')).toBeOnTheScreen();
});

test('stops reporting the vault once the user chooses to omit it', async () => {
  await renderAfterBackupWithoutVault();
  await pressButton(/^Your vault isn’t backed up/);

  await pressButton('Back up without the vault');

  expect(screen.queryByText('Your vault isn’t backed up')).toBeNull();
});
