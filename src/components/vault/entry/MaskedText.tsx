import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';

interface MaskedTextProps {
  maskedText: string;
}

/** Has a spoken form, so that a screen reader does not announce each bullet. */
export function MaskedText({ maskedText }: MaskedTextProps): ReactNode {
  const visibleSuffix = maskedText.split(/[•\s-]/).at(-1);
  return (
    <AppText
      aria-label={visibleSuffix ? `Hidden, ends in ${visibleSuffix}` : 'Hidden'}
      font="monospace"
      style={styles.text}
    >
      {maskedText}
    </AppText>
  );
}

// Fits a masked card number on one line of the narrowest phone.
const styles = StyleSheet.create({ text: { letterSpacing: -1 } });
