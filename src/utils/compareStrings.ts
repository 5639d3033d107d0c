/** Orders by UTF-16 code unit. On Hermes, each `localeCompare` is a slow native call. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
