// Prints a Tuckbox backup as JSON, with `vault` replaced by its decrypted entries.
// It needs Node only, so it also works outside this project. See docs/backup-format.md.
import { Buffer } from 'node:buffer';
import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';

const BACKUP_VERSION = 1;
const KEY_BYTE_COUNT = 32;
const TAG_BYTE_COUNT = 16;
const MAX_ITERATION_COUNT = 10_000_000;

function parseBackup(bytes) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new Error('The file is truncated or is not UTF-8 JSON');
  }
}

function validateHeader(backup) {
  if (typeof backup?.installationId !== 'string')
    throw new Error('The file is not a Tuckbox backup: installationId is missing');
  if (backup.version !== BACKUP_VERSION)
    throw new Error(`version must be ${BACKUP_VERSION}, received ${backup.version}`);
}

/** Reads one line from standard input. Without an output stream, a terminal does not echo it. */
async function readPassphrase() {
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  if (process.stdin.isTTY) console.error('Type the recovery passphrase and press Enter.');
  const { value: passphrase } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (!passphrase) throw new Error('No passphrase was given on standard input');
  return passphrase;
}

function normalizePassphrase(passphrase) {
  return passphrase
    .normalize('NFKC')
    .replace(/[\u2018-\u201B]/g, "'")
    .replace(/[\u201C-\u201F]/g, '"');
}

function deriveKey(passphrase, { salt, iterationCount }) {
  if (iterationCount > MAX_ITERATION_COUNT)
    throw new Error(`iterationCount ${iterationCount} exceeds ${MAX_ITERATION_COUNT}`);
  const saltBytes = Buffer.from(salt, 'base64');
  const password = normalizePassphrase(passphrase);
  return pbkdf2Sync(password, saltBytes, iterationCount, KEY_BYTE_COUNT, 'sha256');
}

function decryptEntries(key, { iv, cipher }) {
  const cipherBytes = Buffer.from(cipher, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', key, Buffer.from(iv, 'base64'), {
    authTagLength: TAG_BYTE_COUNT,
  });
  decipher.setAuthTag(cipherBytes.subarray(-TAG_BYTE_COUNT));
  const plaintext = decipher.update(cipherBytes.subarray(0, -TAG_BYTE_COUNT));
  try {
    decipher.final();
  } catch {
    throw new Error('The passphrase is wrong, or vault.cipher is damaged');
  }
  return JSON.parse(plaintext.toString('utf8'));
}

async function printBackup(backupPath) {
  if (!backupPath) throw new Error('Usage: node decryptBackup.mjs <backup.json>');
  const backup = parseBackup(readFileSync(backupPath));
  validateHeader(backup);
  if (backup.vault) {
    const key = deriveKey(await readPassphrase(), backup.vault);
    backup.vault = decryptEntries(key, backup.vault);
  }
  console.log(JSON.stringify(backup, null, 2));
}

printBackup(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
