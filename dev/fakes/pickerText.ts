import type { DateTimePickerProps } from '@/interfaces/DateTimePickerProps';
import { createLocalDate, getCalendarDate, getClockTime } from '@/utils/calendarDate';

/** Returns `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
export function formatPickerText({ mode, initialValue }: DateTimePickerProps): string {
  return mode === 'date' ? getCalendarDate(initialValue) : getClockTime(initialValue);
}

/** As on a phone, the part that `mode` does not edit comes from `initialValue`. */
export function parsePickerText({ mode, initialValue }: DateTimePickerProps, text: string): Date {
  return mode === 'date'
    ? createLocalDate(text, getClockTime(initialValue))
    : createLocalDate(getCalendarDate(initialValue), text);
}
