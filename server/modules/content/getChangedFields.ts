import {isDeepStrictEqual} from 'node:util';

/** Returns the names of the fields of `values` that differ in `record`. */
export function getChangedFields(record: object, values: object): string[] {
  const storedValues = new Map<string, unknown>(Object.entries(record));
  return Object.entries(values)
    .filter(
      ([field, value]) => !isDeepStrictEqual(value, storedValues.get(field)),
    )
    .map(([field]) => field);
}
