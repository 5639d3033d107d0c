import { createPerson } from '@test/support/birthdayFixtures';
import { createTestServices } from '@test/support/createTestDevice';

const GIFT_IDEAS = [
  { text: 'Tea', given: false },
  { text: 'Scarf', given: true },
];

async function createServicesWithPerson() {
  const services = await createTestServices();
  const person = services.birthdays.addPerson(createPerson({ giftIdeas: GIFT_IDEAS }));
  return { ...services, person };
}

function getState(birthdays) {
  return { people: birthdays.store.getState(), giftIdeas: birthdays.giftIdeaStore.getState() };
}

async function getStateAfterRestart(device) {
  return getState((await createTestServices(device)).birthdays);
}

test('stores a person with gift ideas in their order', async () => {
  const { device } = await createServicesWithPerson();

  expect(await getStateAfterRestart(device)).toMatchObject({
    people: [{ name: 'Maya' }],
    giftIdeas: GIFT_IDEAS,
  });
});

test('an update replaces the gift ideas and renumbers them', async () => {
  const { birthdays, device, person } = await createServicesWithPerson();

  birthdays.updatePerson({ ...person, giftIdeas: GIFT_IDEAS.slice(1) });

  const { giftIdeas } = await getStateAfterRestart(device);
  expect(giftIdeas).toMatchObject([{ text: 'Scarf', position: 0 }]);
});

test('an update without gift ideas keeps them', async () => {
  const { birthdays, device, person } = await createServicesWithPerson();

  birthdays.updatePerson({ ...person, name: 'Sis' });

  expect((await getStateAfterRestart(device)).giftIdeas).toMatchObject(GIFT_IDEAS);
});

test('an update that fails at its last statement changes nothing', async () => {
  const { birthdays, device, person } = await createServicesWithPerson();
  const expectedState = getState(birthdays);
  device.sqlite.subscribeToWrites(
    jest
      .fn()
      .mockReturnValueOnce(undefined)
      .mockReturnValueOnce(undefined)
      .mockImplementationOnce(() => {
        throw new Error('disk I/O error');
      }),
  );

  expect(() => birthdays.updatePerson({ ...person, name: 'Sis', giftIdeas: GIFT_IDEAS })).toThrow();

  expect(await getStateAfterRestart(device)).toEqual(expectedState);
});

test('deleting a person deletes the gift ideas', async () => {
  const { birthdays, device, person } = await createServicesWithPerson();

  birthdays.deletePerson(person.id);

  expect(await getStateAfterRestart(device)).toEqual({ people: [], giftIdeas: [] });
});

test('undo restores the person and the gift ideas', async () => {
  const { birthdays, device, person } = await createServicesWithPerson();
  const expectedState = getState(birthdays);
  const undoDeletion = birthdays.deletePerson(person.id);

  undoDeletion();

  expect(await getStateAfterRestart(device)).toEqual(expectedState);
});

test('undo keeps a person who exists again', async () => {
  const { birthdays, person } = await createServicesWithPerson();
  const undoDeletion = birthdays.deletePerson(person.id);
  undoDeletion();
  birthdays.updatePerson({ ...person, name: 'Sis' });

  undoDeletion();

  expect(birthdays.store.getState()).toMatchObject([{ name: 'Sis' }]);
});

test('no notification contains a gift idea', async () => {
  const { reminders, device } = await createServicesWithPerson();

  await reminders.requestPermission();

  expect(await device.fakes.notificationScheduler.getPendingRequests()).toMatchObject([
    { title: 'Maya’s birthday is tomorrow', body: 'Fri, Apr 2 · turns 36' },
    { title: 'Maya’s birthday is today', body: 'Fri, Apr 2 · turns 36' },
  ]);
});
