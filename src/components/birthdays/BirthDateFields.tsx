import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { ToggleField } from '@/components/ui/ToggleField';
import { SPACING } from '@/constants/theme';
import { useBirthDateField } from '@/hooks/birthdays/useBirthDateField';
import type { PersonForm } from '@/hooks/birthdays/usePersonForm';
import { useFormatters } from '@/hooks/useFormatters';

import { getDayOptions, getMonthOptions } from './birthDateOptions';
import { LunarConversion } from './LunarConversion';
import { NextDatesCard } from './NextDatesCard';

const CALENDAR_OPTIONS = [
  { value: 'solar', label: 'Solar', icon: 'sunny-outline' },
  { value: 'lunar', label: 'Lunar', icon: 'moon' },
] as const;

// Fits "September". The fields wrap when the screen is too narrow for three.
const MIN_FIELD_WIDTH = 104;
// Both screen margins and both gaps.
const ROW_SPACING = 2 * (SPACING.lg + SPACING.sm);

interface BirthDateFieldsProps {
  form: PersonForm;
}

export function BirthDateFields({ form }: BirthDateFieldsProps): ReactNode {
  const formatters = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const birthDateField = useBirthDateField(form);
  const { values, birthday, getFieldError, updateValues, setIsYearFocused } = birthDateField;
  const isSingleRow = width - ROW_SPACING >= 3 * MIN_FIELD_WIDTH * fontScale;
  const rowError = getFieldError('month') ?? getFieldError('day') ?? getFieldError('year');
  const leapMonthError = getFieldError('leapMonth');
  const fieldProps = {
    isErrorTextHidden: isSingleRow,
    containerStyle: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale },
  };
  return (
    <>
      <SegmentedControl
        options={CALENDAR_OPTIONS}
        value={values.calendar}
        onChange={birthDateField.selectCalendar}
      />
      <View style={styles.dateGroup}>
        <View style={styles.row}>
          <SelectField
            {...fieldProps}
            label="Month"
            options={getMonthOptions(values.calendar, formatters)}
            columnCount={values.calendar === 'lunar' ? 3 : 2}
            value={values.month}
            error={getFieldError('month')}
            onChange={(month) => updateValues({ month })}
          />
          <SelectField
            {...fieldProps}
            label="Day"
            options={getDayOptions(values.calendar)}
            columnCount={5}
            value={values.day}
            error={getFieldError('day')}
            onChange={(day) => updateValues({ day })}
          />
          <TextField
            {...fieldProps}
            label="Year (optional)"
            keyboardType="number-pad"
            returnKeyType="done"
            value={values.year}
            error={getFieldError('year')}
            onChangeText={(year) => updateValues({ year })}
            onFocus={() => setIsYearFocused(true)}
            onBlur={() => setIsYearFocused(false)}
          />
        </View>
        {isSingleRow && rowError && <FieldError message={rowError} />}
      </View>
      {values.calendar === 'lunar' && (
        <View>
          <ToggleField
            label="Born in a leap month"
            isOn={values.leapMonth}
            onChange={(leapMonth) => updateValues({ leapMonth })}
          />
          {leapMonthError && <FieldError message={leapMonthError} />}
        </View>
      )}
      {birthday && <NextDatesCard birthday={birthday} />}
      <LunarConversion
        values={values}
        birthday={birthday}
        onConvert={birthDateField.applyConversion}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dateGroup: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
