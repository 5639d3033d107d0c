import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '@/interfaces/DateTimePickerProps';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface PickerSheetProps {
  mode: DateTimePickerProps['mode'];
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Hosts a date or time control on platforms that have no dialog for it. */
export function PickerSheet({ mode, onConfirm, onCancel, children }: PickerSheetProps): ReactNode {
  return (
    <Sheet
      title={`Pick a ${mode}`}
      onClose={onCancel}
      footer={<Button label="Done" onPress={onConfirm} />}
    >
      {children}
    </Sheet>
  );
}
