import {expect, it} from 'vitest';

import {offsetCoordinates} from '../geo/coordinates';
import {TOWN_CENTER} from '../testing/builders';
import {findPlacesInRange} from './placesInRange';

function findOffsets(offsets) {
  return findPlacesInRange(
    offsets.map(offset => offsetCoordinates(TOWN_CENTER, offset)),
    TOWN_CENTER,
  );
}

it('includes places up to 500 m', () => {
  expect(
    findOffsets([{northM: 499}, {northM: 501}, {northM: 400, eastM: 400}]),
  ).toMatchObject([{distanceM: expect.closeTo(499)}]);
});

it('returns the bearings, nearest place first', () => {
  expect(findOffsets([{eastM: 300}, {northM: -100}])).toMatchObject([
    {bearingDeg: expect.closeTo(180)},
    {bearingDeg: expect.closeTo(90)},
  ]);
});
