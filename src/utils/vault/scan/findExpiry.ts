import { repairDigits } from './scanText';

// MM/YY or MM/YYYY that is not part of a full date or of a longer number.
const DATE_PATTERN =
  /(?<!\d|\d[-.]|\d ?\/ ?)(0[1-9]|1[0-2]) ?([-/]) ?(?:20)?(\d\d)(?!\d|[-.,]\d| ?\/ ?\d)/g;
const LABEL_CONTEXT_LENGTH = 40;
// On a card with two dates, the start date stands between the labels and the expiry.
const EXPIRY_LABEL_PATTERN =
  /(?:(?<!\p{L} ?)|card |from )(?:exp|valid(?: thru| until| to|ade)|good thru|thru|gültig bis|caduc|venc|scad)\D{0,16}(?:\d\d\/\d\d\s)?$/iu;
const START_LABEL_PATTERN = /\b(?:from|since|start|issued)[:\s]{0,2}$/i;
const DATE_RANGE_PATTERN = /(?<![\d/])(\d\d\/\d\d)-(?=\d\d\/\d\d(?![\d/]))/g;

/** Returns the latest date as MM/YY. A statement prints days as MM/DD, so there it needs a label. */
export function findExpiry(text: string, isStatement: boolean): string | undefined {
  // Both replacements keep every index, so the labels are read from the original text.
  const repairedText = repairDigits(text).replace(DATE_RANGE_PATTERN, '$1 ');
  const dates = [...repairedText.matchAll(DATE_PATTERN)]
    .filter(({ index, 2: separator }) => {
      const textBefore = text.slice(Math.max(index - LABEL_CONTEXT_LENGTH, 0), index);
      if (EXPIRY_LABEL_PATTERN.test(textBefore)) return true;
      return !isStatement && separator === '/' && !START_LABEL_PATTERN.test(textBefore);
    })
    .map(([, month, , year]) => ({ expiry: `${month}/${year}`, order: Number(`${year}${month}`) }));
  return dates.sort((first, second) => second.order - first.order)[0]?.expiry;
}
