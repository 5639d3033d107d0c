import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Overlay } from '@/components/ui/Overlay';
import { useScan } from '@/hooks/scan/useScan';
import type { RecognizedLine } from '@/interfaces/TextRecognizer';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { ScannerView } from './ScannerView';
import type { ScanSubject } from './scanSubjects';

interface ScannerProps<Item> {
  subject: ScanSubject;
  extractItems: (lines: RecognizedLine[]) => Item[];
  /** Returns the sheet that shows a non-empty result. `onRescan` returns to the camera. */
  renderReview: (items: Item[], onRescan: () => void) => ReactNode;
  onClose: () => void;
}

/** A full-screen camera that reads text. It is open while mounted. */
export function Scanner<Item>({
  subject,
  extractItems,
  renderReview,
  onClose,
}: ScannerProps<Item>): ReactNode {
  const styles = useStyles();
  const isScreenFocused = useIsFocused();
  const { items, problem, isReading, startScan, clearItems } = useScan(extractItems);
  const isReviewing = items.length > 0;
  return (
    <>
      <Overlay onDismiss={onClose} style={styles.overlay}>
        {/* A hidden overlay stays mounted, which would leave the camera running. */}
        {isScreenFocused && (
          <ScannerView
            subject={subject}
            problem={problem}
            isReading={isReading}
            isReviewing={isReviewing}
            onScan={startScan}
            onClose={onClose}
          />
        )}
      </Overlay>
      {isReviewing && renderReview(items, clearItems)}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({ overlay: { backgroundColor: colors.header } }));
