import { normalizeSearchText } from '@/utils/normalizeSearchText';

import { findLabelledValues } from './findLabelledValues';
import { NON_NAME_WORDS } from './nonNameWords';

const HOLDER_LABEL_PATTERN =
  /\b(?:(?:account |card ?)?holder(?:['’]?s)?(?: name)?|(?:account|customer) name|name on card|(?<=^|[\n\t])name|prepared for|(?:konto|karten)inhaber(?:in)?|titulaire(?: du compte)?|titular(?:es)?|intestatario|intestato a|rekeninghouder)\b/gi;
const NAME_PATTERN =
  /^\p{Lu}[\p{L}'’.-]{0,24}(?: (?:\p{Lu}[\p{L}'’.-]{0,24}|&|d[aeiou][lnrs]?|la|v[ao]n|bin)){1,6}$/u;
const TITLE_PATTERN = /^(?:mr|mrs|ms|miss|mx|dr|herrn?|frau|mme|mlle|monsieur|madame)\.? /i;
const STREET_PATTERN =
  /^\d{1,5},? (?:[\w .]{2,30} )?(?:rue|st|street|rd|road|ave|avenue|ln|lane|dr|drive|blvd|way|court)\b|^\S{0,30}(?:straße|strasse|str\.|weg|straat|laan) \d/i;
// What can share a line with the name on a card: a column gap, digits (also misread ones), a label.
const NAME_DELIMITER_PATTERN =
  /\t|[OI]{0,18}\d[\dOI]*|\b(?:[OI]{4,6}|valid|good thru|exp|expires|debit|visa|mastercard)\b/i;

function isName(text: string): boolean {
  if (!NAME_PATTERN.test(text) || !/\p{L}{2}/u.test(text)) return false;
  const words = normalizeSearchText(text).replaceAll('.', '').split(' ');
  return !words.some((word) => NON_NAME_WORDS.has(word) || /(?:bank|karte)$/.test(word));
}

/** Cards print the issuer, the number, the dates and the holder, usually in that order. */
function findNameOnCard(text: string): string | undefined {
  const lines = text.split('\n');
  const numberLineEnd = lines.findIndex((line) => /\d{4}/.test(line)) + 1;
  const dateLineEnd = lines.findIndex((line) => /\d\d\/\d\d/.test(line)) + 1;
  const startIndex = Math.max(numberLineEnd, dateLineEnd);
  return [...lines.slice(startIndex), ...lines.slice(0, startIndex).reverse()]
    .join('\t')
    .split(NAME_DELIMITER_PATTERN)
    .map((part) => part.trim())
    .find(isName);
}

/** The addressee of a statement has a title, or stands above a street address. */
function findAddressee(text: string): string | undefined {
  const firstCells = text.replace(/\t.*/g, '').split('\n');
  return (
    text.split(/[\n\t]/).find((cell) => TITLE_PATTERN.test(cell) && isName(cell)) ??
    firstCells.find(
      (cell, index) => STREET_PATTERN.test(firstCells[index + 1] ?? '') && isName(cell),
    )
  );
}

export function findHolder(text: string, isCard: boolean): string | undefined {
  const [labelledName] = findLabelledValues(text, {
    labelPattern: HOLDER_LABEL_PATTERN,
    parseValue: (valueText) => (isName(valueText) ? valueText : undefined),
  });
  return labelledName ?? (isCard ? findNameOnCard(text) : findAddressee(text));
}
