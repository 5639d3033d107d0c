import { z } from 'zod';

import {
  CALENDARS,
  MAX_CALENDAR_YEAR,
  MAX_GIFT_IDEA_LENGTH,
  MAX_MONTH_LENGTHS,
  MAX_PERSON_NAME_LENGTH,
  MIN_CALENDAR_YEAR,
  REMINDER_OFFSETS,
} from '@/constants/birthdays';
import { findBirthdayError } from '@/utils/birthdays/findBirthdayError';
import { getSolarBirthDate } from '@/utils/birthdays/getNextOccurrence';
import { getCalendarDate } from '@/utils/calendarDate';

import { clockTimeSchema, createRequiredTextSchema, idSchema } from './common';

const FUTURE_DATE_MESSAGE = 'That date is in the future';

const birthdayFieldsSchema = z.object({
  calendar: z.enum(CALENDARS),
  month: z.int('Choose a month').min(1).max(12),
  day: z.int('Choose a day').min(1).max(MAX_MONTH_LENGTHS.solar),
  /** A year of `calendar`: lunar 12/5 of 1989 is 1 January 1990. */
  year: z
    .int()
    .min(MIN_CALENDAR_YEAR, `Enter a year from ${MIN_CALENDAR_YEAR} on, or leave it empty`)
    .max(MAX_CALENDAR_YEAR, FUTURE_DATE_MESSAGE)
    .nullable(),
  leapMonth: z.boolean(),
});

export type Birthday = z.infer<typeof birthdayFieldsSchema>;

function rejectImpossibleDate(birthday: Birthday, context: z.RefinementCtx): void {
  if (context.issues.length > 0) return;
  const error = findBirthdayError(birthday);
  if (error) context.addIssue({ code: 'custom', path: [error.field], message: error.message });
}

/** For input only: a stored row stays valid when the phone's clock is set back. */
function rejectFutureDate(birthday: Birthday, context: z.RefinementCtx): void {
  const birthDate = getSolarBirthDate(birthday);
  if (birthDate !== null && birthDate > getCalendarDate(new Date())) {
    context.addIssue({ code: 'custom', path: ['year'], message: FUTURE_DATE_MESSAGE });
  }
}

export const birthdaySchema = birthdayFieldsSchema.superRefine(rejectImpossibleDate);

export const personSchema = z
  .object({
    id: idSchema,
    name: createRequiredTextSchema('Enter a name', MAX_PERSON_NAME_LENGTH),
    ...birthdayFieldsSchema.shape,
    offsets: z.array(z.enum(REMINDER_OFFSETS)),
    remindTime: clockTimeSchema,
    contactId: z.string().nullable(),
  })
  .superRefine(rejectImpossibleDate);

export const giftIdeaSchema = z.object({
  id: idSchema,
  personId: idSchema,
  text: createRequiredTextSchema('Enter a gift idea', MAX_GIFT_IDEA_LENGTH),
  given: z.boolean(),
  position: z.int().nonnegative(),
});

export const birthDateFormSchema = birthdayFieldsSchema
  .extend({
    month: z.number().nullable().pipe(birthdayFieldsSchema.shape.month),
    day: z.number().nullable().pipe(birthdayFieldsSchema.shape.day),
    year: z
      .string()
      .normalize('NFKC')
      .trim()
      .regex(/^(\d{4})?$/, { error: 'Enter the year as four digits, like 1985', abort: true }),
  })
  .transform((values) => ({
    ...values,
    year: values.year === '' ? null : Number(values.year),
    leapMonth: values.calendar === 'lunar' && values.leapMonth,
  }))
  .pipe(birthdaySchema.superRefine(rejectFutureDate));

/** Blank text is allowed here, and dropped from the form's output. */
const giftTextFormSchema = z
  .string()
  .trim()
  .transform((text) => text || null)
  .pipe(giftIdeaSchema.shape.text.nullable());

export const personFormSchema = z
  .object({
    name: personSchema.shape.name,
    birthDate: birthDateFormSchema,
    offsets: personSchema.shape.offsets,
    remindTime: personSchema.shape.remindTime,
    giftIdeas: z.array(z.object({ text: giftTextFormSchema, given: giftIdeaSchema.shape.given })),
    newGiftText: giftTextFormSchema,
  })
  .transform(({ birthDate, giftIdeas, newGiftText, ...fields }): PersonInput => ({
    ...fields,
    ...birthDate,
    giftIdeas: [...giftIdeas, { text: newGiftText, given: false }].flatMap(({ text, given }) =>
      text === null ? [] : { text, given },
    ),
  }));

export type Person = z.infer<typeof personSchema>;
export type GiftIdea = z.infer<typeof giftIdeaSchema>;
export type GiftIdeaInput = Pick<GiftIdea, 'text' | 'given'>;
export type BirthDateFormValues = z.input<typeof birthDateFormSchema>;
export type PersonFormValues = z.input<typeof personFormSchema>;

export interface PersonInput extends Omit<Person, 'id' | 'contactId'> {
  contactId?: Person['contactId'];
  giftIdeas?: GiftIdeaInput[];
}
