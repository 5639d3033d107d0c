import type { ReactNode } from 'react';

import { LineSelectionSheet } from './LineSelectionSheet';
import { Scanner } from './Scanner';

interface PageScannerProps {
  onConfirm: (paragraph: string) => void;
  /** Also called after `onConfirm`. */
  onClose: () => void;
}

/** Scans a book page, and joins the lines that the user selects. It is open while mounted. */
export function PageScanner({ onConfirm, onClose }: PageScannerProps): ReactNode {
  function confirmParagraph(paragraph: string): void {
    onConfirm(paragraph);
    onClose();
  }

  return (
    <Scanner
      subject="page"
      extractItems={(lines) => lines.map(({ text }) => text)}
      renderReview={(lines, onRescan) => (
        <LineSelectionSheet lines={lines} onConfirm={confirmParagraph} onRescan={onRescan} />
      )}
      onClose={onClose}
    />
  );
}
