/** Joins the non-empty `details` into a subtitle: "Walden · p. 89". */
export function joinDetails(details: string[]): string {
  return details.filter(Boolean).join(' · ');
}
