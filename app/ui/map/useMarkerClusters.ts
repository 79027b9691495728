import type {Coordinates} from '@townbell/domain/geo/coordinates';
import {useMemo, useState} from 'react';

import type {MapCamera, MapMarker, MapViewport} from '../../platform/map';
import {
  type Cluster,
  createClusterIndex,
  findClusterAt,
  getClusterPoints,
  getExpansionZoom,
  getViewportClusters,
  separateCluster,
} from './markerClusters';
import {getClusterIcon} from './markerIcons';

interface MarkerClusterOptions {
  /** Memoize the array: each new one rebuilds the cluster index. */
  markers: readonly MapMarker[];
  /** Drawn above the clusters, to which it passes a press. */
  positionMarker?: MapMarker | null;
  /** The caller draws a selected marker here. Clusters that it would cover are drawn beside it. */
  selectedPoint?: Coordinates;
  getClusterLabel: (markerCount: number) => string;
  moveCamera: (camera: MapCamera) => void;
  onMarkerPress: (markerId: string) => void;
  /** Called for a cluster that no zoom separates. Offer its markers as a list. */
  onOverlapPress: (markerIds: string[]) => void;
}

function getClusterMarkerId({clusterId}: Cluster): string {
  return `cluster/${clusterId}`;
}

/** Returns the TownMap props that draw `markers` in clusters. A press on a cluster zooms in until it splits. */
export function useMarkerClusters({
  markers,
  positionMarker,
  selectedPoint,
  getClusterLabel,
  moveCamera,
  onMarkerPress,
  onOverlapPress,
}: MarkerClusterOptions) {
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const index = useMemo(() => createClusterIndex(markers), [markers]);
  const {points, clusters} = useMemo(
    () =>
      viewport
        ? getViewportClusters(index, viewport)
        : {points: [], clusters: []},
    [index, viewport],
  );
  // A position update renders the map again, and changes no cluster.
  const clusterMarkers = useMemo(
    () =>
      clusters
        .map(cluster =>
          viewport && selectedPoint
            ? separateCluster(cluster, selectedPoint, viewport.zoom)
            : cluster,
        )
        .map(cluster => ({
          id: getClusterMarkerId(cluster),
          lat: cluster.lat,
          lon: cluster.lon,
          icon: getClusterIcon(cluster.pointCount),
          accessibilityLabel: getClusterLabel(cluster.pointCount),
        })),
    [clusters, viewport, selectedPoint, getClusterLabel],
  );

  function expandCluster(cluster: Cluster): void {
    const zoom = getExpansionZoom(index, cluster);
    if (zoom === null)
      onOverlapPress(getClusterPoints(index, cluster).map(({id}) => id));
    else moveCamera({center: {lat: cluster.lat, lon: cluster.lon}, zoom});
  }

  function handleMarkerPress(markerId: string): void {
    const isPosition = viewport && markerId === positionMarker?.id;
    const cluster = isPosition
      ? findClusterAt(clusters, positionMarker, viewport.zoom)
      : clusters.find(candidate => getClusterMarkerId(candidate) === markerId);
    if (cluster) expandCluster(cluster);
    else if (!isPosition) onMarkerPress(markerId);
  }

  return {
    markers: [
      ...points,
      ...clusterMarkers,
      ...(positionMarker ? [positionMarker] : []),
    ] satisfies MapMarker[],
    onViewportChange: setViewport,
    onMarkerPress: handleMarkerPress,
  };
}
