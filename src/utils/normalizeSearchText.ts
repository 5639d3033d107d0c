// Characters that Unicode decomposition leaves unchanged.
const FOLDED_CHARACTERS: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '‚': "'",
  ʼ: "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};

const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');
// Combining accents, and the soft hyphens and zero-width spaces that pasted text can contain.
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f\u00ad\u200b]/g;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Folds case, accents, full-width forms, curly quotes and dashes. */
export function normalizeSearchText(text: string): string {
  // Most names are ASCII, which needs only one of the four passes below.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => FOLDED_CHARACTERS[character] ?? character);
}
