import { removeBulletAndCheckbox, removeListMarkers } from './removeListMarkers';
import { splitWords } from './splitWords';

/** Starts a line that belongs to the note of the preceding item. */
export const NOTE_MARKER = '↳';
export const LINE_BREAK_PATTERN = /[\n\r\u2028\u2029]+/;

// "Dairy:", and Markdown's "**Dairy:**" and "## Dairy".
const HEADING_PATTERN = /:\*{0,2}$|^#{1,6} /;
const HORIZONTAL_RULE_PATTERN = /^[-–—_=*]{3,}$/;
const OUTLINE_LEVELS = { plain: 0, subheading: 1, numbered: 2, bulleted: 3 };

export interface ItemLine {
  text: string;
  noteLines: string[];
}

/** A heading has a lower level than its items. `text` is `line` without its list markers. */
function getOutlineLevel(line: string, text: string): number {
  if (removeBulletAndCheckbox(line) !== line) return OUTLINE_LEVELS.bulleted;
  if (text !== line) return OUTLINE_LEVELS.numbered;
  return line.startsWith('##') ? OUTLINE_LEVELS.subheading : OUTLINE_LEVELS.plain;
}

/** Returns one entry per item in `text`, without blank lines, headings and list markers. */
export function splitItemLines(text: string): ItemLine[] {
  const lines = text
    .split(LINE_BREAK_PATTERN)
    .map((line) => splitWords(line).join(' '))
    .filter(Boolean);
  const texts = removeListMarkers(lines);
  const getLevel = (index: number): number =>
    getOutlineLevel(lines[index] ?? '', texts[index] ?? '');

  const itemLines: ItemLine[] = [];
  lines.forEach((line, index) => {
    const previousItemLine = itemLines.at(-1);
    if (previousItemLine && line.startsWith(NOTE_MARKER)) {
      previousItemLine.noteLines.push(line.slice(NOTE_MARKER.length).trim());
      return;
    }
    const text = texts[index] ?? '';
    const isHeading = HEADING_PATTERN.test(line) && getLevel(index + 1) > getLevel(index);
    const isHorizontalRule = lines.length > 1 && HORIZONTAL_RULE_PATTERN.test(line);
    if (text === '' || isHeading || isHorizontalRule) return;
    itemLines.push({ text, noteLines: [] });
  });
  return itemLines;
}
