import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField, type SelectOption } from '@/components/ui/SelectField';
import { ToggleField } from '@/components/ui/ToggleField';
import { SPACING } from '@/constants/theme';
import type { PersonForm } from '@/hooks/birthdays/usePersonForm';

const CALENDAR_OPTIONS = [
  { value: 'solar', label: 'Solar', icon: 'sunny-outline' },
  { value: 'lunar', label: 'Lunar', icon: 'moon' },
] as const;

function createNumberOptions(length: number): SelectOption<number>[] {
  return Array.from({ length }, (_, index) => ({ value: index + 1, label: String(index + 1) }));
}

interface BirthDateFieldsProps {
  form: PersonForm;
}

export function BirthDateFields({ form }: BirthDateFieldsProps): ReactNode {
  const { control } = form;
  const { field: calendar } = useController({ control, name: 'calendar' });
  const { field: month } = useController({ control, name: 'month' });
  const { field: day, fieldState: dayState } = useController({ control, name: 'day' });
  const { field: leapMonth } = useController({ control, name: 'leapMonth' });
  const isLunar = calendar.value === 'lunar';
  return (
    <>
      <SegmentedControl
        options={CALENDAR_OPTIONS}
        value={calendar.value}
        onChange={calendar.onChange}
      />
      <View style={styles.row}>
        <SelectField
          label="Month"
          options={createNumberOptions(12)}
          columnCount={3}
          value={month.value}
          onChange={month.onChange}
          containerStyle={styles.field}
        />
        <SelectField
          label="Day"
          options={createNumberOptions(isLunar ? 30 : 31)}
          columnCount={5}
          value={day.value}
          error={dayState.error?.message}
          onChange={day.onChange}
          containerStyle={styles.field}
        />
        <FormTextField
          form={form}
          name="year"
          label="Year (optional)"
          keyboardType="number-pad"
          containerStyle={styles.field}
        />
      </View>
      {isLunar && (
        <ToggleField
          label="Born in a leap month"
          isOn={leapMonth.value}
          onChange={leapMonth.onChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
