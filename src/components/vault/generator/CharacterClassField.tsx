import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { showToast } from '@/components/ui/showToast';
import { SPACING } from '@/constants/theme';
import type { CharacterClass } from '@/utils/vault/generatePassword';

const OPTIONS: { value: CharacterClass; label: string; accessibilityLabel: string }[] = [
  { value: 'uppercase', label: 'A–Z', accessibilityLabel: 'Capital letters' },
  { value: 'lowercase', label: 'a–z', accessibilityLabel: 'Small letters' },
  { value: 'digits', label: '0–9', accessibilityLabel: 'Digits' },
  { value: 'symbols', label: '!#$%', accessibilityLabel: 'Symbols' },
];

interface CharacterClassFieldProps {
  selectedClasses: CharacterClass[];
  /** Never called with an empty array. */
  onChange: (selectedClasses: CharacterClass[]) => void;
}

export function CharacterClassField({
  selectedClasses,
  onChange,
}: CharacterClassFieldProps): ReactNode {
  function toggleClass(characterClass: CharacterClass): void {
    const nextClasses = selectedClasses.includes(characterClass)
      ? selectedClasses.filter((other) => other !== characterClass)
      : [...selectedClasses, characterClass];
    if (nextClasses.length > 0) onChange(nextClasses);
    else showToast({ icon: 'information-circle', message: 'Keep at least one kind of character.' });
  }

  return (
    <View style={styles.field}>
      <AppText font="medium">Characters</AppText>
      <ChipGroup>
        {OPTIONS.map(({ value, ...labelProps }) => (
          <Chip
            key={value}
            role="checkbox"
            {...labelProps}
            isSelected={selectedClasses.includes(value)}
            onPress={() => toggleClass(value)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
