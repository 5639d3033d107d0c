import { normalizeNumberText } from './normalizeNumberText';

// A dash or an asterisk needs a space or a letter after it, so "-5% voucher" keeps its sign.
// U+F0B7 is Microsoft Word's bullet.
const BULLET_PATTERN =
  /^(?:(?:[-–—*+>]|->)(?: |$)|[-–—*](?=\p{L}[^*]*$)|[•◦▪▫■●○◆‣⁃·・→➤►\uF0B7]\uFE0F? ?){1,4}/u;
const CHECKBOX_PATTERN = /^(?:\[[ xX✓]?\]|[☐☑☒□▢◻⬜🔲✓✔✅]\uFE0F?) ?/u;
// "1)", "(2)", "a)", circled digits and keycap emoji.
const ENCLOSED_NUMBER_PATTERN = /^(?:\(?(?:\d{1,4}|[a-z])\)|[①-⑳]|\d\uFE0F?\u20E3) ?/u;
// "1. ", "1- ", "1、" and "1.Milk", but not "1.5 l" or "2-ply".
const ORDINAL_PATTERN = /^(\p{Nd}{1,4})(?:(?:\.-?|[-．、])(?: |$)|[.．、](?=\p{L}))/u;

/** Removes a leading bullet and checkbox. `line` must be trimmed and single-spaced. */
export function removeBulletAndCheckbox(line: string): string {
  return line.replace(BULLET_PATTERN, '').replace(CHECKBOX_PATTERN, '');
}

/** False when the leading numbers are content, as the dates "3. Mai" and "12. Juni" are. */
function hasOrdinalSequence(lines: string[]): boolean {
  const ordinals = lines.map((line) =>
    Number.parseInt(normalizeNumberText(ORDINAL_PATTERN.exec(line)?.[1] ?? ''), 10),
  );
  return ordinals.some(
    (ordinal, index) =>
      ordinal === 1 || ordinal === index + 1 || ordinal - 1 === ordinals[index - 1],
  );
}

/** Removes the bullet, the number and the checkbox of each line. A single line keeps its number. */
export function removeListMarkers(lines: string[]): string[] {
  if (lines.length === 1) return lines.map(removeBulletAndCheckbox);
  const unbulletedLines = lines.map((line) => line.replace(BULLET_PATTERN, ''));
  const isNumbered = hasOrdinalSequence(unbulletedLines);
  return unbulletedLines.map((line) => {
    const text = isNumbered ? line.replace(ORDINAL_PATTERN, '') : line;
    return removeBulletAndCheckbox(text.replace(ENCLOSED_NUMBER_PATTERN, ''));
  });
}
