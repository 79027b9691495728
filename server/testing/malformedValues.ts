const UUID = '00000000-0000-4000-8000-000000000000';

function encodeCursor(value: unknown): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

const TEXTS = [
  '',
  'with\0NUL inside',
  'lone \ud800 surrogate',
  '%_\\\'"$1 😀',
  '__proto__',
  'x'.repeat(6000),
  UUID,
];
const DATES = [
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59-23:59',
];
const NUMBERS = [
  -1,
  0.5,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  -1e308,
  5e-324,
];

/** Replacements for any parameter or field. Undefined omits it. */
export const MALFORMED_VALUES: readonly unknown[] = [
  ...TEXTS,
  ...DATES,
  ...NUMBERS,
  undefined,
  null,
  true,
  [],
  [null],
  {},
];

/** Cursors that have the structure of a real one. */
export const FORGED_CURSORS: readonly string[] = [
  ...[...TEXTS.slice(0, 5), ...DATES, 1e308, null].flatMap(value => [
    encodeCursor([value, UUID]),
    encodeCursor(['2027-05-12T10:00:00.000Z', value]),
  ]),
  `${'9'.repeat(15)}_${UUID}`,
  `${2 ** 31}_${UUID}`,
];
