import { isValidCardNumber } from '@/utils/vault/checksums';
import { getCardBrand } from '@/utils/vault/getCardBrand';
import { removeSeparators } from '@/utils/vault/removeSeparators';

import { AMOUNT_PATTERN, repairDigits } from './scanText';

// The start of a digit group that does not continue a word, a phone number or a longer number.
const START_PATTERN = /(?<![\p{L}\d+]|\d[-./,]|(?<![\d/.-])\d{4} )[\dOoIl]{4}/gu;
// A number ends before a word boundary that does not continue a date, an amount or its own groups.
const END_SOURCE = String.raw`(?![\p{L}\d]|[-./,]\d| /|(?<=\b\d{4}) \d{4})`;
// The ways in which card numbers are printed, longest first.
const LAYOUT_PATTERNS = [
  String.raw`\d{13,19}`,
  String.raw`\d{4}([\s-])\d{4}\1\d{4}\1\d{4}\1\d{1,3}`,
  String.raw`\d{4} \d{4}\n\d{4} \d{4}\s\d{1,3}`,
  String.raw`(?:\d{4}[\s-]?){3}\d{1,7}`,
  String.raw`\d{4}[\s-]\d{5,6}[\s-]\d{4,6}`,
  String.raw`\d{4}(?:[ -]\d{3}){3}`,
  String.raw`\d{6} \d{13}`,
].map((source) => new RegExp(`^${source}${END_SOURCE}`, 'u'));

const GROUP_LENGTH = 4;
const CONTEXT_LENGTH = 60;
const CARD_LABEL_PATTERN =
  /(?:card|karte|carte|tarjeta|carta)n? ?(?:number|nummer|n[or°])?[.:#\s]{0,3}$/i;
const OTHER_LABEL_PATTERN =
  /\b(?:tel|telephone|phone|mobile|fax|call|r[eé]f|r[eé]f[eé]ren[cz]\w{0,2}|invoice|order|transaction|customer|policy|id)\b\D{0,12}$/i;
// No issuer's numbers start as phone numbers, timestamps and rows of years do.
const UNISSUED_PREFIX_PATTERN = /^(?:0|20)/;

interface CardMatch {
  cardNumber: string;
  printedLength: number;
}

/** A group on its own line, below another one, continues a vertically printed number. */
function isStackedGroup(text: string, index: number): boolean {
  const textBefore = text.slice(Math.max(index - CONTEXT_LENGTH, 0), index);
  return text[index + GROUP_LENGTH] === '\n' && /(?:^|\n)\d{4}\n$/.test(textBefore);
}

function matchCardNumber(excerpt: string): CardMatch | null {
  const repairedExcerpt = repairDigits(excerpt);
  for (const reading of new Set([excerpt, repairedExcerpt])) {
    for (const pattern of LAYOUT_PATTERNS) {
      const printedText = pattern.exec(reading)?.[0];
      if (printedText && isValidCardNumber(printedText)) {
        return { cardNumber: removeSeparators(printedText), printedLength: printedText.length };
      }
    }
  }
  return null;
}

/** One in ten arbitrary numbers passes the Luhn check, so the rest of the row has to agree. */
function isPlausibleCard(text: string, index: number, match: CardMatch): boolean {
  const { cardNumber, printedLength } = match;
  const endIndex = index + printedLength;
  const textBefore =
    text
      .slice(Math.max(index - CONTEXT_LENGTH, 0), index)
      .split('\n')
      .at(-1) ?? '';
  const [textAfter = ''] = text.slice(endIndex, endIndex + CONTEXT_LENGTH).split('\n', 1);
  if (UNISSUED_PREFIX_PATTERN.test(cardNumber)) return false;
  if (CARD_LABEL_PATTERN.test(textBefore)) return true;
  if (OTHER_LABEL_PATTERN.test(textBefore)) return false;
  const isTransactionRow = AMOUNT_PATTERN.test(`${textBefore}\t${textAfter}`);
  const isGrouped = printedLength > cardNumber.length;
  if (isTransactionRow) return isGrouped && getCardBrand(cardNumber) !== null;
  return isGrouped || textBefore === '' || getCardBrand(cardNumber) !== null;
}

/** Returns the digits of each card number in `text` that is not one of `accountNumbers`. */
export function findCardNumbers(text: string, accountNumbers: string[]): string[] {
  const excludedNumbers = new Set(accountNumbers.map(removeSeparators));
  const cardNumbers: string[] = [];
  let endIndex = 0;
  for (const { index } of text.matchAll(START_PATTERN)) {
    if (index < endIndex || isStackedGroup(text, index)) continue;
    const match = matchCardNumber(text.slice(index, index + CONTEXT_LENGTH));
    if (!match) continue;
    endIndex = index + match.printedLength;
    if (isPlausibleCard(text, index, match)) cardNumbers.push(match.cardNumber);
  }
  return cardNumbers.filter((cardNumber) => !excludedNumbers.has(cardNumber));
}
