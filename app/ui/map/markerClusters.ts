import {
  type Coordinates,
  RADIANS_PER_DEGREE,
} from '@townbell/domain/geo/coordinates';
import {projectToTileSpace} from '@townbell/domain/geo/tiles';
import Supercluster from 'supercluster';

import type {MapViewport} from '../../platform/map';
import {MARKER_SIZE, SELECTED_MARKER_SIZE} from './markerMetrics';

/** Points that overlap at this zoom, about 20 m apart, stay in one cluster at every higher zoom. */
const MAX_CLUSTER_ZOOM = 18;
const MIN_CLUSTER_ZOOM = 8;
const TILE_SIZE = 256;
/** The share of the viewport that is added on each side, so that a short pan finds its markers drawn. */
const VIEWPORT_MARGIN_RATIO = 0.25;
/** In points. The transparent margins of the two images may overlap. */
const SELECTION_CLEARANCE = (SELECTED_MARKER_SIZE + MARKER_SIZE) / 2 - 8;

export interface Cluster extends Coordinates {
  clusterId: number;
  pointCount: number;
}

export type ClusterIndex<Point> = Supercluster<{point: Point}, object>;

/** Takes longer than a frame for 2,000 points. Call it when the points change, never on a pan. */
export function createClusterIndex<Point extends Coordinates>(
  points: readonly Point[],
): ClusterIndex<Point> {
  return new Supercluster<{point: Point}, object>({
    radius: MARKER_SIZE,
    extent: TILE_SIZE,
    minZoom: MIN_CLUSTER_ZOOM,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    points.map(point => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [point.lon, point.lat]},
      properties: {point},
    })),
  );
}

/** Returns the clusters and the unclustered points in and near `viewport`. */
export function getViewportClusters<Point>(
  index: ClusterIndex<Point>,
  {bounds: {south, west, north, east}, zoom}: MapViewport,
): {points: Point[]; clusters: Cluster[]} {
  const latMargin = (north - south) * VIEWPORT_MARGIN_RATIO;
  const lonMargin = (east - west) * VIEWPORT_MARGIN_RATIO;
  const features = index.getClusters(
    [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin],
    Math.min(Math.round(zoom), MAX_CLUSTER_ZOOM),
  );

  const points: Point[] = [];
  const clusters: Cluster[] = [];
  for (const {properties, geometry} of features) {
    if ('point' in properties) {
      points.push(properties.point);
      continue;
    }
    const [lon, lat] = geometry.coordinates as [number, number];
    clusters.push({
      clusterId: properties.cluster_id,
      pointCount: properties.point_count,
      lat,
      lon,
    });
  }
  return {points, clusters};
}

/** Returns the zoom at which the cluster splits, or null when its points overlap at every zoom. */
export function getExpansionZoom<Point>(
  index: ClusterIndex<Point>,
  {clusterId}: Cluster,
): number | null {
  const zoom = index.getClusterExpansionZoom(clusterId);
  return zoom > MAX_CLUSTER_ZOOM ? null : zoom;
}

/** Returns the cluster whose marker lies under a marker at `point`. */
export function findClusterAt(
  clusters: readonly Cluster[],
  point: Coordinates,
  zoom: number,
): Cluster | undefined {
  const origin = projectToTileSpace(point, zoom);
  return clusters.find(cluster => {
    const {x, y} = projectToTileSpace(cluster, zoom);
    return Math.hypot(x - origin.x, y - origin.y) * TILE_SIZE < MARKER_SIZE / 2;
  });
}

/** Returns `cluster`, moved outwards just far enough that a selected marker at `point` does not cover it. */
export function separateCluster(
  cluster: Cluster,
  point: Coordinates,
  zoom: number,
): Cluster {
  const origin = projectToTileSpace(point, zoom);
  const {x, y} = projectToTileSpace(cluster, zoom);
  if (Math.hypot(x - origin.x, y - origin.y) * TILE_SIZE >= SELECTION_CLEARANCE)
    return cluster;

  const angleRad = Math.atan2(origin.y - y, x - origin.x);
  const clearanceDeg = (SELECTION_CLEARANCE * 360) / (TILE_SIZE * 2 ** zoom);
  const latitudeScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  return {
    ...cluster,
    lat: point.lat + Math.sin(angleRad) * clearanceDeg * latitudeScale,
    lon: point.lon + Math.cos(angleRad) * clearanceDeg,
  };
}

export function getClusterPoints<Point>(
  index: ClusterIndex<Point>,
  {clusterId, pointCount}: Cluster,
): Point[] {
  return index
    .getLeaves(clusterId, pointCount)
    .map(feature => feature.properties.point);
}
