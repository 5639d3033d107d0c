import { removeBulletAndCheckbox, removeListMarkers } from './removeListMarkers';

/** Starts a line that belongs to the note of the preceding item. */
export const NOTE_MARKER = '↳';
export const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]+/;

// Messaging apps put zero-width spaces and word joiners around their bullets.
const WHITESPACE_PATTERN = /[\s\p{Cc}\u200B\u2060]+/gu;

export interface ItemLine {
  text: string;
  noteLines: string[];
}

function hasListMarker(line: string): boolean {
  return removeListMarkers(line) !== line;
}

function isHeading(line: string, nextLine: string): boolean {
  return line.endsWith(':') && !hasListMarker(line) && hasListMarker(nextLine);
}

/** Returns one entry per item in `text`, without blank lines, headings and list markers. */
export function splitItemLines(text: string): ItemLine[] {
  const lines = text
    .split(LINE_BREAK_PATTERN)
    .map((line) => line.replace(WHITESPACE_PATTERN, ' ').trim())
    .filter(Boolean);
  // A number that starts a single line is content, as in the date "3. Mai".
  const removeMarkers = lines.length > 1 ? removeListMarkers : removeBulletAndCheckbox;

  const itemLines: ItemLine[] = [];
  lines.forEach((line, index) => {
    const previousItemLine = itemLines.at(-1);
    if (previousItemLine && line.startsWith(NOTE_MARKER)) {
      previousItemLine.noteLines.push(line.slice(NOTE_MARKER.length).trim());
      return;
    }
    const itemText = removeMarkers(line);
    if (itemText === '' || isHeading(line, lines[index + 1] ?? '')) return;
    itemLines.push({ text: itemText, noteLines: [] });
  });
  return itemLines;
}
