import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';

interface ReviewActionsProps {
  confirmLabel: string;
  canConfirm: boolean;
  onConfirm: () => void;
  onRescan: () => void;
}

export function ReviewActions({
  confirmLabel,
  canConfirm,
  onConfirm,
  onRescan,
}: ReviewActionsProps): ReactNode {
  return (
    <View>
      <Button label={confirmLabel} isDisabled={!canConfirm} onPress={onConfirm} />
      <Button label="Scan again" variant="link" onPress={onRescan} />
    </View>
  );
}
