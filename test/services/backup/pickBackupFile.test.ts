import { SAMPLE_PASSPHRASE } from '@dev/sampleData/samplePassphrase';
import {
  BACKUP_V1_ENTRY_COUNT,
  readBackupV1,
  readBackupV1Text,
  readStoredData,
  setPickedFile,
} from '@test/support/backupFixtures';
import { createTestServices } from '@test/support/createTestDevice';

function createTextWithTitle(title: string) {
  const file = readBackupV1();
  file.data.lists[0].title = title;
  return JSON.stringify(file);
}

test('the version 1 fixture restores completely', async () => {
  const services = await createTestServices();
  setPickedFile(services, readBackupV1Text());
  const { file } = await services.backup.pickBackupFile();

  await services.backup.restoreWithVault(file, {
    scope: 'everything',
    passphrase: SAMPLE_PASSPHRASE,
  });

  expect(readStoredData(services).data).toMatchObject(readBackupV1().data);
  expect(services.vault.countEntries()).toBe(BACKUP_V1_ENTRY_COUNT);
});

test.each([
  ['a file over 100 MB', 'tooLarge', () => new Uint8Array(100_000_001)],
  ['a file cut inside a character', 'truncated', () => Buffer.from('{"title":"茶').subarray(0, -1)],
  ['a JPEG image', 'notUtf8', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['UTF-16 text', 'notUtf8', () => Buffer.from(`\uFEFF${readBackupV1Text()}`, 'utf16le')],
  ['Latin-1 text', 'notUtf8', () => Buffer.from(createTextWithTitle('Café'), 'latin1')],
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
