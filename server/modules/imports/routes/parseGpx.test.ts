import {
  MAX_ROUTE_POINT_COUNT,
  routeInputSchema,
} from '@townbell/domain/content/route';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {
  buildFile,
  buildGpx,
  buildGpxPoints,
  buildParseContext,
  buildTrack,
} from '../testing/importFiles';
import {parseGpx} from './parseGpx';

function parseRoute(...elements: string[]) {
  return parseGpx(
    buildFile(buildGpx(...elements), 'Lake loop.gpx'),
    buildParseContext(),
  ).route;
}

function buildSteps(elevationsM: number[], {startM = 0, spacingM = 100} = {}) {
  return elevationsM.map((elevationM, index) => ({
    northM: startM + index * spacingM,
    elevationM,
  }));
}

describe('parseGpx', () => {
  it('gives 500 m of ascent for one climb from 700 to 1200 m that is split over two tracks', () => {
    const route = parseRoute(
      buildTrack(buildSteps([700, 800, 900])),
      buildTrack(buildSteps([1000, 1100, 1200], {startM: 300})),
    );

    expect(route.ascentM).toBe(500);
  });

  it('does not count a ride between distant segments as ascent', () => {
    expect(
      parseRoute(
        buildTrack(
          buildSteps([700, 750]),
          buildSteps([1500, 1550], {startM: 2000}),
        ),
      ).ascentM,
    ).toBe(100);
  });

  it('marks a gap between segments and does not count it as distance', () => {
    const route = parseRoute(
      buildTrack(
        [{northM: 0}, {northM: 1000}],
        [{northM: 1500}, {northM: 2000}],
      ),
    );

    expect(route).toMatchObject({lengthKm: 1.5, gapIndices: [2]});
  });

  it('joins segments that meet', () => {
    expect(
      parseRoute(
        buildTrack(
          [{northM: 0}, {northM: 1000}],
          [{northM: 1000}, {northM: 2000}],
        ),
      ).gapIndices,
    ).toEqual([]);
  });

  it('reads a route without tracks, elevations or a name', () => {
    const route = parseRoute(
      `<rte>${buildGpxPoints([{northM: 0}, {northM: 800}], 'rtept')}</rte>`,
    );

    expect(route).toMatchObject({
      name: 'Lake loop',
      lengthKm: 0.8,
      ascentM: 0,
      elevationsM: null,
    });
  });

  it('ignores the route of a file that also has a track', () => {
    const steps = [{northM: 0}, {northM: 800}];

    expect(
      parseRoute(
        `<rte>${buildGpxPoints(steps, 'rtept')}</rte>`,
        buildTrack(steps),
      ).lengthKm,
    ).toBe(0.8);
  });

  it('keeps a summit on a straight line when it simplifies', () => {
    expect(
      parseRoute(buildTrack(buildSteps([700, 750, 800, 750, 700]))).elevationsM,
    ).toEqual([700, 800, 700]);
  });

  it('does not count a point without elevation as a descent', () => {
    const steps = [
      {northM: 0, elevationM: 700},
      {northM: 100},
      {northM: 200, elevationM: 750},
    ];

    expect(parseRoute(buildTrack(steps)).ascentM).toBe(50);
  });

  it('simplifies a long winding track to the point limit', () => {
    const steps = Array.from({length: 12_000}, (_, index) => ({
      northM: index * 5,
      eastM: Math.sin(index) * 10,
    }));

    expect(parseRoute(buildTrack(steps)).geometry.length).toBeLessThanOrEqual(
      MAX_ROUTE_POINT_COUNT,
    );
  });

  it.each([
    ['not in GPX format', '<kml></kml>'],
    ['not valid GPX', buildGpx(buildTrack(buildSteps([1, 2]))).slice(0, -20)],
    ['no track', buildGpx('<wpt lat="48.4" lon="9.2"/>')],
  ])('reports a file as "%s"', (message, text) => {
    expect(() => parseGpx(buildFile(text), buildParseContext())).toThrow(
      message,
    );
  });

  it('does not count noise of up to 5 m on level ground as ascent', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({min: 495, max: 505}), {
          minLength: 2,
          maxLength: 100,
        }),
        elevationsM => {
          expect(
            parseRoute(buildTrack(buildSteps(elevationsM, {spacingM: 10})))
              .ascentM,
          ).toBe(0);
        },
      ),
    );
  });

  it('returns a valid route whose gaps lie inside its geometry', () => {
    const offsetArbitrary = fc.integer({min: -2000, max: 2000});
    const stepArbitrary = fc.record(
      {
        northM: offsetArbitrary,
        eastM: offsetArbitrary,
        elevationM: fc.nat(3000),
      },
      {requiredKeys: ['northM']},
    );
    fc.assert(
      fc.property(
        fc.array(fc.array(stepArbitrary, {minLength: 2}), {minLength: 1}),
        segments => {
          const {gapIndices, geometry} = routeInputSchema.parse({
            ...parseRoute(buildTrack(...segments)),
            type: 'hiking',
          });

          expect(
            gapIndices.filter(
              index => index < 2 || index > geometry.length - 2,
            ),
          ).toEqual([]);
        },
      ),
    );
  });
});
