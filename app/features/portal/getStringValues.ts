/** Returns the value of a single-value or multi-value form field as a list. */
export function getStringValues(value: unknown): string[] {
  return [value]
    .flat()
    .filter(
      (entry): entry is string => typeof entry === 'string' && entry !== '',
    );
}
