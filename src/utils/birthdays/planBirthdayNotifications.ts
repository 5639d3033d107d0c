import { REMINDER_OFFSET_DETAILS, type ReminderOffset } from '@/constants/birthdays';
import type { NotificationRequest } from '@/interfaces/NotificationScheduler';
import type { Person } from '@/schemas/birthdays';
import { addCalendarDays, createLocalDate, getCalendarDate } from '@/utils/calendarDate';
import type { Formatters } from '@/utils/createFormatters';
import { createPersonUrl } from '@/utils/deepLinks';

import { formatOccurrence } from './birthdayText';
import { getNextOccurrence, type Occurrence } from './getNextOccurrence';

function createRequest(
  person: Person,
  offset: ReminderOffset,
  occurrence: Occurrence,
  formatters: Formatters,
): NotificationRequest {
  const { dayCount, relativeText } = REMINDER_OFFSET_DETAILS[offset];
  const triggerDate = addCalendarDays(occurrence.occurrenceDate, -dayCount);
  return {
    identifier: `birthday:${person.id}:${offset}:${triggerDate}T${person.remindTime}`,
    title: `${person.name}’s birthday is ${relativeText}`,
    body: formatOccurrence(occurrence, formatters),
    triggerAtMs: createLocalDate(triggerDate, person.remindTime).getTime(),
    url: createPersonUrl(person.id),
  };
}

/** Returns one request for each offset of `person`, at its first trigger time after `startTime`. */
export function planBirthdayNotifications(
  person: Person,
  startTime: Date,
  formatters: Formatters,
): NotificationRequest[] {
  const startDate = getCalendarDate(startTime);
  const daysToFirstTrigger = createLocalDate(startDate, person.remindTime) > startTime ? 0 : 1;
  return person.offsets.flatMap((offset) => {
    const { dayCount } = REMINDER_OFFSET_DETAILS[offset];
    const earliestOccurrenceDate = addCalendarDays(startDate, daysToFirstTrigger + dayCount);
    const occurrence = getNextOccurrence(person, earliestOccurrenceDate);
    return occurrence ? createRequest(person, offset, occurrence, formatters) : [];
  });
}
