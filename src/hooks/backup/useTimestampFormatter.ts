import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useFormatters } from '@/hooks/useFormatters';
import { countDaysBetween, getCalendarDate, getClockTime } from '@/utils/calendarDate';

interface FormattedTimestamp {
  /** "Today", "Yesterday" or the date. */
  dateText: string;
  /** `dateText` for the middle of a sentence. */
  dayText: string;
  timeText: string;
  dateTimeText: string;
  /** True when `dateText` is a word, not a date. */
  isRelative: boolean;
}

export function useTimestampFormatter(): (timestamp: string) => FormattedTimestamp {
  const { formatRelativeDate, formatTime } = useFormatters();
  const currentDate = useCurrentDate();
  return (timestamp) => {
    const instant = new Date(timestamp);
    const date = getCalendarDate(instant);
    const dateText = formatRelativeDate(date, currentDate);
    const timeText = formatTime(getClockTime(instant));
    const isRelative = Math.abs(countDaysBetween(date, currentDate)) <= 1;
    return {
      dateText,
      dayText: isRelative ? dateText.toLowerCase() : dateText,
      timeText,
      dateTimeText: `${dateText}, ${timeText}`,
      isRelative,
    };
  };
}
