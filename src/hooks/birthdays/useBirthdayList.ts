import { useMemo } from 'react';

import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import {
  getUpcomingBirthdays,
  type UpcomingBirthday,
} from '@/utils/birthdays/getUpcomingBirthdays';
import { groupBirthdaysByMonth, type MonthGroup } from '@/utils/birthdays/groupBirthdaysByMonth';
import { createSearchFilter } from '@/utils/createSearchFilter';

const filterBirthdays = createSearchFilter(({ person }: UpcomingBirthday) => [person.name]);

interface BirthdayList {
  nextBirthday: UpcomingBirthday | undefined;
  monthGroups: MonthGroup[];
}

/** A row would only repeat the highlight card for a birthday today. A sole person keeps the row. */
function omitHighlightedBirthday(birthdays: UpcomingBirthday[]): UpcomingBirthday[] {
  return birthdays.length > 1 && birthdays[0]?.daysLeft === 0 ? birthdays.slice(1) : birthdays;
}

/** `query` is null while the search is closed. */
export function useBirthdayList(query: string | null): BirthdayList {
  const people = useStoreState(useServices().birthdays.store, (state) => state);
  const currentDate = useCurrentDate();
  const formatters = useFormatters();
  const birthdays = useMemo(() => getUpcomingBirthdays(people, currentDate), [people, currentDate]);
  const monthGroups = useMemo(() => {
    const listedBirthdays =
      query === null ? omitHighlightedBirthday(birthdays) : filterBirthdays(birthdays, query);
    return groupBirthdaysByMonth(listedBirthdays, currentDate, formatters);
  }, [birthdays, query, currentDate, formatters]);
  return { nextBirthday: birthdays[0], monthGroups };
}
