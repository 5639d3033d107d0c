// A dash, an asterisk or a plus needs a following space, so "-5% voucher" keeps its sign.
const BULLET_PATTERN = /^(?:[-–—*+>](?: |$)|[•◦▪▫■●○‣⁃·・]\uFE0F? ?)/;
const NUMBERING_PATTERN = /^(?:\(?\d{1,4}\) ?|\d{1,4}\.(?: |$|(?=\p{L})))/u;
const CHECKBOX_PATTERN = /^(?:\[[ xX✓]?\]|[☐☑☒□▢◻⬜✓✔✅]\uFE0F?) ?/;

/** Removes a leading bullet and checkbox. `line` must be trimmed and single-spaced. */
export function removeBulletAndCheckbox(line: string): string {
  return line.replace(BULLET_PATTERN, '').replace(CHECKBOX_PATTERN, '');
}

/** As `removeBulletAndCheckbox`, and also removes numbering such as "1." and "(2)". */
export function removeListMarkers(line: string): string {
  return removeBulletAndCheckbox(line.replace(NUMBERING_PATTERN, ''));
}
