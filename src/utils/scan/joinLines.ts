// A hyphen-minus, a hyphen, a soft hyphen, or the not sign as which recognition can report them.
const HYPHENATED_END_PATTERN = /[\p{L}\p{N}][-\u2010\u00AD¬]$/u;
const CLOSED_DASH_END_PATTERN = /\S(?:[–—]|--)$/;
// The last letter before the hyphen, and the start of the next line, have the same case.
const DIVIDED_WORD_PATTERN = /^(?:\p{Ll}{2}|\p{Lu}{3})/u;

/** Distinguishes "exam-/ple" from "Anglo-/Saxon", "1914-/18" and "mother-in-/law". */
function isDividedWord(line: string, nextLine: string): boolean {
  const wordStart = line.slice(line.lastIndexOf(' ') + 1, -1);
  const [wordEnd = ''] = nextLine.split(' ', 1);
  const isCompound = /\p{L}-\p{L}/u.test(wordStart + wordEnd);
  return !isCompound && DIVIDED_WORD_PATTERN.test(wordStart.slice(-1) + wordEnd);
}

function replaceLineEnd(line: string, nextLine: string | undefined): string {
  if (nextLine === undefined || CLOSED_DASH_END_PATTERN.test(line)) return line;
  if (!HYPHENATED_END_PATTERN.test(line)) return `${line} `;
  return isDividedWord(line, nextLine) ? line.slice(0, -1) : line;
}

/** Joins printed lines into one paragraph, and removes line-end hyphenation. */
export function joinLines(printedLines: string[]): string {
  return printedLines
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter((line) => line !== '')
    .map((line, index, lines) => replaceLineEnd(line, lines[index + 1]))
    .join('');
}
