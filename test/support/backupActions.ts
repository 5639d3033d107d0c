import { createBackupFile, setPickedFile } from './backupFixtures';
import { renderApp } from './renderApp';
import { enterText, openTab, pressButton } from './userActions';

export async function renderSettings(existingServices?) {
  const services = await renderApp(existingServices);
  await openTab('Settings');
  return services;
}

export async function renderBackupScreen(existingServices?) {
  const services = await renderSettings(existingServices);
  await pressButton(/^Backup and restore/);
  return services;
}

/** Opens the restore sheet for a picked backup of the list "Weekly" and the login "Mail". */
export async function renderRestoreSheet(existingServices?) {
  const file = await createBackupFile();
  const services = await renderBackupScreen(existingServices);
  setPickedFile(services, JSON.stringify(file));
  await pressButton('Restore from a file');
  return services;
}

export async function restoreEverything(passphrase: string) {
  await enterText('Recovery passphrase', passphrase);
  await pressButton('Restore everything');
}

export async function submitNewPassphrase(passphrase: string) {
  await enterText('New passphrase', passphrase);
  await enterText('Repeat passphrase', passphrase);
  await pressButton('Save');
}
