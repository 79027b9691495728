import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {offsetCoordinates} from '../geo/coordinates';
import {buildRoute, TOWN_CENTER} from '../testing/builders';
import {createRouteLine} from './routeLine';
import {getRouteProgress} from './routeProgress';

function getCoordinates([eastM, northM]) {
  return offsetCoordinates(TOWN_CENTER, {eastM, northM});
}

function buildLine(offsets, overrides) {
  const geometry = offsets.map(getCoordinates).map(({lat, lon}) => [lat, lon]);
  return createRouteLine(buildRoute({geometry, ...overrides}));
}

function followLine(line, offsets) {
  return offsets.reduce(
    (progress, offset) =>
      getRouteProgress(line, getCoordinates(offset), progress),
    null,
  );
}

const straightLine = buildLine(
  [
    [0, 0],
    [0, 1000],
  ],
  {lengthKm: 1, elevationsM: [500, 600]},
);
const outAndBackLine = buildLine(
  [
    [0, 0],
    [0, 1000],
    [0, 0],
  ],
  {lengthKm: 2},
);
const loopLine = buildLine(
  [
    [0, 0],
    [0, 500],
    [500, 500],
    [500, 0],
    [0, 0],
  ],
  {lengthKm: 2},
);

describe('getRouteProgress', () => {
  it('snaps a nearby position to the line', () => {
    expect(followLine(straightLine, [[20, 400]]).point).toEqual({
      lat: expect.closeTo(getCoordinates([0, 400]).lat, 6),
      lon: TOWN_CENTER.lon,
      distanceM: expect.closeTo(400),
      elevationM: expect.closeTo(540),
    });
  });

  it('reports the distance of a position that is off the route', () => {
    expect(followLine(straightLine, [[120, 400]])).toMatchObject({
      isOnRoute: false,
      offsetM: expect.closeTo(120, 0),
    });
  });

  it('starts a loop at distance 0', () => {
    expect(followLine(loopLine, [[5, -5]]).point.distanceM).toBe(0);
  });

  it('ends a loop at its full length', () => {
    expect(
      followLine(loopLine, [
        [400, 0],
        [100, 0],
        [0, 0],
      ]).point.distanceM,
    ).toBeCloseTo(2000);
  });

  it('stays on the return leg after an interval off the route', () => {
    const progress = followLine(outAndBackLine, [
      [0, 990],
      [0, 900],
      [300, 850],
      [0, 800],
    ]);

    expect(progress.point.distanceM).toBeCloseTo(1200);
  });

  it('does not snap to a gap between two parts', () => {
    const line = buildLine(
      [
        [0, 0],
        [0, 100],
        [0, 900],
        [0, 1000],
      ],
      {lengthKm: 0.2, gapIndices: [2]},
    );

    expect(followLine(line, [[0, 500]]).isOnRoute).toBe(false);
  });

  it('follows an out-and-back route under GPS noise', () => {
    const noiseArbitrary = fc.tuple(
      fc.integer({min: -10, max: 10}),
      fc.integer({min: -10, max: 10}),
    );

    fc.assert(
      fc.property(
        fc.array(noiseArbitrary, {minLength: 201, maxLength: 201}),
        noise => {
          let progress = null;
          noise.forEach(([eastM, northM], stepIndex) => {
            const walkedM = stepIndex * 10;
            const position = getCoordinates([
              eastM,
              1000 - Math.abs(1000 - walkedM) + northM,
            ]);
            progress = getRouteProgress(outAndBackLine, position, progress);

            expect(Math.abs(progress.point.distanceM - walkedM)).toBeLessThan(
              60,
            );
          });
        },
      ),
    );
  });
});
