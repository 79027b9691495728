import * as z from 'zod';

/** PostgreSQL's text and jsonb types store neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const MAX_URL_LENGTH = 2000;

/** Returns the schema of trimmed user text with a length in the inclusive range. */
export function createTextSchema(minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine(text => !UNSTORABLE_CHARACTER.test(text), {
      error: 'must not contain NUL or an unpaired surrogate',
    });
}

/** Returns the schema of a field whose absent, null and blank values all parse to null. */
export function createOptionalSchema<Schema extends z.ZodType<string, string>>(
  schema: Schema,
) {
  return z
    .string()
    .trim()
    .transform(text => (text === '' ? null : text))
    .pipe(schema.nullable())
    .nullable()
    .default(null);
}

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const dateSchema = z.iso.date();

/** Accepts any UTC offset and parses to UTC with milliseconds, so that instants sort as strings. */
export const instantSchema = z.iso
  .datetime({offset: true})
  .regex(/^(19|2\d)\d\d-/, {
    error: 'year must be from 1900 to 2999',
    abort: true,
  })
  .overwrite(text =>
    Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString(),
  );

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

export const webUrlSchema = createTextSchema(1, MAX_URL_LENGTH).regex(
  /^https?:\/\/[^\s/?#]+(?:[/?#]\S*)?$/i,
  {error: 'must be an absolute http or https URL'},
);

/** The path of an uploaded image, relative to the API. */
export const mediaUrlSchema = z.string().regex(/^\/media\/[\w-]{1,64}$/);
