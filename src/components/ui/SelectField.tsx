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
  /** A second name, shown under `label` in the grid. */
  caption?: string;
}

function formatOption({ label, caption }: SelectOption<unknown>): string {
  return caption ? `${label} · ${caption}` : label;
}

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
  const styles = useStyles();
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
          <View role="radiogroup" style={styles.grid}>
            {options.map((option) => (
              <Touchable
                key={option.value}
                role="radio"
                aria-label={formatOption(option)}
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
                  {option.caption ? (
                    <AppText
                      variant="small"
                      align="center"
                      color={option.value === value ? 'textOnAccent' : 'textSecondary'}
                    >
                      {option.caption}
                    </AppText>
                  ) : null}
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
  trigger: { flex: 1, paddingLeft: 14, paddingRight: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { padding: SPACING.xs },
  option: {
    justifyContent: 'center',
    minHeight: 44,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.divider,
  },
  selectedOption: { backgroundColor: colors.accent },
}));
