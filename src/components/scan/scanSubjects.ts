export const SCAN_SUBJECTS = {
  bank: {
    title: 'Scan',
    hint: 'Fit your card in the frame, or the account details on a statement.',
  },
  page: { title: 'Scan a page', hint: 'Hold the page flat and fill the frame.' },
} as const;

export type ScanSubject = keyof typeof SCAN_SUBJECTS;
