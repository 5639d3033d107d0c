import { addCalendarDays, getCalendarDate } from '@/utils/calendarDate';
import { SAMPLE_PASSPHRASE } from '@dev/sampleData/samplePassphrase';
import { createTestServices } from '@test/support/createTestDevice';
import { createLoginInput } from '@test/support/vaultFixtures';

const HOUR_MS = 3_600_000;

/** Applies `applyAction` to the element of `values` that `seed` selects, if there is one. */
function applyToElement(values, seed, applyAction) {
  return values.length > 0 ? applyAction(values[seed % values.length]) : undefined;
}

function applyToList({ lists }, seed, applyAction) {
  return applyToElement(lists.store.getState(), seed, ({ id }) => applyAction(id));
}

function applyToItem({ lists, listItems }, seed, applyAction) {
  return applyToElement(
    lists.store.getState().flatMap(({ id }) => listItems.getItems(id)),
    seed,
    applyAction,
  );
}

function applyToRecord({ store }, seed, applyAction) {
  return applyToElement(store.getState(), seed, applyAction);
}

function applyToEntry({ vault }, seed, applyAction) {
  return applyToElement(vault.store.getState().entries, seed, ({ id }) => applyAction(id));
}

function createItem(seed) {
  const reminderDate = addCalendarDays(getCalendarDate(new Date()), seed % 5);
  return {
    name: `Item ${seed}`,
    unitPrice: seed / 100,
    reminderAt: seed % 2 ? `${reminderDate}T18:00` : null,
  };
}

function createPerson(seed) {
  return {
    name: `Person ${seed}`,
    calendar: seed % 2 ? 'lunar' : 'solar',
    month: (seed % 12) + 1,
    day: (seed % 28) + 1,
    year: null,
    leapMonth: false,
    offsets: ['30d', '0d'],
    remindTime: `1${seed % 10}:00`,
    giftIdeas: [{ text: `Gift ${seed}`, given: false }],
  };
}

function applyToBackupFile({ backup, device }, seed, applyAction) {
  return applyToElement(
    Object.values(device.fakes.driveStore.store.getState().files),
    seed,
    async (bytes) => {
      device.fakes.filePicker.setChooser(async () => ({ name: 'backup.json', bytes }));
      await applyAction((await backup.pickBackupFile()).file);
    },
  );
}

/** Each takes the model's state and a random integer. A returned function is an undo. */
export const ACTIONS = {
  createList: ({ lists, listItems }, seed) =>
    listItems.addItems(
      lists.createList({ title: `List ${seed}` }).id,
      [seed, seed + 1, seed + 2].map(createItem),
    ),
  renameList: (state, seed) =>
    applyToList(state, seed, (id) => state.lists.updateList(id, { title: `List ${seed}` })),
  deleteList: (state, seed) => applyToList(state, seed, state.lists.deleteList),
  saveAsTemplate: (state, seed) => applyToList(state, seed, state.lists.saveAsTemplate),
  uncheckAll: (state, seed) => applyToList(state, seed, state.listItems.uncheckAllItems),
  removeChecked: (state, seed) => applyToList(state, seed, state.listItems.deleteCheckedItems),
  addItem: (state, seed) =>
    applyToList(state, seed, (id) => state.listItems.addItems(id, [createItem(seed)])),
  toggleItem: (state, seed) =>
    applyToItem(state, seed, (item) => state.listItems.setItemChecked(item, !item.checked)),
  checkItemInWidget: (state, seed) =>
    applyToItem(state, seed, ({ id }) => state.widgets.checkItem('1', id)),
  editItem: (state, seed) =>
    applyToItem(state, seed, (item) => state.listItems.updateItem(item, createItem(seed))),
  moveItem: (state, seed) =>
    applyToItem(state, seed, (item) =>
      state.listItems.moveItem(item, (seed >> 3) % state.listItems.getItems(item.listId).length),
    ),
  deleteItem: (state, seed) =>
    applyToItem(state, seed, ({ id, listId }) => state.listItems.deleteItems(listId, [id])),

  addPerson: ({ birthdays }, seed) => birthdays.addPerson(createPerson(seed)),
  editPerson: ({ birthdays }, seed) =>
    applyToRecord(birthdays, seed, ({ id }) =>
      birthdays.updatePerson({ ...createPerson(seed), id }),
    ),
  deletePerson: ({ birthdays }, seed) =>
    applyToRecord(birthdays, seed, ({ id }) => birthdays.deletePerson(id)),

  saveMemo: ({ memos }, seed) =>
    memos.saveMemo({
      id: `memo-${seed % 4}`,
      title: '',
      body: `Memo ${seed}`,
      pinned: seed % 3 === 0,
    }),
  deleteMemo: ({ memos }, seed) => applyToRecord(memos, seed, ({ id }) => memos.deleteMemo(id)),
  addQuote: ({ quotes }, seed) =>
    quotes.addQuote({ text: `Quote ${seed}`, book: 'Emma', author: '', page: '' }),
  deleteQuote: ({ quotes }, seed) =>
    applyToRecord(quotes, seed, ({ id }) => quotes.deleteQuote(id)),

  async addEntry({ vault }, seed) {
    await vault.unlock();
    vault.addEntries([createLoginInput(`Login ${seed}`)]);
  },
  editEntry: (state, seed) =>
    applyToEntry(state, seed, (id) =>
      state.vault.updateEntry(id, createLoginInput(`Login ${seed}`)),
    ),
  deleteEntry: (state, seed) =>
    applyToEntry(state, seed, (id) => {
      const undoDeletion = state.vault.deleteEntry(id);
      return () => state.vault.store.getState().isUnlocked && undoDeletion();
    }),
  lockVault: ({ vault }) => vault.lock(),

  runBackup: ({ backup }) => backup.runBackup(),
  restoreWithoutVault: (state, seed) =>
    applyToBackupFile(state, seed, state.backup.restoreWithoutVault),
  restoreWithVault: (state, seed) =>
    applyToBackupFile(state, seed, (file) =>
      state.backup.restoreWithVault(file, {
        scope: seed % 2 ? 'everything' : 'vaultOnly',
        passphrase: SAMPLE_PASSPHRASE,
      }),
    ),
  undoRestore: ({ backup }) => backup.undoRestore(),

  undoEarlierAction: ({ undoFunctions }) => undoFunctions.pop()?.(),
  setDiskState: ({ device }, seed) => device.sqlite.store.setState({ isDiskFull: seed % 4 === 0 }),
  resumeLater({ device: { fakes } }, seed) {
    fakes.appLifecycle.emitEvent('background');
    jest.setSystemTime(Date.now() + (seed % 100) * HOUR_MS);
    fakes.notificationScheduler.deliverDueRequests();
    fakes.appLifecycle.emitEvent('resume');
  },
  async restartApp(state) {
    Object.assign(state, await createTestServices(state.device), { undoFunctions: [] });
  },
};
