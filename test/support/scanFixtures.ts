import { extractScanCandidates } from '@/utils/vault/extractScanCandidates';
import type { ScanField } from '@/utils/vault/scan/ScanCandidate';

export const CARD_TEXT = 'Harbour Bank\n4242 4242 4242 4242\nSAM RIVERA 08/29';

export function extractValues(field: ScanField, text: string) {
  return extractScanCandidates(text)
    .filter((candidate) => candidate.field === field)
    .map(({ value }) => value);
}
