import type { ReactNode } from 'react';

import { ExactAlarmLink } from '@/components/reminders/ExactAlarmLink';
import { ReminderStatusBanner } from '@/components/reminders/ReminderStatusBanner';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { useCurrentDateTime } from '@/hooks/lists/useCurrentDateTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useStoreState } from '@/hooks/useStoreState';
import { useServices } from '@/providers/ServicesContext';
import { getReminderShortcuts } from '@/utils/lists/getReminderShortcuts';
import { isReminderOverdue } from '@/utils/lists/itemReminders';
import { formatLocalDateTime, type LocalDateTime } from '@/utils/lists/localDateTime';

interface ReminderFieldProps {
  reminderAt: LocalDateTime | null;
  isItemChecked: boolean;
  error: string | undefined;
  onChange: (reminderAt: LocalDateTime | null) => void;
  onOpenPicker: () => void;
}

export function ReminderField({
  reminderAt,
  isItemChecked,
  error,
  onChange,
  onOpenPicker,
}: ReminderFieldProps): ReactNode {
  const { preferences } = useServices();
  const formatters = useFormatters();
  const currentDateTime = useCurrentDateTime();
  const defaultTime = useStoreState(preferences.store, (state) => state.defaultReminderTime);
  const options = [
    { label: 'None', reminderAt: null },
    ...getReminderShortcuts(currentDateTime, defaultTime, formatters),
  ];
  const isCustomTime = options.every((option) => option.reminderAt !== reminderAt);

  function getHint(): string | undefined {
    if (reminderAt === null) return undefined;
    if (isItemChecked) return 'You won’t be reminded while this item is checked.';
    return isReminderOverdue(reminderAt, currentDateTime) ? 'This reminder is overdue.' : undefined;
  }

  return (
    <>
      <Field label="Reminder" error={error} hint={getHint()}>
        <ChipGroup>
          {options.map((option) => (
            <Chip
              key={option.label}
              role="radio"
              label={option.label}
              isSelected={option.reminderAt === reminderAt}
              onPress={() => onChange(option.reminderAt)}
            />
          ))}
          {reminderAt !== null && isCustomTime && (
            <Chip
              role="radio"
              label={formatLocalDateTime(reminderAt, currentDateTime, formatters)}
              isSelected
              onPress={onOpenPicker}
            />
          )}
          <Chip icon="calendar-outline" label="Pick a date and time" onPress={onOpenPicker} />
        </ChipGroup>
      </Field>
      {reminderAt !== null && (
        <>
          <ReminderStatusBanner />
          <ExactAlarmLink />
        </>
      )}
    </>
  );
}
