import { type DocumentKind, repairDigits } from './scanText';

// MM/YY or MM/YYYY that is not part of a full date or of a longer number.
const DATE_PATTERN =
  /(?<!\d|\d[-.]|\d ?\/ ?)(0[1-9]|1[0-2]) ?([-/]) ?(?:20)?(\d\d)(?!\d|[-.,]\d| ?\/ ?\d)/g;
const DATE_RANGE_PATTERN = /(?<![\d/])(\d\d\/\d\d)-(?=\d\d\/\d\d(?![\d/]))/g;
const CONTEXT_LENGTH = 40;
// A label does not follow another word, as in "offer expires". On a card with two dates, the start
// date stands between the label and the expiry.
const EXPIRY_LABEL_PATTERN =
  /(?:(?<!\p{L} ?)|card |from )(?:exp(?:ir|\b)|valid(?: thru| until| to|ade)|good thru|thru|gültig bis|geldig tot|caduc|vence\b|scad)\D{0,16}(?:\d\d\/\d\d\s)?$/iu;
const START_LABEL_PATTERN = /\b(?:from|since|start|issued|desde)[:\s]{0,2}$/i;

/** Statements print days as MM/DD, so a date without a label depends on `documentKind`. */
function isExpiryDate(text: string, match: RegExpExecArray, documentKind: DocumentKind): boolean {
  const { index, 0: dateText, 2: separator } = match;
  const textBefore = text.slice(Math.max(index - CONTEXT_LENGTH, 0), index);
  const textAfter = text.slice(index + dateText.length, index + CONTEXT_LENGTH);
  if (EXPIRY_LABEL_PATTERN.test(textBefore)) return true;
  if (START_LABEL_PATTERN.test(textBefore)) return false;
  if (separator !== '/' || documentKind === 'statement') return false;
  const hasAdjacentWord = /\p{L}:? $/u.test(textBefore) || /^[ \t]\p{L}/u.test(textAfter);
  return documentKind === 'card' || !hasAdjacentWord;
}

function getSortKey([, month, , year]: RegExpExecArray): number {
  return Number(`${year}${month}`);
}

function formatExpiry([, month, , year]: RegExpExecArray): string {
  return `${month}/${year}`;
}

/** Returns the latest date that can be an expiry, as MM/YY. */
export function findExpiry(text: string, documentKind: DocumentKind): string | undefined {
  // Both replacements keep every index, so the labels can be read from the original text.
  const repairedText = repairDigits(text).replace(DATE_RANGE_PATTERN, '$1 ');
  const match = [...repairedText.matchAll(DATE_PATTERN)]
    .sort((first, second) => getSortKey(second) - getSortKey(first))
    .find((dateMatch) => isExpiryDate(text, dateMatch, documentKind));
  return match && formatExpiry(match);
}
