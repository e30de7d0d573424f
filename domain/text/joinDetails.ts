/** Joins the truthy `details` into one caption. */
export function joinDetails(
  details: (string | false | null | undefined)[],
): string {
  return details.filter(Boolean).join(' · ');
}
