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
  ['a missing table', 'invalidContent', (file) => delete file.data.memos],
  ['month 13', 'invalidContent', (file) => (file.data.persons[0].month = 13)],
  ['a duplicate id', 'invalidContent', (file) => file.data.lists.push(file.data.lists[0])],
  ['1 MB of empty rows', 'invalidContent', (file) => (file.data.items = Array(340_000).fill({}))],
  ['a vault without its id', 'invalidContent', (file) => delete file.vaultId],
  ['a short iv', 'invalidContent', (file) => (file.vault.iv = 'AAAA')],
  ['a cipher that is not base64', 'invalidContent', (file) => (file.vault.cipher += '!')],
  ['zero iterations', 'invalidContent', (file) => (file.vault.iterationCount = 0)],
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
