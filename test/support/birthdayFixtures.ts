import type { Contact } from '@/interfaces/ContactSource';
import type { Birthday, Person, PersonInput } from '@/schemas/birthdays';

export function createSolarBirthday(month, day, year: number | null = null): Birthday {
  return { calendar: 'solar', month, day, year, leapMonth: false };
}

export function createLunarBirthday(month, day, year: number | null = null): Birthday {
  return { calendar: 'lunar', month, day, year, leapMonth: false };
}

export function createLeapMonthBirthday(month, day, year: number | null = null): Birthday {
  return { calendar: 'lunar', month, day, year, leapMonth: true };
}

/** Maya, born on 2 April 1991. */
export function createPerson(overrides: Partial<Person & PersonInput> = {}): Person & PersonInput {
  return {
    id: 'maya',
    name: 'Maya',
    ...createSolarBirthday(4, 2, 1991),
    offsets: ['1d', '0d'],
    remindTime: '09:00',
    contactId: null,
    ...overrides,
  };
}

/** Has the name and the birthday of `createPerson`. */
export function createContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: '1',
    name: 'Maya',
    solarBirthday: { year: 1991, month: 4, day: 2 },
    lunarBirthday: null,
    ...overrides,
  };
}
