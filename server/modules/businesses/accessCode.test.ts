import {describe, expect, it} from 'vitest';

import {generateAccessCode, hashAccessCode} from './accessCode';

describe('generateAccessCode', () => {
  it('returns four groups of four Crockford Base32 symbols', () => {
    expect(generateAccessCode()).toMatch(
      /^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){3}$/,
    );
  });
});

describe('hashAccessCode', () => {
  it.each(['ol1a-bcde', '0I1A–BCDE', ' 011A\u00a0BCDE '])(
    'reads %j as 011A-BCDE',
    typedCode => {
      expect(hashAccessCode(typedCode)).toBe(hashAccessCode('011A-BCDE'));
    },
  );
});
