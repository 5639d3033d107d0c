import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/providers/ServicesContext';

import { CheckCircle } from './CheckCircle';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps): ReactNode {
  const { haptics } = useServices().adapters;

  function toggleChecked(): void {
    haptics.playImpact();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={toggleChecked}
      style={styles.target}
    >
      <CheckCircle isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { alignItems: 'center', alignSelf: 'stretch' } });
