import {expect, it} from 'vitest';

import {getCompassPoint} from './compassPoints';

it.each([
  [22, 'north'],
  [23, 'northEast'],
  [270, 'west'],
  [359, 'north'],
])('returns for %d° the point %s', (bearingDeg, expected) => {
  expect(getCompassPoint(bearingDeg)).toBe(expected);
});
