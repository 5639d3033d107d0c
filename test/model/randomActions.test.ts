import * as fc from 'fast-check';

import { readBackupData } from '@/services/backup/backupQueries';
import { readReminderData } from '@/services/reminders/reminderQueries';
import { createVaultService } from '@/services/vault/createVaultService';
import { createFormatters } from '@/utils/createFormatters';
import { limitNotifications, planNotifications } from '@/utils/reminders/planNotifications';
import { createFakeAppLifecycle } from '@dev/fakes/createFakeAppLifecycle';
import { SAMPLE_PASSPHRASE } from '@dev/sampleData/samplePassphrase';
import { createUnlockedVault } from '@test/support/vaultFixtures';

import { ACTIONS } from './actions';

const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(ACTIONS)), fc.nat(9999)), {
  maxLength: 120,
  size: 'max',
});

function indexRows(rows, key = 'id') {
  return { rowCount: rows.length, ...Object.fromEntries(rows.map((row) => [row[key], row])) };
}

async function applyStep(state, [actionName, seed]) {
  try {
    const result = await ACTIONS[actionName](state, seed);
    if (typeof result === 'function') state.undoFunctions.push(result);
  } catch (error) {
    if (!error.message.includes('disk is full')) throw error;
  }
  await jest.advanceTimersByTimeAsync(1000);
}

/** Checks `assertInvariant` after each step of random action sequences. */
function checkInvariant(assertInvariant) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const state = {
      ...(await createUnlockedVault(['Mail'], SAMPLE_PASSPHRASE)),
      undoFunctions: [],
    };
    await state.reminders.requestPermission();
    await state.backup.connectDrive();
    for (const step of steps) {
      await applyStep(state, step);
      await assertInvariant(state, state.device.database);
    }
  });
  return fc.assert(property, { numRuns: 12, unbiased: true });
}

test('the stores always equal the database', () =>
  checkInvariant(({ lists, listItems, birthdays, memos, quotes, preferences }, database) => {
    const data = readBackupData(database);

    expect(indexRows(lists.store.getState())).toEqual(indexRows(data.lists));
    expect(indexRows(data.lists.flatMap(({ id }) => listItems.getItems(id)))).toEqual(
      indexRows(data.items),
    );
    expect(indexRows(birthdays.store.getState())).toEqual(indexRows(data.persons));
    expect(indexRows(birthdays.giftIdeaStore.getState())).toEqual(indexRows(data.gifts));
    expect(indexRows(memos.store.getState())).toEqual(indexRows(data.memos));
    expect(indexRows(quotes.store.getState())).toEqual(indexRows(data.quotes));
    expect(preferences.store.getState()).toEqual(data.preferences);
  }));

test('the vault store always equals the decrypted rows, and is empty while locked', () =>
  checkInvariant(async ({ vault, adapters }, database) => {
    const { isUnlocked, entries } = vault.store.getState();
    const secondVault = createVaultService({
      ...adapters,
      database,
      appLifecycle: createFakeAppLifecycle(),
    });
    await secondVault.unlock();

    expect(indexRows(entries)).toEqual(
      indexRows(isUnlocked ? secondVault.store.getState().entries : []),
    );
  }));

test('the positions in each list are always 0..n-1', () =>
  checkInvariant((_state, database) => {
    const invalidLists = database.values(`SELECT list_id FROM list_items GROUP BY list_id
      HAVING min(position) != 0 OR max(position) != count(*) - 1 OR count(DISTINCT position) != count(*)`);

    expect(invalidLists).toEqual([]);
  }));

test('the future notifications always equal the plan', () =>
  checkInvariant(async ({ adapters: { notificationScheduler, locale } }, database) => {
    const plan = planNotifications(
      readReminderData(database),
      new Date(),
      createFormatters(locale, null),
    );
    const pendingRequests = await notificationScheduler.getPendingRequests();
    const futureRequests = pendingRequests.filter(({ triggerAtMs }) => triggerAtMs > Date.now());

    expect(indexRows(futureRequests, 'identifier')).toEqual(
      indexRows(limitNotifications(plan, 60), 'identifier'),
    );
  }));
