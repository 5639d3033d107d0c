import { type CalendarDate, getCalendarYear } from '@/utils/calendarDate';
import type { Formatters } from '@/utils/createFormatters';

import type { UpcomingBirthday } from './getUpcomingBirthdays';

export interface MonthGroup {
  title: string;
  items: UpcomingBirthday[];
}

/** Keeps the order of `birthdays`. A month after the current year has its year in its title. */
export function groupBirthdaysByMonth(
  birthdays: UpcomingBirthday[],
  currentDate: CalendarDate,
  { formatDate }: Formatters,
): MonthGroup[] {
  const groupsByMonth = new Map<string, MonthGroup>();
  for (const birthday of birthdays) {
    const { occurrenceDate } = birthday;
    const yearMonth = occurrenceDate.slice(0, 'YYYY-MM'.length);
    const isCurrentYear = getCalendarYear(occurrenceDate) === getCalendarYear(currentDate);
    const group = groupsByMonth.get(yearMonth) ?? {
      title: formatDate(occurrenceDate, isCurrentYear ? 'month' : 'monthYear'),
      items: [],
    };
    group.items.push(birthday);
    groupsByMonth.set(yearMonth, group);
  }
  return [...groupsByMonth.values()];
}
