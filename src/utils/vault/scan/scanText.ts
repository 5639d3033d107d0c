export type DocumentKind = 'card' | 'statement' | 'unknown';

export const AMOUNT_PATTERN = /(?<![\d.,])\d{1,9}(?:[.,]\d{3}){0,3}[.,]\d\d(?![.,]?\d)/;
const STATEMENT_WORD_PATTERN = /statement|auszug|relevé|extracto|estratto|afschrift/i;
const MIN_COLUMN_GAP_LENGTH = 3;

function normalizeGap(whiteSpace: string): string {
  if (/[\n\r]/.test(whiteSpace)) return '\n';
  return whiteSpace.includes('\t') || whiteSpace.length >= MIN_COLUMN_GAP_LENGTH ? '\t' : ' ';
}

/**
 * Returns the form that every finder expects: ASCII digits and dashes, and each run of white space
 * reduced to a line feed between rows, a tab between cells, or a space between words.
 */
export function normalizeScanText(recognizedText: string): string {
  return recognizedText
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, normalizeGap)
    .replace(/(?<=\d) ?- ?(?=\d)/g, '-')
    .trim();
}

/** Replaces the letters that recognition confuses with 0 and 1. */
export function repairDigits(text: string): string {
  return text.replace(/[Oo]/g, '0').replace(/[Il]/g, '1');
}

export function getDocumentKind(text: string, hasCardNumber: boolean): DocumentKind {
  if (AMOUNT_PATTERN.test(text) || STATEMENT_WORD_PATTERN.test(text)) return 'statement';
  return hasCardNumber ? 'card' : 'unknown';
}
