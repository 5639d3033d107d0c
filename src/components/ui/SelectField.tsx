import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Field, FieldOutline, type FieldProps } from './Field';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface SelectOption<Value> {
  value: Value;
  label: string;
}

interface SelectFieldProps<Value> extends FieldProps {
  options: SelectOption<Value>[];
  value: Value;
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
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label ?? String(value);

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
          <AppText variant="rowTitle" font="regular">
            {selectedLabel}
          </AppText>
        </Touchable>
      </FieldOutline>
      {isOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" style={styles.grid}>
            {options.map((option) => (
              <Touchable
                key={option.value}
                role="radio"
                aria-label={option.label}
                aria-checked={option.value === value}
                onPress={() => selectValue(option.value)}
                style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
              >
                <View style={[styles.option, option.value === value && styles.selectedOption]}>
                  <AppText
                    font="medium"
                    align="center"
                    color={option.value === value ? 'textOnAccent' : 'text'}
                  >
                    {option.label}
                  </AppText>
                </View>
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  trigger: { flex: 1, paddingHorizontal: 14 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { padding: SPACING.xs },
  option: {
    justifyContent: 'center',
    minHeight: 44,
    borderRadius: RADIUS.field,
    backgroundColor: colors.divider,
  },
  selectedOption: { backgroundColor: colors.accent },
}));
