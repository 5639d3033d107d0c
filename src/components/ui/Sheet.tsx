import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import { DiscardChangesDialog } from './DiscardChangesDialog';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  /** Asks for confirmation before a dismissal calls `onClose`. */
  hasUnsavedChanges?: boolean;
  /** Leaves the content behind the sheet undimmed. */
  isBackdropClear?: boolean;
}

/** A bottom sheet that is open while mounted. */
export function Sheet({
  hasUnsavedChanges = false,
  isBackdropClear,
  onClose,
  ...panelProps
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);
  const requestClose = hasUnsavedChanges ? () => setIsConfirming(true) : onClose;
  return (
    <>
      <Overlay
        onDismiss={requestClose}
        isBackdropClear={isBackdropClear}
        style={[styles.overlay, { paddingTop: insets.top + SPACING.xxl }]}
      >
        <SheetPanel {...panelProps} onClose={requestClose} />
      </Overlay>
      {isConfirming && (
        <DiscardChangesDialog onDiscard={onClose} onCancel={() => setIsConfirming(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ overlay: { justifyContent: 'flex-end' } });
