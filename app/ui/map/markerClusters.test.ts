import {
  expandBoundingBox,
  getBoundingBox,
} from '@townbell/domain/geo/boundingBox';
import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {TOWN_CENTER} from '@townbell/domain/testing/builders';
import fc from 'fast-check';

import {
  createClusterIndex,
  findClusterAt,
  getClusterPoints,
  getExpansionZoom,
  getViewportClusters,
  separateCluster,
} from './markerClusters';

function buildPoint(northM: number, eastM = 0) {
  return offsetCoordinates(TOWN_CENTER, {northM, eastM});
}

function buildViewport(zoom: number) {
  const bounds = expandBoundingBox(getBoundingBox([TOWN_CENTER]), 1000);
  return {center: TOWN_CENTER, zoom, bounds};
}

it('shows each point exactly once, alone or in a cluster', () => {
  const offsetArbitrary = fc.integer({min: -900, max: 900});
  fc.assert(
    fc.property(
      fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), {maxLength: 60}),
      fc.double({min: 3, max: 21, noNaN: true}),
      (offsets, zoom) => {
        const allPoints = offsets.map(offset => buildPoint(...offset));
        const index = createClusterIndex(allPoints);

        const {points, clusters} = getViewportClusters(
          index,
          buildViewport(zoom),
        );

        const shownPoints = [
          ...points,
          ...clusters.flatMap(cluster => getClusterPoints(index, cluster)),
        ];
        expect(shownPoints).toHaveLength(allPoints.length);
        expect(new Set(shownPoints).size).toBe(allPoints.length);
      },
    ),
  );
});

it('leaves out a point far outside the viewport', () => {
  const index = createClusterIndex([buildPoint(0), buildPoint(5000)]);

  expect(getViewportClusters(index, buildViewport(15)).points).toEqual([
    buildPoint(0),
  ]);
});

it('splits a cluster at its expansion zoom', () => {
  const index = createClusterIndex([buildPoint(0), buildPoint(60)]);
  const [cluster] = getViewportClusters(index, buildViewport(14)).clusters;

  const zoom = getExpansionZoom(index, cluster);

  expect(getViewportClusters(index, buildViewport(zoom)).points).toHaveLength(
    2,
  );
});

it('keeps points on the same coordinates in a cluster without an expansion zoom', () => {
  const index = createClusterIndex([buildPoint(0), buildPoint(0)]);

  const [cluster] = getViewportClusters(index, buildViewport(21)).clusters;

  expect(getExpansionZoom(index, cluster)).toBeNull();
});

it.each([0, 5, -5])(
  'moves a cluster %i m north of the selected point out from under it',
  northM => {
    const cluster = {...buildPoint(northM), clusterId: 1, pointCount: 2};

    const movedCluster = separateCluster(cluster, TOWN_CENTER, 17);

    expect(findClusterAt([movedCluster], TOWN_CENTER, 17)).toBeUndefined();
  },
);

it('does not move a cluster that is clear of the selected point', () => {
  const cluster = {...buildPoint(200), clusterId: 1, pointCount: 2};

  expect(separateCluster(cluster, TOWN_CENTER, 17)).toBe(cluster);
});
