import { z } from 'zod';

import {
  CALENDARS,
  MAX_CALENDAR_YEAR,
  MAX_GIFT_IDEA_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MIN_CALENDAR_YEAR,
  REMINDER_OFFSETS,
} from '@/constants/birthdays';
import { getSolarMonthLength } from '@/utils/calendarDate';

import { clockTimeSchema, createRequiredTextSchema, idSchema } from './common';

const REFERENCE_LEAP_YEAR = 2000;
const MAX_LUNAR_MONTH_LENGTH = 30;
const YEAR_MESSAGE = `Enter a year from ${MIN_CALENDAR_YEAR}`;

export const personSchema = z.object({
  id: idSchema,
  name: createRequiredTextSchema('Enter a name', MAX_PERSON_NAME_LENGTH),
  calendar: z.enum(CALENDARS),
  month: z.int().min(1).max(12),
  day: z.int().min(1).max(31),
  year: z
    .int(YEAR_MESSAGE)
    .min(MIN_CALENDAR_YEAR, YEAR_MESSAGE)
    .max(MAX_CALENDAR_YEAR, YEAR_MESSAGE)
    .nullable(),
  leapMonth: z.boolean(),
  offsets: z.array(z.enum(REMINDER_OFFSETS)),
  remindTime: clockTimeSchema,
  contactId: z.string().nullable(),
});

export const giftIdeaSchema = z.object({
  id: idSchema,
  personId: idSchema,
  text: createRequiredTextSchema('Enter a gift idea', MAX_GIFT_IDEA_LENGTH),
  given: z.boolean(),
  position: z.int().nonnegative(),
});

export type GiftIdea = z.infer<typeof giftIdeaSchema>;
export type Person = z.infer<typeof personSchema>;
export type PersonInput = Omit<Person, 'id' | 'contactId'>;
export type Birthday = Pick<Person, 'calendar' | 'month' | 'day' | 'year' | 'leapMonth'>;

function isDayInMonth({ calendar, month, day, year }: Birthday): boolean {
  if (calendar === 'lunar') return day <= MAX_LUNAR_MONTH_LENGTH;
  return day <= getSolarMonthLength(year ?? REFERENCE_LEAP_YEAR, month);
}

export const personFormSchema = personSchema
  .omit({ id: true, contactId: true })
  .extend({
    year: z
      .string()
      .trim()
      .transform((text) => (text === '' ? null : Number(text)))
      .pipe(personSchema.shape.year),
  })
  .refine(isDayInMonth, { path: ['day'], message: 'That month has no such day' });

export type PersonFormValues = z.input<typeof personFormSchema>;
