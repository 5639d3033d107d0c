import type { ReactNode } from 'react';

import { IconButton } from './IconButton';

interface RevealButtonProps {
  fieldLabel: string;
  isRevealed: boolean;
  onChange: (isRevealed: boolean) => void;
}

export function RevealButton({ fieldLabel, isRevealed, onChange }: RevealButtonProps): ReactNode {
  return (
    <IconButton
      icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
      label={`${isRevealed ? 'Hide' : 'Show'} ${fieldLabel}`}
      onPress={() => onChange(!isRevealed)}
    />
  );
}
