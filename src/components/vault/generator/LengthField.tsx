import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/theme';

const MIN_LENGTH = 6;
const MAX_LENGTH = 64;
const PRESET_LENGTHS = [12, 16, 20, 32, MAX_LENGTH];

interface LengthFieldProps {
  length: number;
  onChange: (length: number) => void;
}

export function LengthField({ length, onChange }: LengthFieldProps): ReactNode {
  return (
    <View>
      <View style={styles.stepper}>
        <AppText font="medium" style={styles.label}>
          Length
        </AppText>
        <IconButton
          icon="remove-circle-outline"
          label="Shorter"
          isDisabled={length <= MIN_LENGTH}
          onPress={() => onChange(length - 1)}
        />
        <AppText
          aria-live="polite"
          variant="rowTitle"
          align="center"
          isTabular
          style={styles.value}
        >
          {length}
        </AppText>
        <IconButton
          icon="add-circle-outline"
          label="Longer"
          isDisabled={length >= MAX_LENGTH}
          onPress={() => onChange(length + 1)}
        />
      </View>
      <ChipGroup>
        {PRESET_LENGTHS.map((presetLength) => (
          <Chip
            key={presetLength}
            role="radio"
            label={String(presetLength)}
            accessibilityLabel={`${presetLength} characters`}
            isSelected={presetLength === length}
            onPress={() => onChange(presetLength)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  label: { flex: 1 },
  value: { minWidth: SPACING.xxl },
});
