import { createConnectedServices, getDriveBackups } from '@test/support/backupFixtures';

const PERSON = {
  name: 'Rita',
  calendar: 'solar',
  month: 1,
  day: 1,
  year: null,
  leapMonth: false,
  offsets: [],
  remindTime: '09:00',
};

function saveMemo({ memos }, text: string) {
  memos.saveMemo({ id: 'memo', title: text, body: text, pinned: false });
}

test.each([
  ['a list title', 80, ({ lists }, title) => lists.createList({ title })],
  [
    'an item name',
    120,
    ({ lists, listItems }, name) => listItems.addItems(lists.store.getState()[0].id, [{ name }]),
  ],
  ['a person’s name', 120, ({ birthdays }, name) => birthdays.addPerson({ ...PERSON, name })],
  [
    'a gift idea',
    500,
    ({ birthdays }, text) =>
      birthdays.addPerson({ ...PERSON, giftIdeas: [{ text, given: false }] }),
  ],
  ['a memo title', 200, saveMemo],
  [
    'a quote’s page',
    30,
    ({ quotes }, page) => quotes.addQuote({ text: 'Text', book: '', author: '', page }),
  ],
  [
    'a currency symbol',
    6,
    ({ preferences }, currencySymbol) => preferences.updatePreferences({ currencySymbol }),
  ],
])(
  '%s of %i characters that ends in an unpaired surrogate is backed up',
  async (_title, length, saveText) => {
    const services = await createConnectedServices();
    saveText(services, '\uD83D'.padStart(length, 'a'));

    const result = await services.backup.runBackup();

    expect(result).toEqual({ status: 'success' });
  },
);

test('U+0000, at which iOS truncates stored text, is removed', async () => {
  const services = await createConnectedServices();
  saveMemo(services, 'Bin\0 days');

  await services.backup.runBackup();

  expect(getDriveBackups(services)[0].data.memos[0].body).toBe('Bin days');
});
