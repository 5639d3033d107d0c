export type DocumentKind = 'card' | 'statement' | 'unknown';

export const AMOUNT_PATTERN = /(?<![\d.,])\d{1,9}(?:[.,]\d{3}){0,3}[.,]\d\d(?![.,]?\d)/;
const STATEMENT_WORD_PATTERN = /statement|auszug|relevé|extracto|estratto|afschrift/i;
const IRREGULAR_GAP_PATTERN = /\s{2,}|[^\S \n\t]/g;
const MIN_COLUMN_GAP_LENGTH = 3;
/** Limits the context that is read around a match, which keeps each search linear. */
export const MAX_ROW_LENGTH = 150;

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
    .replace(IRREGULAR_GAP_PATTERN, normalizeGap)
    .replace(/(?<=\d) ?- ?(?=\d)/g, '-')
    .trim();
}

export function getRowTextBefore(text: string, index: number): string {
  const excerpt = text.slice(Math.max(index - MAX_ROW_LENGTH, 0), index);
  return excerpt.slice(excerpt.lastIndexOf('\n') + 1);
}

export function getRowTextAfter(text: string, index: number): string {
  const [rowText = ''] = text.slice(index, index + MAX_ROW_LENGTH).split('\n', 1);
  return rowText;
}

/** Replaces the letters that recognition confuses with 0 and 1. */
export function repairDigits(text: string): string {
  return text.replace(/[Oo]/g, '0').replace(/[Il]/g, '1');
}

export function getDocumentKind(text: string, hasCardNumber: boolean): DocumentKind {
  if (AMOUNT_PATTERN.test(text) || STATEMENT_WORD_PATTERN.test(text)) return 'statement';
  return hasCardNumber ? 'card' : 'unknown';
}
