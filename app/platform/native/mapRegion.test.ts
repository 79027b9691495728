import {projectToTileSpace} from '@townbell/domain/geo/tiles';
import fc from 'fast-check';

import {getRegion, getViewport} from './mapRegion';

const SIZE = {width: 390, height: 760};

it('returns the zoom level of the camera that a region came from', () => {
  fc.assert(
    fc.property(
      fc.integer({min: -70, max: 70}),
      fc.double({min: 10, max: 20, noNaN: true}),
      (lat, zoom) => {
        const region = getRegion({center: {lat, lon: 9}, zoom}, SIZE);

        expect(getViewport(region, SIZE).zoom).toBeCloseTo(zoom);
      },
    ),
  );
});

it('spans one 256-point tile for every 256 points of the view', () => {
  const {bounds} = getViewport(
    getRegion({center: {lat: 47, lon: 9}, zoom: 15}, SIZE),
    SIZE,
  );

  const northWest = projectToTileSpace(
    {lat: bounds.north, lon: bounds.west},
    15,
  );
  const southEast = projectToTileSpace(
    {lat: bounds.south, lon: bounds.east},
    15,
  );

  expect((southEast.x - northWest.x) * 256).toBeCloseTo(SIZE.width);
  expect((southEast.y - northWest.y) * 256).toBeCloseTo(SIZE.height);
});

it('widens narrow bounds to fill the view', () => {
  const region = getRegion(
    {bounds: {south: 47, north: 47.2, west: 9.5, east: 9.51}},
    SIZE,
  );

  const {bounds} = getViewport(region, SIZE);

  expect(bounds.north).toBeCloseTo(47.2);
  expect(bounds.west).toBeLessThan(9.45);
});
