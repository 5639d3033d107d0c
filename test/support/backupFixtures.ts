import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { BackupFile } from '@/schemas/backup';
import { readBackupData } from '@/services/backup/backupQueries';
import { readVaultSnapshot } from '@/services/backup/vaultSnapshot';
import { SAMPLE_PASSPHRASE } from '@dev/sampleData/samplePassphrase';

import { createTestDevice, createTestServices } from './createTestDevice';
import { createUnlockedVault } from './vaultFixtures';

export const PASSPHRASE = 'copper kettle meadow';
export const DAY_MS = 86_400_000;
export const BACKUP_V1_ENTRY_COUNT = 8;

const BACKUP_V1_PATH = path.join(__dirname, '../fixtures/backup-v1.json');

type TestServices = Awaited<ReturnType<typeof createTestServices>>;

export function readBackupV1Text() {
  return readFileSync(BACKUP_V1_PATH, 'utf8');
}

export function readBackupV1(): BackupFile {
  return JSON.parse(readBackupV1Text());
}

export function restoreBackupV1({ backup }: TestServices, options = {}) {
  return backup.restoreWithVault(readBackupV1(), {
    scope: 'everything',
    passphrase: SAMPLE_PASSPHRASE,
    ...options,
  });
}

/** Locks the vault, and loses its keys by removing the screen lock and setting a new one. */
export function invalidateKeys({ vault, device }: TestServices) {
  vault.lock();
  device.fakes.keyStore.removeScreenLock();
  device.fakes.keyStore.store.setState({ deviceSecurity: 'screenLock' });
}

/** Returns services with the list "Weekly" and a connected, empty drive. */
export async function createConnectedServices(vaultTitles: string[] = [], passphrase?: string) {
  const services = await createUnlockedVault(vaultTitles, passphrase);
  services.lists.createList({ title: 'Weekly' });
  await services.backup.connectDrive();
  return services;
}

/** Returns services whose drive has one backup, of the list "Weekly" and the login "Mail". */
export async function createBackedUpServices() {
  const services = await createConnectedServices(['Mail'], PASSPHRASE);
  await services.backup.runBackup();
  return services;
}

/** Returns a backup of the list "Weekly" and the login "Mail". */
export async function createBackupFile() {
  return getDriveBackups(await createBackedUpServices())[0];
}

/** Starts a new installation, not yet connected, whose drive has the files of `previous`. */
export async function createReplacementServices(previous: TestServices) {
  const device = await createTestDevice();
  device.fakes.driveStore.store.setState({ files: getDriveFiles(previous) });
  return createTestServices(device);
}

export function getDriveFiles({ device }: TestServices) {
  return device.fakes.driveStore.store.getState().files;
}

/** Returns the drive's files in the order that they were written. */
export function getDriveBackups(services: TestServices): BackupFile[] {
  return Object.values(getDriveFiles(services)).map((bytes) =>
    JSON.parse(Buffer.from(bytes).toString()),
  );
}

export function setDriveFile(services: TestServices, fileId: string, text: string) {
  const files = { ...getDriveFiles(services), [fileId]: Buffer.from(text) };
  services.device.fakes.driveStore.store.setState({ files });
}

export function setDriveCondition({ device }: TestServices, condition) {
  device.fakes.driveStore.store.setState({ condition });
}

export function setPickedFile({ device }: TestServices, content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  device.fakes.filePicker.setChooser(async () => ({ name: 'backup.json', bytes }));
}

export function advanceClock(durationMs: number) {
  jest.setSystemTime(Date.now() + durationMs);
}

/** Runs one manual backup on each of the next `dayCount` days. */
export async function runDailyBackups({ backup }: TestServices, dayCount: number) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    advanceClock(DAY_MS);
    await backup.runBackup();
  }
}

export function getListTitles({ lists }: TestServices) {
  return lists.store.getState().map(({ title }) => title);
}

/** Everything that a restore can change, with the vault as ciphertext. */
export function readStoredData({ device }: TestServices) {
  const { adapters, database } = device;
  return { data: readBackupData(database), vault: readVaultSnapshot({ ...adapters, database }) };
}
