import type { ReactNode } from 'react';

import { Scanner } from '@/components/scan/Scanner';
import { arrangeRows } from '@/utils/scan/arrangeRows';
import { extractScanCandidates } from '@/utils/vault/extractScanCandidates';
import type { ScanValues } from '@/utils/vault/scan/ScanCandidate';

import { CandidateSheet } from './CandidateSheet';

interface BankScannerProps {
  /** The form's values. The user confirms before a scan replaces one. */
  currentValues: ScanValues;
  onFill: (values: ScanValues) => void;
  /** Also called after `onFill`. */
  onClose: () => void;
}

/** Scans a card or a statement for the fields of a bank entry. It is open while mounted. */
export function BankScanner({ currentValues, onFill, onClose }: BankScannerProps): ReactNode {
  function fillFields(values: ScanValues): void {
    onFill(values);
    onClose();
  }

  return (
    <Scanner
      subject="bank"
      extractItems={(lines) => extractScanCandidates(arrangeRows(lines))}
      renderReview={(candidates, onRescan) => (
        <CandidateSheet
          candidates={candidates}
          currentValues={currentValues}
          onFill={fillFields}
          onRescan={onRescan}
        />
      )}
      onClose={onClose}
    />
  );
}
