import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SAMPLE_PASSPHRASE } from '@dev/sampleData/samplePassphrase';
import {
  createConnectedServices,
  getDriveBackups,
  BACKUP_V1_ENTRY_COUNT,
  readBackupV1Text,
} from '@test/support/backupFixtures';

const SCRIPT_PATH = path.join(__dirname, '../../scripts/decryptBackup.mjs');

/** Runs a copy outside the project, where no package can be resolved. */
function runScript(content: string | Buffer, input: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'tuckbox-'));
  copyFileSync(SCRIPT_PATH, path.join(directory, 'decryptBackup.mjs'));
  writeFileSync(path.join(directory, 'backup.json'), content);
  const options = { cwd: directory, input, encoding: 'utf8' } as const;
  const result = spawnSync(process.execPath, ['decryptBackup.mjs', 'backup.json'], options);
  rmSync(directory, { recursive: true });
  return result;
}

async function createBackupText(passphrase?: string) {
  const services = await createConnectedServices(['Mail'], passphrase);
  await services.backup.runBackup();
  return JSON.stringify(getDriveBackups(services)[0]);
}

test('decrypts the version 1 fixture', () => {
  const { stdout } = runScript(readBackupV1Text(), `${SAMPLE_PASSPHRASE}\n`);

  expect(JSON.parse(stdout).vault).toHaveLength(BACKUP_V1_ENTRY_COUNT);
});

test('normalises the passphrase as the app does', async () => {
  const backupText = await createBackupText('Zo\u00EB\'s "fine" phrase 1');

  const { stdout } = runScript(backupText, 'Zoe\u0308’s “\uFB01ne” phrase \uFF11');

  expect(JSON.parse(stdout).vault).toMatchObject([{ title: 'Mail', password: 'Mail password' }]);
});

test('needs no passphrase for a backup without a vault', async () => {
  const { stdout } = runScript(await createBackupText(), '');

  expect(JSON.parse(stdout).data.lists).toMatchObject([{ title: 'Weekly' }]);
});

test.each([
  ['The passphrase is wrong', readBackupV1Text()],
  ['truncated', readBackupV1Text().slice(0, 100)],
  ['not UTF-8', Buffer.from('{"version":1,"installationId":"é"}', 'latin1')],
  ['not a Tuckbox backup', '{"version":1}'],
  ['version must be 1, received 2', '{"version":2,"installationId":"a"}'],
  ['iterationCount 10000001', readBackupV1Text().replace(/310000(?=\s*})/, '10000001')],
])('fails with "%s"', (expectedMessage, content) => {
  const result = runScript(content, 'not the passphrase\n');

  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});
