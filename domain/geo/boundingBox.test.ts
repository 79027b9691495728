import {describe, expect, it} from 'vitest';

import {buildMunicipality} from '../testing/builders';
import {boundingBoxSchema, isWithinMunicipality} from './boundingBox';
import {offsetCoordinates} from './coordinates';

const {boundingBox} = buildMunicipality();

describe('isWithinMunicipality', () => {
  it.each([
    [{northM: 1900}, true],
    [{northM: 2100}, false],
    [{eastM: 1900}, true],
    [{eastM: 2100}, false],
  ])(
    'evaluates %j from the north-east corner as %s',
    (offset, isExpectedWithin) => {
      const point = offsetCoordinates(
        {lat: boundingBox.north, lon: boundingBox.east},
        offset,
      );

      expect(isWithinMunicipality(point, boundingBox)).toBe(isExpectedWithin);
    },
  );
});

describe('boundingBoxSchema', () => {
  it('names both values of an inverted box', () => {
    const {error} = boundingBoxSchema.safeParse({
      ...boundingBox,
      south: 47.3,
      north: 47.1,
    });

    expect(error.issues[0].message).toBe(
      'boundingBox.south (47.3) must be less than boundingBox.north (47.1)',
    );
  });
});
