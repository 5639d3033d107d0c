import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useServices } from '@/providers/ServicesContext';
import {
  type Person,
  personFormSchema,
  type PersonFormValues,
  type PersonInput,
} from '@/schemas/birthdays';

export type PersonForm = UseFormReturn<PersonFormValues, unknown, PersonInput>;

export function usePersonForm(person: Person | undefined): PersonForm {
  const { preferences } = useServices();
  const input: PersonInput = person ?? {
    name: '',
    calendar: 'solar',
    month: 1,
    day: 1,
    year: null,
    leapMonth: false,
    offsets: ['1d', '0d'],
    remindTime: preferences.store.getState().defaultReminderTime,
  };
  return useForm({
    resolver: zodResolver(personFormSchema),
    defaultValues: { ...input, year: input.year?.toString() ?? '' },
  });
}
