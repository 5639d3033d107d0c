import { MIN_CALENDAR_YEAR } from '@/constants/birthdays';
import type { Contact, ContactDate } from '@/interfaces/ContactSource';
import { type Birthday, birthdaySchema } from '@/schemas/birthdays';
import { type CalendarDate, createCalendarDate } from '@/utils/calendarDate';

/** Address books fill an unknown year with 0, 1604, 1900 or the current year. */
function getBirthYear({ year, month, day }: ContactDate, currentDate: CalendarDate): number | null {
  if (year === null || year <= MIN_CALENDAR_YEAR) return null;
  return createCalendarDate(year, month, day) > currentDate ? null : year;
}

function parseBirthday(calendar: Birthday['calendar'], date: ContactDate): Birthday | null {
  return birthdaySchema.safeParse({ ...date, calendar, leapMonth: false }).data ?? null;
}

/** Returns the lunar birthday, else the solar one, or null when neither is a possible date. */
export function readContactBirthday(
  { solarBirthday, lunarBirthday }: Contact,
  currentDate: CalendarDate,
): Birthday | null {
  const birthday = lunarBirthday && parseBirthday('lunar', { ...lunarBirthday, year: null });
  if (birthday || !solarBirthday) return birthday;
  const year = getBirthYear(solarBirthday, currentDate);
  return parseBirthday('solar', { ...solarBirthday, year });
}
