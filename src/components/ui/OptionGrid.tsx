import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useLargeText } from '@/hooks/useLargeText';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  /** A second name, shown under `label` in the grid. */
  caption?: string;
}

export function formatOption({ label, caption }: SelectOption<unknown>): string {
  return caption ? `${label} · ${caption}` : label;
}

interface OptionGridProps<Value> {
  options: SelectOption<Value>[];
  value: Value | null;
  columnCount: number;
  onChange: (value: Value) => void;
}

export function OptionGrid<Value extends string | number>({
  options,
  value,
  columnCount,
  onChange,
}: OptionGridProps<Value>): ReactNode {
  const styles = useStyles();
  const fittedColumnCount = useLargeText() ? Math.max(columnCount - 1, 1) : columnCount;
  // Rounded down, so that the widths of one row never sum to more than 100%.
  const widthPercentage = Math.floor(1000 / fittedColumnCount) / 10;
  return (
    <View role="radiogroup" style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={formatOption(option)}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.cell, { width: `${widthPercentage}%` }]}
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
  );
}

const useStyles = createThemedStyles((colors) => ({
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
