const FULL_WIDTH_OFFSET = 0xfee0;
const ARABIC_SEPARATORS: Record<string, string> = { '\u066B': '.', '\u066C': "'" };
const CONVERTED_CHARACTER_PATTERN = /[\u0660-\u0669\u066B\u066C\u06F0-\u06F9\uFF01-\uFF5E]/g;

function convertToAscii(character: string): string {
  const code = character.charCodeAt(0);
  if (code > FULL_WIDTH_OFFSET) return String.fromCharCode(code - FULL_WIDTH_OFFSET);
  // The Arabic and the Persian zero both have a character code that is a multiple of 16.
  return ARABIC_SEPARATORS[character] ?? String(code % 16);
}

/**
 * Converts full-width forms, and Arabic and Persian numbers, to ASCII. NFKC normalisation would
 * also turn "②" and "²" into digits.
 */
export function normalizeNumberText(text: string): string {
  return text.replace(CONVERTED_CHARACTER_PATTERN, convertToAscii);
}
