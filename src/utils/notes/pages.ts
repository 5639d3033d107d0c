import { normalizeSearchText } from '@/utils/normalizeSearchText';

// "s" abbreviates "page" in German and the Nordic languages.
const PAGE_PREFIX_PATTERN = /^(pages?|pgs?|pp?|s)(\.\s*|\s+|(?=\d))/;
const ARABIC_NUMERAL_PATTERN = /^\d+$/;
// Matches 1-399 only, so that a word such as "mix" is not a numeral.
const ROMAN_NUMERAL_PATTERN = /^(?=.)c{0,3}(xc|xl|l?x{0,3})(ix|iv|v?i{0,3})$/;
const ROMAN_DIGIT_VALUES: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };

/** In sort order. */
const PAGE_FORMATS = ['roman', 'arabic', 'text', 'empty'] as const;

interface ParsedPage {
  format: (typeof PAGE_FORMATS)[number];
  numbers: number[];
}

function parseRomanNumeral(numeral: string): number {
  const values = [...numeral].map((digit) => ROMAN_DIGIT_VALUES[digit] ?? 0);
  return values.reduce((sum, value, index) => {
    const isSubtracted = value < (values[index + 1] ?? 0);
    return isSubtracted ? sum - value : sum + value;
  }, 0);
}

function isNumeral(text: string): boolean {
  return ARABIC_NUMERAL_PATTERN.test(text) || ROMAN_NUMERAL_PATTERN.test(text);
}

function splitPageRange(page: string): string[] {
  return page.split('-').map((bound) => bound.trim());
}

function parsePage(page: string): ParsedPage {
  const text = normalizeSearchText(page).replace(PAGE_PREFIX_PATTERN, '');
  if (text === '') return { format: 'empty', numbers: [] };
  const bounds = splitPageRange(text);
  if (bounds.every((bound) => ROMAN_NUMERAL_PATTERN.test(bound))) {
    return { format: 'roman', numbers: bounds.map(parseRomanNumeral) };
  }
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  return { format: /^\d/.test(text) ? 'arabic' : 'text', numbers };
}

function compareParsedPages(first: ParsedPage, second: ParsedPage): number {
  if (first.format !== second.format) {
    return PAGE_FORMATS.indexOf(first.format) - PAGE_FORMATS.indexOf(second.format);
  }
  for (const [index, number] of first.numbers.entries()) {
    const otherNumber = second.numbers[index];
    if (otherNumber !== undefined && otherNumber !== number) return number - otherNumber;
  }
  return first.numbers.length - second.numbers.length;
}

/** Returns `items` in reading order: "ix", "xiv", "9", "10", "12-13", "Chapter 3", "". */
export function sortByPage<Item extends { page: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, parsedPage: parsePage(item.page) }))
    .sort((first, second) => compareParsedPages(first.parsedPage, second.parsedPage))
    .map(({ item }) => item);
}

/** Prefixes a numeral with "p." and a range with "pp.". Any other `page` is returned unchanged. */
export function formatPage(page: string): string {
  const bounds = splitPageRange(normalizeSearchText(page));
  if (!bounds.every(isNumeral)) return page;
  return `${bounds.length === 1 ? 'p.' : 'pp.'} ${page}`;
}
