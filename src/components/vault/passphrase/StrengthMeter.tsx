import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { estimatePasswordStrength } from '@/utils/vault/estimatePasswordStrength';

/** Indexed by zxcvbn's score. */
const LEVELS = [
  { label: 'Very weak', color: 'danger', progress: 0.2 },
  { label: 'Weak', color: 'danger', progress: 0.4 },
  { label: 'Fair', color: 'warningText', progress: 0.6 },
  { label: 'Good', color: 'accentText', progress: 0.8 },
  { label: 'Strong', color: 'accentText', progress: 1 },
] as const;
const EMPTY_LEVEL = { label: 'Strength', color: 'textSecondary', progress: 0 } as const;

interface StrengthMeterProps {
  password: string;
}

export function StrengthMeter({ password }: StrengthMeterProps): ReactNode {
  const deferredPassword = useDeferredValue(password);
  const { label, color, progress } = useMemo(
    () => (deferredPassword ? LEVELS[estimatePasswordStrength(deferredPassword)] : EMPTY_LEVEL),
    [deferredPassword],
  );
  return (
    <View style={styles.meter}>
      <View style={styles.bar}>
        <ProgressBar label="Strength" progress={progress} color={color} />
      </View>
      <AppText
        aria-live="polite"
        variant="caption"
        font="medium"
        color={color}
        align="right"
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bar: { flex: 1 },
  label: { minWidth: 68 },
});
