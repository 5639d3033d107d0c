import { generateContacts } from '@dev/sampleData/sampleContacts';
import { createContact } from '@test/support/birthdayFixtures';
import { createTestServices } from '@test/support/createTestDevice';

async function createServicesWithContacts(contacts = [createContact()]) {
  const services = await createTestServices();
  services.device.fakes.contactSource.store.setState({ permission: 'granted', contacts });
  return services;
}

async function importAllBirthdays({ contactImport }) {
  return contactImport.importBirthdays((await contactImport.findBirthdays()).candidates);
}

function failSecondPeopleInsert(sqlite) {
  let insertCount = 0;
  sqlite.subscribeToWrites((sqlText) => {
    if (!sqlText.startsWith('insert into "people"')) return;
    insertCount += 1;
    if (insertCount === 2) throw new Error('disk I/O error');
  });
}

test('imported people get the default reminders at the default time', async () => {
  const services = await createServicesWithContacts();
  services.preferences.updatePreferences({ defaultReminderTime: '18:30' });

  await importAllBirthdays(services);

  expect(services.birthdays.store.getState()).toMatchObject([
    { name: 'Maya', month: 4, day: 2, year: 1991, offsets: ['1d', '0d'], remindTime: '18:30' },
  ]);
});

test('a second import after a restart keeps edits and gift ideas', async () => {
  const services = await createServicesWithContacts();
  await importAllBirthdays(services);
  const editedPerson = { ...services.birthdays.store.getState()[0], name: 'Sis', day: 3 };
  services.birthdays.updatePerson({ ...editedPerson, giftIdeas: [{ text: 'Tea', given: false }] });
  const restartedServices = await createTestServices(services.device);

  await importAllBirthdays(restartedServices);

  expect(restartedServices.birthdays.store.getState()).toEqual([editedPerson]);
  expect(restartedServices.birthdays.giftIdeaStore.getState()).toMatchObject([{ text: 'Tea' }]);
});

test('on a new phone, people match by name and date, and not by a reused id', async () => {
  const oldServices = await createServicesWithContacts([createContact({ id: '1' })]);
  await importAllBirthdays(oldServices);
  const newServices = await createServicesWithContacts([
    createContact({ id: '1', name: 'Ben' }),
    createContact({ id: '2' }),
  ]);
  newServices.birthdays.addPeople(oldServices.birthdays.store.getState());

  const { candidates } = await newServices.contactImport.findBirthdays();

  expect(candidates).toMatchObject([{ name: 'Ben' }]);
});

test('imports 5,000 contacts', async () => {
  const services = await createServicesWithContacts(generateContacts(5000));

  await importAllBirthdays(services);

  const { birthdays } = await createTestServices(services.device);
  expect(birthdays.store.getState()).toHaveLength(5000);
});

test('an import that fails part-way adds nobody', async () => {
  const services = await createServicesWithContacts(generateContacts(600));
  failSecondPeopleInsert(services.device.sqlite);

  await expect(importAllBirthdays(services)).rejects.toThrow();

  const { birthdays } = await createTestServices(services.device);
  expect(birthdays.store.getState()).toEqual([]);
});
