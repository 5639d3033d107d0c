import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { type ReactNode, useState } from 'react';

import { ClockTimePicker } from '@/components/ui/ClockTimePicker';
import { useServices } from '@/providers/ServicesContext';
import { type CalendarDate, getCalendarDate, getClockTime } from '@/utils/calendarDate';
import { type LocalDateTime, parseLocalDateTime } from '@/utils/lists/localDateTime';

interface ReminderPickerProps {
  reminderAt: LocalDateTime | null;
  onChange: (reminderAt: LocalDateTime) => void;
  onClose: () => void;
}

/** Returns `reminderAt` when it is in the future, and otherwise the next full hour. */
function getInitialValue(reminderAt: LocalDateTime | null): Date {
  const now = new Date();
  const reminderTime = reminderAt === null ? now : parseLocalDateTime(reminderAt);
  return reminderTime > now ? reminderTime : addHours(startOfHour(now), 1);
}

/** The phone's date picker, then its time picker. Open while mounted. */
export function ReminderPicker({ reminderAt, onChange, onClose }: ReminderPickerProps): ReactNode {
  const { DateTimePicker } = useServices().adapters;
  const [initialValue] = useState(() => getInitialValue(reminderAt));
  const [date, setDate] = useState<CalendarDate | null>(null);
  if (date === null) {
    return (
      <DateTimePicker
        mode="date"
        initialValue={initialValue}
        onConfirm={(value) => setDate(getCalendarDate(value))}
        onCancel={onClose}
      />
    );
  }
  return (
    <ClockTimePicker
      clockTime={getClockTime(initialValue)}
      onChange={(clockTime) => onChange(`${date}T${clockTime}`)}
      onClose={onClose}
    />
  );
}
