import { normalizeSearchText } from './normalizeSearchText';

/** Returns the distinct, normalised words of `query`. */
export function getQueryWords(query: string): string[] {
  return [...new Set(normalizeSearchText(query).split(/\s+/))].filter(Boolean);
}
