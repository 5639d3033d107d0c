import { screen } from '@testing-library/react-native';

import { renderSettings, submitNewPassphrase } from '@test/support/backupActions';
import {
  advanceClock,
  createBackedUpServices,
  createConnectedServices,
  DAY_MS,
  getDriveBackups,
  PASSPHRASE,
  setDriveCondition,
} from '@test/support/backupFixtures';
import { pressButton, runInApp } from '@test/support/userActions';

/** Otherwise the app would write a due backup as it starts. */
function renderWithWeeklyBackupsOff(services) {
  services.preferences.updatePreferences({ backupEnabled: false });
  return renderSettings(services);
}

test('shows the time of the last backup, and that it holds the vault', async () => {
  await renderSettings(await createBackedUpServices());

  expect(screen.getByText('Backed up today')).toBeOnTheScreen();
  expect(screen.getByText(/^8:00\sAM · vault included$/)).toBeOnTheScreen();
});

test('shows that a backup made without the vault lacks it', async () => {
  await renderWithWeeklyBackupsOff(await createConnectedServices(['Mail']));
  await pressButton('Back up now');

  await pressButton('Back up without the vault');

  expect(screen.getByText(/· no vault$/)).toBeOnTheScreen();
});

test('shows an overdue state after more than a week', async () => {
  const services = await createBackedUpServices();
  advanceClock(8 * DAY_MS);

  await renderWithWeeklyBackupsOff(services);

  expect(screen.getByText('Backup overdue')).toBeOnTheScreen();
});

test('shows progress while a backup runs', async () => {
  const services = await renderSettings(await createConnectedServices());
  setDriveCondition(services, 'slow');

  await pressButton('Back up now');

  expect(screen.getByLabelText('Backup progress')).toBeOnTheScreen();
});

test('never shows a directory on the phone as backed up', async () => {
  const services = await createConnectedServices();
  services.device.fakes.driveStore.store.setState({ pickerResponse: 'phoneStorage' });
  await services.backup.connectDrive();
  await services.backup.runBackup();

  await renderSettings(services);

  expect(screen.getByText('On this phone only')).toBeOnTheScreen();
  expect(screen.queryByText(/^Backed up/)).toBeNull();
});

test.each([
  ['offline', 'Backup needs a connection'],
  ['refusing', 'Backup needs a connection'],
  ['full', 'Your drive is full'],
  ['accessLost', 'Reconnect your drive'],
])('the drive condition %s shows "%s"', async (condition, expectedTitle) => {
  const services = await createConnectedServices();
  setDriveCondition(services, condition);
  await services.backup.runDueBackup();

  await renderSettings(services);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('Reconnect completes the backup that was due', async () => {
  const services = await createBackedUpServices();
  advanceClock(7 * DAY_MS);
  setDriveCondition(services, 'accessLost');
  await services.backup.runDueBackup();
  await renderSettings(services);

  await pressButton('Reconnect');

  expect(getDriveBackups(services)).toHaveLength(2);
});

test('setting a passphrase after a backup without the vault writes one more', async () => {
  const services = await createConnectedServices(['Mail']);
  await services.backup.runBackup();
  await renderSettings(services);
  await pressButton('Back up now');
  await pressButton('Set a passphrase');

  await submitNewPassphrase(PASSPHRASE);

  expect(getDriveBackups(services).map((file) => 'vault' in file)).toEqual([false, true]);
});

test('a resume while the first passphrase is being set causes no duplicate backup', async () => {
  const services = await renderWithWeeklyBackupsOff(await createConnectedServices(['Mail']));
  await pressButton('Back up now');
  await pressButton('Set a passphrase');
  await runInApp(() => services.preferences.updatePreferences({ backupEnabled: true }));
  await runInApp(() => services.device.fakes.appLifecycle.emitEvent('resume'));

  await submitNewPassphrase(PASSPHRASE);

  expect(getDriveBackups(services).map((file) => 'vault' in file)).toEqual([false, true]);
});

test('leaving the passphrase screen without one writes no backup', async () => {
  const services = await renderWithWeeklyBackupsOff(await createConnectedServices(['Mail']));
  await pressButton('Back up now');
  await pressButton('Set a passphrase');

  await pressButton('Back');

  expect(getDriveBackups(services)).toEqual([]);
});
