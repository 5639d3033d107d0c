import * as fc from 'fast-check';

import { parseBackupText } from '@/utils/backup/parseBackupText';
import { readBackupV1Text } from '@test/support/backupFixtures';

const BACKUP_TEXT = readBackupV1Text().trim();

function editBackup(applyEdit) {
  const file = JSON.parse(BACKUP_TEXT);
  applyEdit(file);
  return JSON.stringify(file);
}

test.each([
  ['a byte-order mark', `\uFEFF${BACKUP_TEXT}`],
  ['tabs and CRLF', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t').replaceAll('\n', '\r\n')],
  ['escaped slashes', BACKUP_TEXT.replaceAll('/', '\\/')],
  [
    'reordered keys',
    JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(BACKUP_TEXT)).reverse())),
  ],
  ['an unknown field', editBackup((file) => (file.data.preferences.adFree = true))],
])('ignores %s', (_title, text) => {
  expect(parseBackupText(text)).toEqual({ status: 'success', file: JSON.parse(BACKUP_TEXT) });
});

test.each([
  ['an empty file', 'truncated', ''],
  ['a 1 MB line of open objects', 'truncated', '{"a":'.repeat(200_000)],
  ['a CSV file', 'notBackup', 'name,url\nMail,example.com'],
  ['JSON null', 'notBackup', 'null'],
  ['another app’s JSON', 'notBackup', '{"version":3,"data":{}}'],
])('%s has the problem %s', (_title, problem, text) => {
  expect(parseBackupText(text)).toEqual({ status: 'invalid', problem });
});

test.each([
  ['version 2', 'newerVersion', (file) => Object.assign(file, { version: 2, data: 'changed' })],
  [
    '10,000,001 iterations',
    'tooManyIterations',
    (file) => (file.vault.iterationCount = 10_000_001),
  ],
  ['an item without its list', 'brokenReferences', (file) => (file.data.lists = [])],
  ['a gift without its person', 'brokenReferences', (file) => (file.data.persons = [])],
])('a backup with %s has the problem %s', (_title, problem, applyEdit) => {
  expect(parseBackupText(editBackup(applyEdit))).toEqual({ status: 'invalid', problem });
});

test.each([
  ['a version as text', 'version', (file) => (file.version = '1')],
  [
    'a timestamp with an offset',
    'createdAt',
    (file) => (file.createdAt = '2027-01-08T18:30+05:30'),
  ],
  ['a missing table', 'data.memos', (file) => delete file.data.memos],
  ['month 13', 'data.persons[2].month', (file) => (file.data.persons[2].month = 13)],
  ['a duplicate id', 'data.lists[1].id', (file) => file.data.lists.unshift(file.data.lists[0])],
  ['1 MB of empty rows', 'data.items[0].id', (file) => (file.data.items = Array(340_000).fill({}))],
  ['a vault without its id', 'vaultId', (file) => delete file.vaultId],
  ['a short iv', 'vault.iv', (file) => (file.vault.iv = 'AAAA')],
  ['a cipher that is not base64', 'vault.cipher', (file) => (file.vault.cipher += '!')],
  ['zero iterations', 'vault.iterationCount', (file) => (file.vault.iterationCount = 0)],
])('a backup with %s has invalid content at %s', (_title, fieldPath, applyEdit) => {
  const result = parseBackupText(editBackup(applyEdit));

  expect(result).toEqual({ status: 'invalid', problem: 'invalidContent', fieldPath });
});

test('a backup that is cut at any length is truncated', () => {
  fc.assert(
    fc.property(fc.nat(BACKUP_TEXT.length - 1), (length) => {
      expect(parseBackupText(BACKUP_TEXT.slice(0, length)).problem).toBe('truncated');
    }),
  );
});

test('arbitrary JSON in place of a row is invalid content', () => {
  const tableName = fc.constantFrom(
    'lists',
    'items',
    'itemHistory',
    'persons',
    'gifts',
    'memos',
    'quotes',
  );

  fc.assert(
    fc.property(tableName, fc.jsonValue(), (name, value) => {
      const text = editBackup((file) => file.data[name].push(value));

      expect(parseBackupText(text).problem).toBe('invalidContent');
    }),
  );
});

test('arbitrary JSON in any top-level field never throws', () => {
  const fieldName = fc.constantFrom(...Object.keys(JSON.parse(BACKUP_TEXT)));

  fc.assert(
    fc.property(fieldName, fc.jsonValue(), (name, value) => {
      const text = editBackup((file) => (file[name] = value));

      expect(() => parseBackupText(text)).not.toThrow();
    }),
  );
});
