import {describe, expect, it} from 'vitest';

import {offsetCoordinates} from '../geo/coordinates';
import {buildRoute, TOWN_CENTER} from '../testing/builders';
import {getElevationProfile, getRouteOutline} from './routeDrawing';
import {createRouteLine} from './routeLine';

function buildNorthwardLine(distancesM, overrides) {
  const geometry = distancesM
    .map(northM => offsetCoordinates(TOWN_CENTER, {northM}))
    .map(({lat, lon}) => [lat, lon]);
  return createRouteLine(buildRoute({geometry, ...overrides}));
}

describe('getRouteOutline', () => {
  it('centres the line with north at the top', () => {
    expect(getRouteOutline(buildNorthwardLine([0, 1000])).path).toBe(
      'M50.0 100.0L50.0 0.0',
    );
  });

  it('does not connect the parts across a gap', () => {
    const line = buildNorthwardLine([0, 200, 800, 1000], {gapIndices: [2]});

    expect(getRouteOutline(line).path).toBe(
      'M50.0 100.0L50.0 80.0M50.0 20.0L50.0 0.0',
    );
  });

  it('draws at most 252 of 5,000 points', () => {
    const line = buildNorthwardLine(
      Array.from({length: 5000}, (_, index) => index),
    );

    expect(getRouteOutline(line).path.split('L').length).toBeLessThanOrEqual(
      252,
    );
  });

  it('draws a route whose points coincide as one point', () => {
    expect(getRouteOutline(buildNorthwardLine([0, 0])).start).toEqual({
      x: 50,
      y: 50,
    });
  });
});

describe('getElevationProfile', () => {
  it('returns null without elevations', () => {
    expect(getElevationProfile(buildNorthwardLine([0, 1000]))).toBeNull();
  });

  it('spaces the points by distance', () => {
    const line = buildNorthwardLine([0, 250, 1000], {
      elevationsM: [500, 700, 600],
    });

    expect(getElevationProfile(line)).toMatchObject({
      lowestM: 500,
      highestM: 700,
      linePath: 'M0.0 80.0L25.0 0.0L100.0 40.0',
    });
  });

  it('keeps a rise of 5 m nearly flat', () => {
    const line = buildNorthwardLine([0, 1000], {elevationsM: [500, 505]});

    expect(getElevationProfile(line).linePath).toBe('M0.0 80.0L100.0 72.0');
  });
});
