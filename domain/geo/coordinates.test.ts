import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {TOWN_CENTER} from '../testing/builders';
import {getBearingDeg, getDistanceM, offsetCoordinates} from './coordinates';

describe('getDistanceM', () => {
  it('returns a quarter of the circumference from the equator to a pole', () => {
    expect(getDistanceM({lat: 0, lon: 10}, {lat: 90, lon: 0})).toBeCloseTo(
      10_007_557,
      -1,
    );
  });

  it('agrees with the length of a local offset', () => {
    const offsetArbitrary = fc.integer({min: -2000, max: 2000});

    fc.assert(
      fc.property(offsetArbitrary, offsetArbitrary, (northM, eastM) => {
        const target = offsetCoordinates(TOWN_CENTER, {northM, eastM});

        expect(getDistanceM(TOWN_CENTER, target)).toBeCloseTo(
          Math.hypot(northM, eastM),
          0,
        );
      }),
    );
  });
});

describe('getBearingDeg', () => {
  it.each([
    [{northM: 100}, 0],
    [{eastM: 100}, 90],
    [{northM: -100}, 180],
    [{eastM: -100}, 270],
  ])('returns the bearing of %j as %d°', (offset, expectedBearingDeg) => {
    expect(
      getBearingDeg(TOWN_CENTER, offsetCoordinates(TOWN_CENTER, offset)),
    ).toBeCloseTo(expectedBearingDeg, 1);
  });
});
