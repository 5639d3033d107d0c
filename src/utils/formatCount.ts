const MIN_GROUPED_COUNT = 1000;

/** Returns `count` in the phone's number format. */
export function formatInteger(count: number): string {
  // toLocaleString constructs an Intl formatter on each call, which is slow on Hermes.
  return count < MIN_GROUPED_COUNT ? String(count) : count.toLocaleString();
}

/** Returns `count` with its English noun: "1 item", "5,000 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
