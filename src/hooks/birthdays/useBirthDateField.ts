import { useState } from 'react';
import { useController } from 'react-hook-form';

import { birthDateFormSchema, type BirthDateFormValues, type Birthday } from '@/schemas/birthdays';

import { createBirthDateValues, type PersonForm } from './usePersonForm';

const YEAR_DIGIT_COUNT = 4;

interface BirthDateField {
  values: BirthDateFormValues;
  /** Undefined until `values` are a possible date. */
  birthday: Birthday | undefined;
  /** At most one field has an error at a time. */
  getFieldError: (fieldName: keyof BirthDateFormValues) => string | undefined;
  updateValues: (changes: Partial<BirthDateFormValues>) => void;
  /** Keeps the month, day and year. Directly after a conversion, it reverts that instead. */
  selectCalendar: (calendar: Birthday['calendar']) => void;
  applyConversion: (lunarBirthday: Birthday) => void;
  setIsYearFocused: (isFocused: boolean) => void;
}

/** Validates the date on each change. Unfinished input is an error only after a save attempt. */
export function useBirthDateField({ control }: PersonForm): BirthDateField {
  const { field, formState } = useController({ control, name: 'birthDate' });
  const [isYearFocused, setIsYearFocused] = useState(false);
  const [unconvertedValues, setUnconvertedValues] = useState<BirthDateFormValues | null>(null);
  const values = field.value;
  const result = birthDateFormSchema.safeParse(values);
  const isTypingYear = isYearFocused && values.year !== '' && values.year.length < YEAR_DIGIT_COUNT;
  const isUnfinished = values.month === null || values.day === null || isTypingYear;
  const issue = formState.isSubmitted || !isUnfinished ? result.error?.issues[0] : undefined;

  function updateValues(changes: Partial<BirthDateFormValues>): void {
    setUnconvertedValues(null);
    field.onChange({ ...values, ...changes });
  }

  return {
    values,
    birthday: result.data,
    getFieldError: (fieldName) => (issue?.path[0] === fieldName ? issue.message : undefined),
    updateValues,
    selectCalendar(calendar) {
      if (calendar !== values.calendar) updateValues(unconvertedValues ?? { calendar });
    },
    applyConversion(lunarBirthday) {
      setUnconvertedValues(values);
      field.onChange(createBirthDateValues(lunarBirthday));
    },
    setIsYearFocused,
  };
}
