import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ExactAlarmLink } from '@/components/reminders/ExactAlarmLink';
import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { ClockTimePicker } from '@/components/ui/ClockTimePicker';
import { SectionTitle } from '@/components/ui/SectionTitle';
import {
  REMINDER_OFFSET_DETAILS,
  REMINDER_OFFSETS,
  type ReminderOffset,
} from '@/constants/birthdays';
import { SPACING } from '@/constants/theme';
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
  const isSelected = (offset: ReminderOffset): boolean => offsets.value.includes(offset);

  function toggleOffset(toggledOffset: ReminderOffset): void {
    // A fixed order leaves the form unchanged after an offset is toggled twice.
    offsets.onChange(
      REMINDER_OFFSETS.filter((offset) =>
        offset === toggledOffset ? !isSelected(offset) : isSelected(offset),
      ),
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
            isSelected={isSelected(offset)}
            onPress={() => toggleOffset(offset)}
          />
        ))}
      </ChipGroup>
      {offsets.value.length > 0 ? (
        <ExactAlarmLink />
      ) : (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          You won’t be reminded of this birthday.
        </AppText>
      )}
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

const styles = StyleSheet.create({ note: { paddingVertical: SPACING.lg } });
