import { backupDataSchema } from '@/schemas/backup';
import { readBackupV1 } from '@test/support/backupFixtures';

// The values that docs/backup-format.md allows. A later version must not accept fewer.
const ICONS =
  'cart checkbox home balloon airplane briefcase restaurant gift medkit paw hammer school';

function isAccepted(tableName: string, fieldName: string, value: unknown) {
  const { data } = readBackupV1();
  data[tableName][0][fieldName] = value;
  return backupDataSchema.safeParse(data).success;
}

test.each([
  ['lists', 'title', 80],
  ['items', 'name', 120],
  ['items', 'note', 1_000_000],
  ['itemHistory', 'name', 120],
  ['persons', 'name', 120],
  ['gifts', 'text', 500],
  ['memos', 'title', 200],
  ['memos', 'body', 100_000],
  ['quotes', 'text', 10_000],
  ['quotes', 'book', 200],
  ['quotes', 'author', 120],
  ['quotes', 'page', 30],
])('version 1 accepts %s.%s with %i characters', (tableName, fieldName, length) => {
  expect(isAccepted(tableName, fieldName, 'a'.repeat(length))).toBe(true);
});

test.each([
  ['lists', 'kind', ['shopping', 'todo']],
  ['lists', 'icon', ICONS.split(' ')],
  ['lists', 'tint', ['green', 'amber', 'violet', 'red', 'grey']],
  ['items', 'quantity', [0.001, 999]],
  ['items', 'unitPrice', [-999_999_999, 0.001, 999_999_999]],
  ['persons', 'offsets', [[], ['30d', '14d', '7d', '3d', '1d', '0d']]],
])('version 1 accepts %s.%s with each of %j', (tableName, fieldName, values) => {
  expect(values.filter((value) => !isAccepted(tableName, fieldName, value))).toEqual([]);
});
