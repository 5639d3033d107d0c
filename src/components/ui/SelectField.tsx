import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Field, FieldOutline, type FieldProps } from './Field';
import { formatOption, OptionGrid, type SelectOption } from './OptionGrid';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value> extends FieldProps {
  options: SelectOption<Value>[];
  /** Null until the user has chosen. */
  value: Value | null;
  columnCount: number;
  onChange: (value: Value) => void;
}

/** A field that opens its options as a grid in a sheet. */
export function SelectField<Value extends string | number>({
  options,
  value,
  columnCount,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const selectedLabel = selectedOption ? formatOption(selectedOption) : String(value ?? 'Choose');

  function selectValue(nextValue: Value): void {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <Field {...fieldProps}>
      <FieldOutline hasError={Boolean(fieldProps.error)}>
        <Touchable
          aria-label={`${fieldProps.label}: ${selectedLabel}`}
          onPress={() => setIsOpen(true)}
          style={styles.trigger}
        >
          <AppText
            variant="rowTitle"
            font="regular"
            color={value === null ? 'textSecondary' : 'text'}
          >
            {selectedLabel}
          </AppText>
        </Touchable>
      </FieldOutline>
      {isOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <OptionGrid
            options={options}
            value={value}
            columnCount={columnCount}
            onChange={selectValue}
          />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  trigger: { flex: 1, paddingLeft: 14, paddingRight: SPACING.xs },
});
