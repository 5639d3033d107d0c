import type { Person } from '@/schemas/birthdays';
import { type CalendarDate, countDaysBetween } from '@/utils/calendarDate';

import { getNextOccurrence, type Occurrence } from './getNextOccurrence';
import { sortByName } from './sortByName';

export interface UpcomingBirthday extends Occurrence {
  person: Person;
  daysLeft: number;
}

/** Returns each person's next birthday, soonest first, and by name within a day. */
export function getUpcomingBirthdays(
  people: Person[],
  currentDate: CalendarDate,
): UpcomingBirthday[] {
  return sortByName(people)
    .flatMap((person) => {
      const occurrence = getNextOccurrence(person, currentDate);
      if (!occurrence) return [];
      const daysLeft = countDaysBetween(currentDate, occurrence.occurrenceDate);
      return { ...occurrence, person, daysLeft };
    })
    .sort((first, second) => first.daysLeft - second.daysLeft);
}
