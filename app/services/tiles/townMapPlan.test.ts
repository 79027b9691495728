import {getTileRange} from '@townbell/domain/geo/tiles';
import {buildMunicipality} from '@townbell/domain/testing/builders';
import fc from 'fast-check';

import {createTownMapPlan, MAX_TOWN_MAP_TILE_COUNT} from './townMapPlan';

it('reaches street level in a small town', () => {
  expect(createTownMapPlan(buildMunicipality()).maxZoom).toBe(17);
});

it('lowers the zoom for a bounding box of 25 by 12 km', () => {
  const boundingBox = {south: 47.05, west: 9.47, north: 47.27, east: 9.63};

  expect(createTownMapPlan(buildMunicipality({boundingBox})).maxZoom).toBe(16);
});

it('stops at the maximum zoom of the tile source', () => {
  const source = {attribution: 'Town map', maxZoom: 14};
  const municipality = buildMunicipality({
    tileSources: {standard: source, satellite: source},
  });

  expect(createTownMapPlan(municipality).maxZoom).toBe(14);
});

it('covers any bounding box at its maximum zoom within the tile limit', () => {
  const generateNumber = (min, max) => fc.double({min, max, noNaN: true});
  const spanDeg = generateNumber(0.001, 3);

  fc.assert(
    fc.property(
      generateNumber(-70, 70),
      generateNumber(-170, 170),
      spanDeg,
      spanDeg,
      (south, west, heightDeg, widthDeg) => {
        const boundingBox = {
          south,
          west,
          north: south + heightDeg,
          east: west + widthDeg,
        };

        const {tiles, maxZoom} = createTownMapPlan(
          buildMunicipality({boundingBox}),
        );

        const {maxX, maxY} = getTileRange(boundingBox, maxZoom);
        expect(tiles.at(-1)).toEqual({z: maxZoom, x: maxX, y: maxY});
        expect(tiles.length).toBeLessThanOrEqual(MAX_TOWN_MAP_TILE_COUNT);
      },
    ),
    {seed: 1},
  );
});
