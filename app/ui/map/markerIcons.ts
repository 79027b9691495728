import type {PlaceCategory} from '@townbell/domain/content/place';
import type {ImageRequireSource} from 'react-native';

import type {MarkerIcon} from '../../platform/map';
import {
  CLUSTER_THRESHOLDS,
  MARKER_SIZE,
  SELECTED_MARKER_SIZE,
} from './markerMetrics';

// scripts/generateMarkers.ts renders the images.

function createIcon(asset: unknown, size = MARKER_SIZE): MarkerIcon {
  return {
    source: asset as ImageRequireSource,
    width: size,
    height: size,
    anchor: 'center',
  };
}

function createSelectedIcon(asset: unknown): MarkerIcon {
  return createIcon(asset, SELECTED_MARKER_SIZE);
}

export const PLACE_MARKER_ICONS: Record<PlaceCategory, MarkerIcon> = {
  sight: createIcon(require('./markers/sight.png')),
  public_facility: createIcon(require('./markers/public_facility.png')),
  infrastructure: createIcon(require('./markers/infrastructure.png')),
  retail: createIcon(require('./markers/retail.png')),
  business: createIcon(require('./markers/business.png')),
  gastronomy: createIcon(require('./markers/gastronomy.png')),
};

export const SELECTED_PLACE_MARKER_ICONS: Record<PlaceCategory, MarkerIcon> = {
  sight: createSelectedIcon(require('./markers/sight_selected.png')),
  public_facility: createSelectedIcon(
    require('./markers/public_facility_selected.png'),
  ),
  infrastructure: createSelectedIcon(
    require('./markers/infrastructure_selected.png'),
  ),
  retail: createSelectedIcon(require('./markers/retail_selected.png')),
  business: createSelectedIcon(require('./markers/business_selected.png')),
  gastronomy: createSelectedIcon(require('./markers/gastronomy_selected.png')),
};

const CLUSTER_ICONS = {
  2: createIcon(require('./markers/cluster_2.png')),
  3: createIcon(require('./markers/cluster_3.png')),
  4: createIcon(require('./markers/cluster_4.png')),
  5: createIcon(require('./markers/cluster_5.png')),
  6: createIcon(require('./markers/cluster_6.png')),
  7: createIcon(require('./markers/cluster_7.png')),
  8: createIcon(require('./markers/cluster_8.png')),
  9: createIcon(require('./markers/cluster_9.png')),
  10: createIcon(require('./markers/cluster_10.png')),
  20: createIcon(require('./markers/cluster_20.png')),
  50: createIcon(require('./markers/cluster_50.png')),
  100: createIcon(require('./markers/cluster_100.png')),
  500: createIcon(require('./markers/cluster_500.png')),
};

export function getClusterIcon(markerCount: number): MarkerIcon {
  return CLUSTER_ICONS[
    CLUSTER_THRESHOLDS.findLast(threshold => threshold <= markerCount) ?? 2
  ];
}

export const REPORT_MARKER_ICONS = {
  submitted: createIcon(require('./markers/report_new.png')),
  received: createIcon(require('./markers/report_new.png')),
  in_progress: createIcon(require('./markers/report_in_progress.png')),
  resolved: createIcon(require('./markers/report_resolved.png')),
  rejected: createIcon(require('./markers/report_rejected.png')),
};

export const ROUTE_START_ICON = createIcon(
  require('./markers/route_start.png'),
);
export const ROUTE_END_ICON = createIcon(require('./markers/route_end.png'));
export const POSITION_ICON = createIcon(require('./markers/position.png'));
export const PIN_ICON: MarkerIcon = {
  ...createIcon(require('./markers/pin.png')),
  anchor: 'bottom',
};
