import fc from 'fast-check';
import {expect, it} from 'vitest';

import {getDistanceM} from '../geo/coordinates';
import {getApproximatePosition} from './publicReport';

it('moves a position by at most 16 m', () => {
  const positions = fc.record({
    lat: fc.double({min: -90, max: 90, noNaN: true}),
    lon: fc.double({min: -180, max: 180, noNaN: true}),
  });

  fc.assert(
    fc.property(positions, position => {
      expect(
        getDistanceM(position, getApproximatePosition(position)),
      ).toBeLessThan(16);
    }),
  );
});

it('maps neighbouring positions to the same point', () => {
  expect(getApproximatePosition({lat: 48.40007, lon: 9.19993})).toEqual(
    getApproximatePosition({lat: 48.39994, lon: 9.20006}),
  );
});
