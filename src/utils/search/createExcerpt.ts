import type { TextRange } from './createMatchFinder';

// Longer than any row shows. The phone lays out all of a Text, also the part that it truncates.
const MAX_EXCERPT_LENGTH = 600;
const MAX_LEADING_CONTEXT_LENGTH = 20;
const LOW_SURROGATE_PATTERN = /^[\uDC00-\uDFFF]/;

interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

/** Returns the start of a word, or else of a character, shortly before `matchIndex`. */
function findContextStartIndex(text: string, matchIndex: number): number {
  const earliestIndex = matchIndex - MAX_LEADING_CONTEXT_LENGTH;
  if (earliestIndex <= 0) return 0;
  const context = text.slice(earliestIndex, matchIndex);
  const spaceIndex = context.search(/\s/);
  if (spaceIndex !== -1) return earliestIndex + spaceIndex + 1;
  return LOW_SURROGATE_PATTERN.test(context) ? earliestIndex + 1 : earliestIndex;
}

/**
 * Returns the start of `text` on one line, split at `matchRanges`. If the first match ends after
 * `visibleLength` characters, the excerpt starts near that match instead.
 */
export function createExcerpt(
  text: string,
  matchRanges: TextRange[],
  visibleLength: number,
): ExcerptSegment[] {
  const [firstMatch] = matchRanges;
  const isFirstMatchHidden = firstMatch !== undefined && firstMatch.endIndex > visibleLength;
  const startIndex = isFirstMatchHidden ? findContextStartIndex(text, firstMatch.startIndex) : 0;
  const endIndex = Math.min(startIndex + MAX_EXCERPT_LENGTH, text.length);
  const segments: ExcerptSegment[] = startIndex > 0 ? [{ text: '…', isMatch: false }] : [];
  let currentIndex = startIndex;

  function appendSegment(requestedEndIndex: number, isMatch: boolean): void {
    const segmentEndIndex = Math.min(requestedEndIndex, endIndex);
    if (segmentEndIndex <= currentIndex) return;
    segments.push({
      text: text.slice(currentIndex, segmentEndIndex).replace(/\s+/g, ' '),
      isMatch,
    });
    currentIndex = segmentEndIndex;
  }

  for (const matchRange of matchRanges) {
    appendSegment(matchRange.startIndex, false);
    appendSegment(matchRange.endIndex, true);
  }
  appendSegment(endIndex, false);
  return segments;
}
