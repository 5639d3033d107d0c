import { birthDateFormSchema, personSchema } from '@/schemas/birthdays';
import {
  createLeapMonthBirthday,
  createLunarBirthday,
  createPerson,
  createSolarBirthday,
} from '@test/support/birthdayFixtures';

function parseBirthDate(birthday, yearText) {
  return birthDateFormSchema.safeParse({ ...birthday, year: yearText });
}

test.each([
  ['Choose a month', 'month', createSolarBirthday(null, 1), ''],
  ['Choose a day', 'day', createSolarBirthday(1, null), ''],
  ['That month has only 30 days', 'day', createSolarBirthday(4, 31), ''],
  ['February 1999 has only 28 days', 'day', createSolarBirthday(2, 29), '1999'],
  ['That date is in the future', 'year', createSolarBirthday(1, 9), '2027'],
  ['That date is in the future', 'year', createLunarBirthday(12, 2), '2026'],
  ['That date is in the future', 'year', createLunarBirthday(1, 1), '2500'],
  ['A lunar month has at most 30 days', 'day', createLunarBirthday(1, 31), ''],
  ['1989 has no leap month 5', 'leapMonth', createLeapMonthBirthday(5, 10), '1989'],
  ['In 1990 that month has only 29 days', 'day', createLeapMonthBirthday(5, 30), '1990'],
  ['Enter the year as four digits, like 1985', 'year', createSolarBirthday(1, 1), '85'],
  ['Enter the year as four digits, like 1985', 'year', createSolarBirthday(1, 1), '2e3'],
  ['Enter a year from 1900 on, or leave it empty', 'year', createLunarBirthday(1, 1), '1899'],
])('the form reports "%s" for the %s', (message, fieldName, birthday, yearText) => {
  const { error } = parseBirthDate(birthday, yearText);

  expect(error?.issues).toMatchObject([{ message, path: [fieldName] }]);
});

test.each([
  ['29 February without a year', createSolarBirthday(2, 29), ''],
  ['a birth today', createSolarBirthday(1, 8, 2027), '2027'],
  ['lunar 2/30', createLunarBirthday(2, 30), ''],
  ['any leap month without a year', createLeapMonthBirthday(1, 1), ''],
  ['a year in full-width digits', createSolarBirthday(1, 1, 1985), ' １９８５ '],
])('the form accepts %s', (_, birthday, yearText) => {
  expect(parseBirthDate(birthday, yearText).data).toEqual(birthday);
});

test('the form clears the leap-month flag of a solar date', () => {
  const { data } = parseBirthDate({ ...createSolarBirthday(5, 10), leapMonth: true }, '');

  expect(data?.leapMonth).toBe(false);
});

test('a stored row with an impossible date is invalid', () => {
  expect(personSchema.safeParse(createPerson({ month: 4, day: 31 })).success).toBe(false);
});

test('a stored row stays valid when the clock is before the birth', () => {
  expect(personSchema.safeParse(createPerson({ year: 2030 })).success).toBe(true);
});
