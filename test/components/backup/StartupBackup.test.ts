import {
  advanceClock,
  createBackedUpServices,
  createConnectedServices,
  DAY_MS,
  getDriveBackups,
  setDriveCondition,
} from '@test/support/backupFixtures';
import { createTestServices } from '@test/support/createTestDevice';
import { renderApp } from '@test/support/renderApp';

test('a due backup runs on start', async () => {
  const { device } = await createBackedUpServices();
  advanceClock(7 * DAY_MS);

  const services = await renderApp(await createTestServices(device));

  expect(getDriveBackups(services)).toHaveLength(2);
});

test('a manual backup that failed is retried at the next start', async () => {
  const services = await createConnectedServices();
  services.preferences.updatePreferences({ backupEnabled: false });
  setDriveCondition(services, 'offline');
  await services.backup.runBackup();
  setDriveCondition(services, 'online');

  await renderApp(await createTestServices(services.device));

  expect(getDriveBackups(services)).toHaveLength(1);
});
