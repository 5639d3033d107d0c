import { parseDecimal } from './parseDecimal';
import { countPriceWords, isExplicitPrice, type PriceFormat } from './parsePrice';
import { splitWords } from './splitWords';

// U+0445 is the Cyrillic letter that looks like an x.
const MULTIPLICATION_SIGNS = ['x', 'X', '×', '\u0445'];
// Chinese, Japanese and Korean need no space before an amount, as in "牛乳×2" and "牛奶15元".
const ATTACHED_AMOUNT_PATTERN =
  /(?<=[\u3040-\u9FFF\uAC00-\uD7AF])(?=[x×ｘ]\p{Nd}{1,3}(?:\s|$)|[\p{Nd}.,]{1,15}[円元원]$)/gu;

/** Returns whether the sign at `signIndex` forms one token with the word on each side of it. */
function findOperands(
  words: string[],
  signIndex: number,
  format: PriceFormat,
): { hasLeftOperand: boolean; hasRightOperand: boolean } {
  const leftWord = words[signIndex - 1] ?? '';
  const rightWord = words[signIndex + 1] ?? '';
  const isLeftNumber = parseDecimal(leftWord, format.decimalSeparator) !== null;
  const isRightNumber = parseDecimal(rightWord, format.decimalSeparator) !== null;
  // "Milk x 2". A capital X is excluded because it ends product names, as in "iPhone X 499".
  if (!isLeftNumber) {
    return { hasLeftOperand: false, hasRightOperand: isRightNumber && words[signIndex] !== 'X' };
  }
  // "Milk 2 x 3.49"
  const isBeforePrice =
    words.length - signIndex - 1 === countPriceWords(words, format) &&
    isExplicitPrice(words.slice(signIndex + 1).join(''), format);
  if (isBeforePrice) return { hasLeftOperand: true, hasRightOperand: false };
  // "Milk 3.49 x 2"
  if (isRightNumber && isExplicitPrice(leftWord, format)) {
    return { hasLeftOperand: false, hasRightOperand: true };
  }
  // "Timber 2 x 4" and "Cola 6 x 330ml" are sizes, but "2 x 500g mince" starts with a quantity.
  const isPackSize = signIndex > 1 && /^\d/.test(rightWord);
  return { hasLeftOperand: true, hasRightOperand: isRightNumber || isPackSize };
}

/** Splits `line` into words, and joins each separate multiplication sign with its operands. */
export function tokenizeItemLine(line: string, format: PriceFormat): string[] {
  const words = splitWords(line.replace(ATTACHED_AMOUNT_PATTERN, ' '));
  const joinedIndexes = new Set<number>();
  words.forEach((word, index) => {
    if (!MULTIPLICATION_SIGNS.includes(word)) return;
    const { hasLeftOperand, hasRightOperand } = findOperands(words, index, format);
    if (hasLeftOperand) joinedIndexes.add(index);
    if (hasRightOperand) joinedIndexes.add(index + 1);
  });

  const tokens: string[] = [];
  words.forEach((word, index) => {
    tokens.push(joinedIndexes.has(index) ? `${tokens.pop()} ${word}` : word);
  });
  return tokens;
}
