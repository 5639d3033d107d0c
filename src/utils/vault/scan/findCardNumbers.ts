import { getCardBrand, hasBrandFormat } from '@/utils/vault/cardBrands';
import { isValidCardNumber } from '@/utils/vault/checksums';
import { removeSeparators } from '@/utils/vault/removeSeparators';

import { AMOUNT_PATTERN, getRowTextAfter, getRowTextBefore, repairDigits } from './scanText';

const DIGIT_GROUP_PATTERN = /\b[\dOoIl]{3,19}\b/g;
// The first of 13 or more digits. It does not continue a word, a phone number or two other groups.
const START_PATTERN =
  /\b(?=(?:\d[\s-]?){13})(?<![\p{L}+]|\d[-./,]|(?:\d{4}[ \t]){2}|(?:\d{4}\n){2}(?=\d{4}\n))\d{4}/gu;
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

const MIN_DIGIT_COUNT = 13;
const EXCERPT_LENGTH = 30;
const FINAL_GROUP_PATTERN = /(?:^|\s)\d{4} $/;
const CARD_LABEL_PATTERN =
  /(?:card|karte|carte|tarjeta|carta)n? ?(?:number|nummer|n[or°])?[.:#\s]{0,3}$/i;
const OTHER_LABEL_PATTERN =
  /\b(?:tel|telephone|phone|mobile|fax|call|r[eé]f|r[eé]f[eé]ren[cz]\w{0,2}|invoice|order|transaction|customer|policy|id)\b\D{0,12}$/i;
// No issuer's numbers start as phone numbers, timestamps and rows of years do.
const UNISSUED_PREFIX_PATTERN = /^(?:0|20)/;

/** Printed digits that pass the Luhn check. */
interface CardMatch {
  cardNumber: string;
  startIndex: number;
  endIndex: number;
  isBrandFormat: boolean;
}

function findMatchesAt(text: string, startIndex: number): CardMatch[] {
  const excerpt = text.slice(startIndex, startIndex + EXCERPT_LENGTH);
  return LAYOUT_PATTERNS.flatMap((pattern) => pattern.exec(excerpt)?.[0] ?? [])
    .filter(isValidCardNumber)
    .map((printedText) => {
      const cardNumber = removeSeparators(printedText);
      const endIndex = startIndex + printedText.length;
      return { cardNumber, startIndex, endIndex, isBrandFormat: hasBrandFormat(cardNumber) };
    });
}

/**
 * A year or a security code can pass the Luhn check together with the adjacent groups. Of two
 * overlapping matches this keeps the one in a brand's format, or else the first.
 */
function resolveOverlaps(matches: CardMatch[]): CardMatch[] {
  const keptMatches: CardMatch[] = [];
  for (const match of matches) {
    const previous = keptMatches.at(-1);
    if (!previous || match.startIndex >= previous.endIndex) {
      keptMatches.push(match);
    } else if (match.isBrandFormat && !previous.isBrandFormat) {
      keptMatches.splice(-1, 1, match);
    } else if (match.isBrandFormat && match.startIndex === previous.startIndex) {
      // Only the user can distinguish 19 digits from 16 digits and a security code.
      keptMatches.push(match);
    }
  }
  return keptMatches;
}

/** Distinguishes a year and a card number from a card number and four further digits. */
function isSeparateFromGroup(
  { cardNumber, isBrandFormat }: CardMatch,
  groupBefore: string,
): boolean {
  const shiftedNumber = (groupBefore.trim() + cardNumber).slice(0, cardNumber.length);
  return isBrandFormat && !(isValidCardNumber(shiftedNumber) && hasBrandFormat(shiftedNumber));
}

/** One in ten arbitrary numbers passes the Luhn check, so the rest of the row has to agree. */
function isPlausibleCard(text: string, match: CardMatch): boolean {
  const { cardNumber, startIndex, endIndex } = match;
  const textBefore = getRowTextBefore(text, startIndex);
  if (UNISSUED_PREFIX_PATTERN.test(cardNumber)) return false;
  if (CARD_LABEL_PATTERN.test(textBefore)) return true;
  if (OTHER_LABEL_PATTERN.test(textBefore.replace(FINAL_GROUP_PATTERN, ''))) return false;
  const isTransactionRow = AMOUNT_PATTERN.test(`${textBefore}\t${getRowTextAfter(text, endIndex)}`);
  const groupBefore = FINAL_GROUP_PATTERN.exec(textBefore)?.[0];
  const isOneCell = !/[\n\t]/.test(text.slice(startIndex, endIndex));
  if (groupBefore) return isOneCell && !isTransactionRow && isSeparateFromGroup(match, groupBefore);
  const isGrouped = endIndex - startIndex > cardNumber.length;
  if (isTransactionRow) return isGrouped && getCardBrand(cardNumber) !== null;
  return isGrouped || textBefore === '' || getCardBrand(cardNumber) !== null;
}

function getEnding(printedNumber: string): string {
  return removeSeparators(printedNumber).slice(-MIN_DIGIT_COUNT);
}

/** Returns the digits of each card number in `text` that does not end one of `accountNumbers`. */
export function findCardNumbers(text: string, accountNumbers: string[]): string[] {
  const accountEndings = new Set(accountNumbers.map(getEnding));
  const repairedText = text.replace(DIGIT_GROUP_PATTERN, repairDigits);
  const matches = [...repairedText.matchAll(START_PATTERN)].flatMap(({ index }) =>
    findMatchesAt(repairedText, index),
  );
  return resolveOverlaps(matches)
    .filter((match) => isPlausibleCard(text, match))
    .map(({ cardNumber }) => cardNumber)
    .filter((cardNumber) => !accountEndings.has(getEnding(cardNumber)));
}
