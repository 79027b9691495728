import {hashKey} from '@tanstack/react-query';

/** Compares JSON values, in any key order. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return hashKey([first]) === hashKey([second]);
}

/** Returns the fields of `input` whose values differ from those of `item`. */
export function getChanges(
  item: object,
  input: object,
): Record<string, unknown> {
  const storedValues = new Map<string, unknown>(Object.entries(item));
  return Object.fromEntries(
    Object.entries(input).filter(
      ([field, value]) => !isSameValue(storedValues.get(field), value),
    ),
  );
}
