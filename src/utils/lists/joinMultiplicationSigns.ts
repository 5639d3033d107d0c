import { parseDecimal } from './parseDecimal';
import { isExplicitPrice, type PriceFormat } from './parsePrice';

// A capital X is excluded because it ends product names, as in "iPhone X 499".
const MULTIPLICATION_SIGNS = ['x', '×'];

/**
 * Joins each separate multiplication sign with the adjacent numbers that are not prices.
 * ["x", "2"] becomes the quantity "x 2", and ["2", "x", "4"] becomes the dimension "2 x 4".
 */
export function joinMultiplicationSigns(words: string[], format: PriceFormat): string[] {
  function isSignWithOperand(sign: string, operand: string): boolean {
    return (
      MULTIPLICATION_SIGNS.includes(sign) &&
      parseDecimal(operand, format.decimalSeparator) !== null &&
      !isExplicitPrice(operand, format)
    );
  }

  const tokens: string[] = [];
  words.forEach((word, index) => {
    const previousWord = words[index - 1] ?? '';
    const isJoined = isSignWithOperand(previousWord, word) || isSignWithOperand(word, previousWord);
    tokens.push(isJoined ? `${tokens.pop()} ${word}` : word);
  });
  return tokens;
}
