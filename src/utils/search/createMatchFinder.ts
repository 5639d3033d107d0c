import { getQueryWords } from '@/utils/getQueryWords';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

export interface TextRange {
  startIndex: number;
  endIndex: number;
}

interface TextIndex {
  normalizedText: string;
  /** For each code unit of `normalizedText`, the index of its character in the source text. */
  sourceIndexes: number[];
}

// Bounds the work for a short word in a long text. An excerpt shows fewer matches than this.
const MAX_MATCHES_PER_WORD = 50;

function buildTextIndex(text: string): TextIndex {
  const normalizedCharacters = new Map<string, string>();
  const sourceIndexes: number[] = [];
  let normalizedText = '';
  let sourceIndex = 0;
  for (const character of text) {
    const normalizedCharacter =
      normalizedCharacters.get(character) ?? normalizeSearchText(character);
    normalizedCharacters.set(character, normalizedCharacter);
    normalizedText += normalizedCharacter;
    while (sourceIndexes.length < normalizedText.length) sourceIndexes.push(sourceIndex);
    sourceIndex += character.length;
  }
  return { normalizedText, sourceIndexes };
}

function findWordRanges(
  text: string,
  { normalizedText, sourceIndexes }: TextIndex,
  word: string,
): TextRange[] {
  const ranges: TextRange[] = [];
  let matchIndex = normalizedText.indexOf(word);
  while (matchIndex !== -1 && ranges.length < MAX_MATCHES_PER_WORD) {
    let matchEndIndex = matchIndex + word.length;
    // A match that ends inside an expanded character, as "s" does in "ß", covers all of it.
    while (sourceIndexes[matchEndIndex] === sourceIndexes[matchEndIndex - 1]) matchEndIndex += 1;
    ranges.push({
      startIndex: sourceIndexes[matchIndex] ?? 0,
      endIndex: sourceIndexes[matchEndIndex] ?? text.length,
    });
    matchIndex = normalizedText.indexOf(word, matchEndIndex);
  }
  return ranges;
}

/**
 * Returns a function that finds the ranges of `text` that match the words of a query, ordered by
 * `startIndex`. Ranges may overlap. `text` is normalised once, for the first query with a word.
 */
export function createMatchFinder(text: string): (query: string) => TextRange[] {
  let textIndex: TextIndex | undefined;
  return (query) =>
    getQueryWords(query)
      .flatMap((word) => {
        textIndex ??= buildTextIndex(text);
        return findWordRanges(text, textIndex, word);
      })
      .sort((first, second) => first.startIndex - second.startIndex);
}
