import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { DEFAULT_REMINDER_OFFSETS } from '@/constants/birthdays';
import { useServices } from '@/providers/ServicesContext';
import {
  type BirthDateFormValues,
  type Birthday,
  type Person,
  personFormSchema,
  type PersonFormValues,
  type PersonInput,
} from '@/schemas/birthdays';

import { useGiftIdeas } from './useGiftIdeas';

const EMPTY_BIRTH_DATE: BirthDateFormValues = {
  calendar: 'solar',
  month: null,
  day: null,
  year: '',
  leapMonth: false,
};

export type PersonForm = UseFormReturn<PersonFormValues, unknown, PersonInput>;

export function createBirthDateValues(birthday: Birthday): BirthDateFormValues {
  const { calendar, month, day, year, leapMonth } = birthday;
  return { calendar, month, day, year: year?.toString() ?? '', leapMonth };
}

export function usePersonForm(person: Person | undefined): PersonForm {
  const { preferences } = useServices();
  const giftIdeas = useGiftIdeas(person?.id);
  return useForm({
    resolver: zodResolver(personFormSchema),
    defaultValues: {
      name: person?.name ?? '',
      birthDate: person ? createBirthDateValues(person) : EMPTY_BIRTH_DATE,
      offsets: person?.offsets ?? DEFAULT_REMINDER_OFFSETS,
      remindTime: person?.remindTime ?? preferences.store.getState().defaultReminderTime,
      giftIdeas: giftIdeas.map(({ text, given }) => ({ text, given })),
      newGiftText: '',
    },
  });
}
