export const MIN_CALENDAR_YEAR = 1900;
export const MAX_CALENDAR_YEAR = 2100;
/** Replaces an unknown birth year: every solar month and day exists in it. */
export const REFERENCE_LEAP_YEAR = 2000;
export const MAX_MONTH_LENGTHS = { solar: 31, lunar: 30 } as const;
export const MAX_PERSON_NAME_LENGTH = 120;
export const MAX_GIFT_IDEA_LENGTH = 500;
export const CALENDARS = ['solar', 'lunar'] as const;

export const REMINDER_OFFSETS = ['30d', '14d', '7d', '3d', '1d', '0d'] as const;

export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const DEFAULT_REMINDER_OFFSETS: ReminderOffset[] = ['1d', '0d'];

export const REMINDER_OFFSET_DETAILS: Record<
  ReminderOffset,
  { dayCount: number; label: string; relativeText: string }
> = {
  '30d': { dayCount: 30, label: '1 month', relativeText: 'in a month' },
  '14d': { dayCount: 14, label: '2 weeks', relativeText: 'in 2 weeks' },
  '7d': { dayCount: 7, label: '1 week', relativeText: 'in a week' },
  '3d': { dayCount: 3, label: '3 days', relativeText: 'in 3 days' },
  '1d': { dayCount: 1, label: '1 day', relativeText: 'tomorrow' },
  '0d': { dayCount: 0, label: 'On the day', relativeText: 'today' },
};
