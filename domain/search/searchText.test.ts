import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {
  createSearchKey,
  getSearchTerms,
  matchesSearchTerms,
} from './searchText';

function matchesQuery(text, query) {
  return matchesSearchTerms(createSearchKey(text), getSearchTerms(query));
}

describe('search matching', () => {
  it.each([
    ['Bücherei', 'bucherei'],
    ['Bücherei', 'buecherei'],
    ['Stadtbücherei', 'BÜCHEREI'],
    ['Café Brückner', 'brueckner cafe'],
    ['Hauptstraße', 'hauptstrasse'],
    ['St. Martin’s tower', "st martin's"],
  ])('finds "%s" with "%s"', (text, query) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  it('requires every term to match', () => {
    expect(matchesQuery('Café Brückner', 'cafe linde')).toBe(false);
  });

  it('finds any text with itself', () => {
    fc.assert(
      fc.property(fc.string({unit: 'grapheme'}), text =>
        matchesQuery(text, text),
      ),
    );
  });

  it('returns terms without LIKE wildcards', () => {
    expect(getSearchTerms('100%_a\\b')).toEqual(['100', 'a', 'b']);
  });
});
