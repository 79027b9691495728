import {describe, expect, it} from 'vitest';

import {FingerprintIndex} from './fingerprintIndex';

const WELL = {
  foldedName: 'well',
  category: 'sight',
  lat: 48.4,
  lon: 9.2,
  rowId: '7',
  lengthKm: 0,
};

function createIndex() {
  const index = new FingerprintIndex();
  index.add('well', WELL);
  return index;
}

describe('FingerprintIndex', () => {
  it.each([
    ['name and position', {rowId: null, lat: 48.3995}],
    ['row id and position', {foldedName: 'old well'}],
    ['row id and name', {lat: 48.41}],
  ])('matches by %s', (_title, changes) => {
    expect(createIndex().takeMatch({...WELL, ...changes})).toBe('well');
  });

  it.each([
    ['only the row id', {foldedName: 'tower', lat: 48.41}],
    ['only the name', {rowId: '8', lat: 48.41}],
    ['only the position', {rowId: '8', foldedName: 'tower'}],
    ['all but the category', {category: 'infrastructure'}],
  ])('does not match an entry that shares %s', (_title, changes) => {
    expect(createIndex().takeMatch({...WELL, ...changes})).toBeUndefined();
  });

  it('gives an item to one entry only', () => {
    const index = createIndex();
    index.takeMatch(WELL);

    expect(index.takeMatch(WELL)).toBeUndefined();
  });
});
