/** The fields of a bank entry that a scan can fill. */
export const SCAN_FIELDS = [
  'cardNumber',
  'expiry',
  'iban',
  'accountNumber',
  'sortOrRouting',
  'holder',
  'bankName',
] as const;

export type ScanField = (typeof SCAN_FIELDS)[number];
export type ScanValues = Partial<Record<ScanField, string>>;

export interface ScanCandidate {
  field: ScanField;
  value: string;
}
