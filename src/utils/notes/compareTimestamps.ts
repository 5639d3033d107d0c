/** Orders ISO 8601 UTC timestamps from earliest to latest. `localeCompare` is slow on Hermes. */
export function compareTimestamps(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
