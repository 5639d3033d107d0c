import * as fc from 'fast-check';

import { CALENDARS, REMINDER_OFFSETS } from '@/constants/birthdays';
import { EMPTY_VAULT_ENTRIES } from '@/constants/emptyVaultEntries';
import { LIST_ICONS, LIST_KINDS, LIST_TINTS } from '@/constants/lists';
import { APPEARANCES } from '@/constants/settings';
import { replaceBackupData } from '@/services/backup/backupQueries';
import { createReplacementServices } from '@test/support/backupFixtures';
import { createUnlockedVault } from '@test/support/vaultFixtures';

const text = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 8 }),
  fc.constantFrom('"; drop table lists; --', 'line\r\nbreak', '\\u0041', '\u2028', ' padded '),
);
const name = text.map((value) => `a${value}z`);
const timestamp = fc.integer({ min: 0, max: 4e12 }).map((timeMs) => new Date(timeMs).toISOString());
const price = fc.option(fc.integer({ min: -99_999, max: 99_999 }).map((value) => value / 1000));
const clockTime = fc.constantFrom('00:00', '09:30', '23:59');

function createRows(fields, minLength = 0) {
  const row = fc.record({ id: fc.uuid(), ...fields }, { noNullPrototype: true });
  return fc.uniqueArray(row, { selector: ({ id }) => id, minLength, maxLength: 6 });
}

const lists = createRows(
  {
    title: name,
    kind: fc.constantFrom(...LIST_KINDS),
    icon: fc.constantFrom(...LIST_ICONS),
    tint: fc.constantFrom(...LIST_TINTS),
    budgetCents: fc.option(fc.integer({ min: 1, max: 100_000 })),
    hideChecked: fc.boolean(),
    isTemplate: fc.boolean(),
    createdAt: timestamp,
    updatedAt: timestamp,
  },
  1,
);

const persons = createRows(
  {
    name,
    calendar: fc.constantFrom(...CALENDARS),
    month: fc.integer({ min: 1, max: 12 }),
    day: fc.integer({ min: 1, max: 28 }),
    year: fc.option(fc.integer({ min: 1900, max: 2026 })),
    leapMonth: fc.boolean(),
    offsets: fc.subarray([...REMINDER_OFFSETS]),
    remindTime: clockTime,
    contactId: fc.option(text),
  },
  1,
).map((rows) =>
  rows.map((row) => ({
    ...row,
    leapMonth: row.leapMonth && row.calendar === 'lunar' && row.year === null,
  })),
);

const backupData = fc.record({ lists, persons }).chain((parents) =>
  fc.record({
    lists: fc.constant(parents.lists),
    persons: fc.constant(parents.persons),
    items: createRows({
      listId: fc.constantFrom(...parents.lists.map(({ id }) => id)),
      name,
      quantity: fc.constantFrom(0.25, 1, 999),
      unitPrice: price,
      checked: fc.boolean(),
      position: fc.nat(10),
      note: text,
      reminderAt: fc.constantFrom(null, '2020-01-01T08:00', '2030-03-10T02:30'),
    }),
    itemHistory: createRows({
      name,
      listKind: fc.constantFrom(...LIST_KINDS),
      unitPrice: price,
      lastUsedAt: timestamp,
    }).map((rows) => rows.map(({ id, ...row }) => ({ ...row, normalizedName: id }))),
    gifts: createRows({
      personId: fc.constantFrom(...parents.persons.map(({ id }) => id)),
      text: name,
      given: fc.boolean(),
      position: fc.nat(10),
    }),
    memos: createRows({ title: text, body: text, pinned: fc.boolean(), updatedAt: timestamp }),
    quotes: createRows({
      text: name,
      book: name,
      author: name,
      page: fc.constantFrom('', '412', 'xiv'),
      createdAt: timestamp,
    }),
    preferences: fc.record({
      currencySymbol: fc.constantFrom(null, '€', 'zł'),
      defaultReminderTime: clockTime,
      appearance: fc.constantFrom(...APPEARANCES),
      backupEnabled: fc.boolean(),
    }),
  }),
);

const vaultInputs = fc.array(
  fc
    .tuple(
      fc.constantFrom(...Object.values(EMPTY_VAULT_ENTRIES)),
      fc.record({ title: name, notes: text, password: text, pin: text }),
    )
    .map(([emptyEntry, fields]) => ({ ...emptyEntry, ...fields })),
);

/** Uses plain SQL, so the comparison does not depend on the queries under test. */
function readUserData({ device: { database }, vault }) {
  const tables = database.all(`
    select name from sqlite_master where type = 'table'
    and name not like 'vault%' and name not in ('device_values', '__drizzle_migrations')`);
  return {
    tables: Object.fromEntries(
      tables.map((table) => [table.name, database.all(`select * from ${table.name}`)]),
    ),
    entries: vault.store.getState().entries,
  };
}

test('a restore on a new device with a new keystore returns identical data', async () => {
  const property = fc.asyncProperty(backupData, vaultInputs, text, async (data, inputs, suffix) => {
    const passphrase = `twelve letters ${suffix}`;
    const source = await createUnlockedVault([], passphrase);
    replaceBackupData(source.device.database, data);
    source.preferences.invalidateState();
    source.vault.addEntries(inputs);
    await source.backup.connectDrive();
    await source.backup.runBackup();
    const target = await createReplacementServices(source);
    await target.backup.connectDrive();

    const { file } = await target.backup.readDriveBackup(target.backup.store.getState().backups[0]);
    await target.backup.restoreWithVault(file, { scope: 'everything', passphrase });

    expect(readUserData(target)).toEqual(readUserData(source));
  });

  await fc.assert(property, { numRuns: 15 });
});

test('the database has no user table beyond those in a backup', async () => {
  const { tables } = readUserData(await createUnlockedVault());

  expect(Object.keys(tables).sort()).toEqual([
    'gift_ideas',
    'item_history',
    'list_items',
    'lists',
    'memos',
    'people',
    'preferences',
    'quotes',
  ]);
});
