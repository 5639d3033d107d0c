import { SAMPLE_PASSPHRASE } from '@dev/sampleData/samplePassphrase';
import {
  BACKUP_V1_ENTRY_COUNT,
  readBackupV1Text,
  readStoredData,
  setPickedFile,
} from '@test/support/backupFixtures';
import { createTestServices } from '@test/support/createTestDevice';

function createTextWithTitle(title: string) {
  const file = JSON.parse(readBackupV1Text());
  const data = {
    ...file.data,
    items: [],
    itemHistory: [],
    persons: [],
    gifts: [],
    memos: [],
    quotes: [],
  };
  return JSON.stringify({ ...file, data: { ...data, lists: [{ ...data.lists[0], title }] } });
}

test('the version 1 fixture restores completely', async () => {
  const services = await createTestServices();
  setPickedFile(services, readBackupV1Text());
  const { file } = await services.backup.pickBackupFile();

  await services.backup.restoreWithVault(file, {
    scope: 'everything',
    passphrase: SAMPLE_PASSPHRASE,
  });

  expect(readStoredData(services).data).toMatchObject(JSON.parse(readBackupV1Text()).data);
  expect(services.vault.countEntries()).toBe(BACKUP_V1_ENTRY_COUNT);
});

test.each([
  ['a file over 100 MB', 'tooLarge', () => new Uint8Array(100_000_001)],
  ['a JPEG image', 'notBackup', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['UTF-16 text', 'wrongEncoding', () => Buffer.from(`\uFEFF${readBackupV1Text()}`, 'utf16le')],
  ['Latin-1 text', 'wrongEncoding', () => Buffer.from(createTextWithTitle('Café'), 'latin1')],
])('%s has the problem %s', async (_title, problem, createBytes) => {
  const services = await createTestServices();
  setPickedFile(services, createBytes());

  const result = await services.backup.pickBackupFile();

  expect(result).toEqual({ status: 'invalid', problem });
});

test('a replacement character in the user’s own text is accepted', async () => {
  const services = await createTestServices();
  setPickedFile(services, createTextWithTitle('Caf\uFFFD'));

  const result = await services.backup.pickBackupFile();

  expect(result.status).toBe('success');
});
