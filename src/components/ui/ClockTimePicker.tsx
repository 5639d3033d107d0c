import type { ReactNode } from 'react';

import { useServices } from '@/providers/ServicesContext';
import { createLocalDate, getClockTime } from '@/utils/calendarDate';

// No time zone changes its offset on this date, so every wall-clock time exists.
const REFERENCE_DATE = '2021-01-12';

interface ClockTimePickerProps {
  /** `HH:mm`. */
  clockTime: string;
  onChange: (clockTime: string) => void;
  onClose: () => void;
}

/** The phone's time picker, open while mounted. */
export function ClockTimePicker({ clockTime, onChange, onClose }: ClockTimePickerProps): ReactNode {
  const { DateTimePicker } = useServices().adapters;
  return (
    <DateTimePicker
      mode="time"
      initialValue={createLocalDate(REFERENCE_DATE, clockTime)}
      onCancel={onClose}
      onConfirm={(value) => {
        onClose();
        onChange(getClockTime(value));
      }}
    />
  );
}
