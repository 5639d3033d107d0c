import { DEFAULT_REMINDER_OFFSETS, REMINDER_OFFSETS } from '@/constants/birthdays';
import type { Birthday, PersonInput } from '@/schemas/birthdays';
import type { Services } from '@/services/createServices';
import {
  addCalendarDays,
  getCalendarDate,
  getSolarMonthLength,
  parseCalendarDate,
} from '@/utils/calendarDate';

import type { SampleDataSet } from './SampleDataSet';

type SamplePerson = Birthday & Pick<PersonInput, 'name'> & Partial<PersonInput>;

/** Returns a solar birthday that is `daysLeft` days from today. */
function createUpcomingBirthday(daysLeft: number, age: number | null): Birthday {
  const occurrenceDate = addCalendarDays(getCalendarDate(new Date()), daysLeft);
  const { year, month, day } = parseCalendarDate(occurrenceDate);
  const hasBirthYear = age !== null && day <= getSolarMonthLength(year - age, month);
  return {
    calendar: 'solar',
    year: hasBirthYear ? year - age : null,
    month,
    day,
    leapMonth: false,
  };
}

function createLunarBirthday(year: number, month: number, day: number): Birthday {
  return { calendar: 'lunar', year, month, day, leapMonth: false };
}

function createTypicalPeople(): SamplePerson[] {
  return [
    {
      name: 'Maya',
      ...createUpcomingBirthday(0, 34),
      giftIdeas: [{ text: 'Pottery class', given: false }],
    },
    { name: 'Grandma', ...createLunarBirthday(1945, 12, 8) },
    { name: 'Tomás', ...createUpcomingBirthday(19, null) },
    { name: 'Priya', ...createUpcomingBirthday(34, 29) },
    { name: 'Uncle Wei', ...createLunarBirthday(1967, 1, 15) },
    { name: 'Noor', calendar: 'solar', year: null, month: 2, day: 29, leapMonth: false },
    { name: 'Jonas', ...createUpcomingBirthday(60, 41) },
    {
      name: 'Auntie Lin',
      ...createLunarBirthday(1968, 8, 15),
      offsets: ['7d', '0d'],
      giftIdeas: [
        { text: 'Oolong sampler', given: false },
        { text: 'Silk scarf', given: true },
      ],
    },
  ];
}

function createExtremePeople(): SamplePerson[] {
  return [
    {
      name: 'Great-aunt Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh',
      ...createUpcomingBirthday(0, 104),
      offsets: [...REMINDER_OFFSETS],
      giftIdeas: [
        {
          text: 'The hand-bound first edition of the mountain cookbook that she mentioned at New Year, if the shop by the station still has it',
          given: false,
        },
        {
          text: 'https://example.com/gifts/cashmere-blanket-extra-large-forest-green',
          given: true,
        },
      ],
    },
    { name: 'Zoë', ...createUpcomingBirthday(0, null) },
    { name: '欧阳娜娜', ...createUpcomingBirthday(1, 1) },
    {
      name: 'Bartholomew Montgomery-Fitzwilliam III',
      calendar: 'solar',
      year: 1924,
      month: 2,
      day: 29,
      leapMonth: false,
    },
    {
      name: 'Second cousin Alexandria Chen-Vanderbilt from Kuala Lumpur',
      ...createLunarBirthday(1984, 10, 29),
      leapMonth: true,
    },
  ];
}

export function addSampleBirthdays({ birthdays }: Services, dataSet: SampleDataSet): void {
  for (const person of dataSet === 'typical' ? createTypicalPeople() : createExtremePeople()) {
    birthdays.addPerson({ offsets: DEFAULT_REMINDER_OFFSETS, remindTime: '09:00', ...person });
  }
}
