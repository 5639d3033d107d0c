import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ClockTimePicker } from '@/components/ui/ClockTimePicker';
import { SectionTitle } from '@/components/ui/SectionTitle';
import {
  REMINDER_OFFSET_DETAILS,
  REMINDER_OFFSETS,
  type ReminderOffset,
} from '@/constants/birthdays';
import type { PersonForm } from '@/hooks/birthdays/usePersonForm';
import { useFormatters } from '@/hooks/useFormatters';

interface ReminderFieldsProps {
  form: PersonForm;
}

export function ReminderFields({ form: { control } }: ReminderFieldsProps): ReactNode {
  const { field: offsets } = useController({ control, name: 'offsets' });
  const { field: remindTime } = useController({ control, name: 'remindTime' });
  const [isPickingTime, setIsPickingTime] = useState(false);
  const timeText = useFormatters().formatTime(remindTime.value);

  function toggleOffset(offset: ReminderOffset): void {
    offsets.onChange(
      offsets.value.includes(offset)
        ? offsets.value.filter((value) => value !== offset)
        : [...offsets.value, offset],
    );
  }

  return (
    <View>
      <SectionTitle
        title="Remind me"
        variant="rowTitle"
        trailing={
          <Chip
            icon="time-outline"
            label={timeText}
            accessibilityLabel={`Reminder time: ${timeText}`}
            onPress={() => setIsPickingTime(true)}
          />
        }
      />
      <ChipGroup>
        {REMINDER_OFFSETS.map((offset) => (
          <Chip
            key={offset}
            role="checkbox"
            label={REMINDER_OFFSET_DETAILS[offset].label}
            isSelected={offsets.value.includes(offset)}
            onPress={() => toggleOffset(offset)}
          />
        ))}
      </ChipGroup>
      {isPickingTime && (
        <ClockTimePicker
          clockTime={remindTime.value}
          onChange={remindTime.onChange}
          onClose={() => setIsPickingTime(false)}
        />
      )}
    </View>
  );
}
