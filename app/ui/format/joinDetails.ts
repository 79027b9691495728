/** Joins the present parts of a secondary line, as in "Food & drink · 180 m". */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
