import fc from 'fast-check';
import {expect, it} from 'vitest';

import {layoutLabels} from './labelLayout';
import {getFocalLength, OFFSCREEN_OFFSET, projectBearing} from './projection';

/** Labels of one row must be about 19° apart. */
const GRID = {labelWidth: 200, focalLength: 600, rowCount: 2};

function buildPlaces(bearingsDeg) {
  return bearingsDeg.map((bearingDeg, index) => ({
    place: {id: `place-${index}`},
    distanceM: index,
    bearingDeg,
  }));
}

function getRowIndices(labels) {
  return labels.map(label => label.rowIndex);
}

function getSmallestGap(labels, direction, focalLength) {
  const visibleLabels = labels
    .map(({rowIndex, bearingDeg}) => ({
      rowIndex,
      x: projectBearing(bearingDeg, direction, focalLength),
    }))
    .filter(({x}) => x !== OFFSCREEN_OFFSET);
  const gaps = visibleLabels.flatMap((first, index) =>
    visibleLabels
      .slice(index + 1)
      .filter(second => second.rowIndex === first.rowIndex)
      .map(second => Math.abs(first.x - second.x)),
  );
  return Math.min(...gaps);
}

it('puts places in different directions in the lowest row', () => {
  expect(getRowIndices(layoutLabels(buildPlaces([0, 20, 180]), GRID))).toEqual([
    0, 0, 0,
  ]);
});

it('stacks places on both sides of north', () => {
  expect(getRowIndices(layoutLabels(buildPlaces([359, 1]), GRID))).toEqual([
    0, 1,
  ]);
});

it('omits the furthest place when the rows are full', () => {
  const labels = layoutLabels(buildPlaces([90, 91, 92]), GRID);

  expect(labels.map(label => label.place.id)).toEqual(['place-0', 'place-1']);
});

it('keeps the rows when two places swap their order of distance', () => {
  const [first, second] = buildPlaces([90, 91]);
  const previousLabels = layoutLabels([first, second], GRID);

  expect(
    getRowIndices(layoutLabels([second, first], GRID, previousLabels)),
  ).toEqual([1, 0]);
});

it('moves a label whose previous row no longer exists', () => {
  const places = buildPlaces([90]);

  expect(
    getRowIndices(layoutLabels(places, GRID, [{...places[0], rowIndex: 5}])),
  ).toEqual([0]);
});

it('never overlaps labels of 200 places, in any direction and after any move', () => {
  const bearing = fc.integer({min: 0, max: 35_999}).map(value => value / 100);
  const places = fc
    .array(bearing, {minLength: 200, maxLength: 200})
    .map(buildPlaces);
  const direction = fc.record({
    headingDeg: bearing,
    pitchDeg: fc.integer({min: -45, max: 45}),
  });

  fc.assert(
    fc.property(
      places,
      places,
      direction,
      fc.integer({min: 568, max: 1366}),
      (previousPlaces, currentPlaces, cameraDirection, viewHeight) => {
        const grid = {
          ...GRID,
          focalLength: getFocalLength(viewHeight),
          rowCount: 6,
        };

        const labels = layoutLabels(
          currentPlaces,
          grid,
          layoutLabels(previousPlaces, grid),
        );

        expect(labels[0].place).toBe(currentPlaces[0].place);
        expect(
          getSmallestGap(labels, cameraDirection, grid.focalLength),
        ).toBeGreaterThanOrEqual(grid.labelWidth);
      },
    ),
  );
});
