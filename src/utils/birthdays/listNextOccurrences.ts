import type { Birthday } from '@/schemas/birthdays';
import { addCalendarDays, type CalendarDate } from '@/utils/calendarDate';

import { getNextOccurrence, type Occurrence } from './getNextOccurrence';

/** Returns `occurrenceCount` birthdays from `currentDate` on, or fewer at the lunar table's end. */
export function listNextOccurrences(
  birthday: Birthday,
  currentDate: CalendarDate,
  occurrenceCount: number,
): Occurrence[] {
  const occurrences: Occurrence[] = [];
  let occurrence = getNextOccurrence(birthday, currentDate);
  while (occurrence && occurrences.length < occurrenceCount) {
    occurrences.push(occurrence);
    occurrence = getNextOccurrence(birthday, addCalendarDays(occurrence.occurrenceDate, 1));
  }
  return occurrences;
}
