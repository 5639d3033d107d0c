import * as fc from 'fast-check';

import { personSchema } from '@/schemas/birthdays';
import { planContactImport } from '@/utils/birthdays/planContactImport';
import {
  createContact,
  createLunarBirthday,
  createPerson,
  createSolarBirthday,
} from '@test/support/birthdayFixtures';

function createPlan(contacts, people = []) {
  return planContactImport(contacts, people, '2027-01-08');
}

test('leaves out a contact without a birthday', () => {
  const plan = createPlan([createContact({ solarBirthday: null })]);

  expect(plan).toEqual({ candidates: [], alreadyImportedCount: 0, unreadableCount: 0 });
});

test.each([1604, 1900, 0, null, 2027])('reads the year %s as unknown', (year) => {
  const plan = createPlan([createContact({ solarBirthday: { year, month: 4, day: 2 } })]);

  expect(plan.candidates).toMatchObject([createSolarBirthday(4, 2, null)]);
});

test('prefers a lunar birthday to a solar one', () => {
  const plan = createPlan([createContact({ lunarBirthday: { month: 2, day: 30 } })]);

  expect(plan.candidates).toMatchObject([createLunarBirthday(2, 30, null)]);
});

test.each([
  { year: 1990, month: 2, day: 31 },
  { year: 1990, month: 13, day: 1 },
  { year: null, month: NaN, day: NaN },
])('skips only the contact with the date $year-$month-$day', (solarBirthday) => {
  const plan = createPlan([
    createContact({ id: '2', name: 'Ben', solarBirthday }),
    createContact(),
  ]);

  expect(plan).toMatchObject({ candidates: [{ name: 'Maya' }], unreadableCount: 1 });
});

test.each([
  ['contact id', { contactId: '1', name: 'Sis', month: 5 }],
  ['name and date', { name: 'MAYÁ', year: null }],
  ['name and converted lunar date', createLunarBirthday(2, 18, 1991)],
])('recognises an imported person by %s', (_, overrides) => {
  const plan = createPlan([createContact()], [createPerson(overrides)]);

  expect(plan).toMatchObject({ candidates: [], alreadyImportedCount: 1 });
});

test.each([
  ['name', { day: 3 }],
  ['date', { name: 'Mia' }],
])('offers a contact who shares only the %s of a person', (_, overrides) => {
  expect(createPlan([createContact()], [createPerson(overrides)]).candidates).toHaveLength(1);
});

test('merges copies of a contact into the one with a birth year', () => {
  const copy = createContact({ id: '2', solarBirthday: { year: null, month: 4, day: 2 } });

  const plan = createPlan([copy, createContact(), { ...copy, id: '3' }]);

  expect(plan.candidates).toMatchObject([{ contactId: '1', year: 1991 }]);
});

test('skips the copy of a contact who was imported and renamed', () => {
  const person = createPerson({ contactId: '1', name: 'Sis' });

  const plan = createPlan([createContact(), createContact({ id: '2' })], [person]);

  expect(plan.candidates).toEqual([]);
});

test('sorts by name, ignoring case and accents', () => {
  const plan = createPlan(
    ['Zoe', 'Émile', 'adam'].map((name) => createContact({ id: name, name })),
  );

  expect(plan.candidates.map(({ name }) => name)).toEqual(['adam', 'Émile', 'Zoe']);
});

test.each([
  ['collapses white space', ' Maya \n Rao ', 'Maya Rao'],
  ['labels an empty name', ' ', 'Unnamed contact'],
  ['truncates a 1 MB name', 'a'.repeat(1_000_000), 'a'.repeat(120)],
  ['does not split a surrogate pair', `${'a'.repeat(119)}🎂`, 'a'.repeat(119)],
])('%s', (_, name, expectedName) => {
  expect(createPlan([createContact({ name })]).candidates).toMatchObject([{ name: expectedName }]);
});

test('every candidate is a valid person', () => {
  const dates = fc.record({
    year: fc.option(fc.integer({ min: 1800, max: 2200 })),
    month: fc.integer({ min: -1, max: 14 }),
    day: fc.integer({ min: -1, max: 33 }),
  });
  const contacts = fc.record({
    id: fc.uuid(),
    name: fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
    solarBirthday: fc.option(dates),
    lunarBirthday: fc.option(dates, { freq: 2 }),
  });

  fc.assert(
    fc.property(fc.array(contacts), (contactList) =>
      createPlan(contactList).candidates.every(
        (candidate) => personSchema.safeParse(createPerson(candidate)).success,
      ),
    ),
  );
});
