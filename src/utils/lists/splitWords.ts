// Messaging apps add zero-width spaces, word joiners and direction marks to copied text.
const SPACE_SOURCE = String.raw`[\s\p{Cc}\u200B\u200E\u200F\u2060]+`;
// A no-break space groups thousands. A plain space is ambiguous ("iPhone 15 999"), unless the
// next group starts with a zero ("12 000").
const GROUPING_SPACE_SOURCE = String.raw`(?<=\b\d{1,3})(?:[\u00A0\u202F]\d| 0)\d\d(?!\d)`;
const WORD_SEPARATOR_PATTERN = new RegExp(`(?!${GROUPING_SPACE_SOURCE})${SPACE_SOURCE}`, 'u');

/** Splits `line` at white space, except where a space groups the thousands of a number. */
export function splitWords(line: string): string[] {
  return line.split(WORD_SEPARATOR_PATTERN).filter(Boolean);
}
