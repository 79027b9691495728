import {
  expandBoundingBox,
  getBoundingBox,
} from '@townbell/domain/geo/boundingBox';
import {getDistanceM} from '@townbell/domain/geo/coordinates';
import {
  createRouteLine,
  type RouteGeometry,
  type RouteLine,
} from '@townbell/domain/routes/routeLine';
import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import type {MapCamera, MapMarker, MapPolyline} from '../../platform/map';
import {lightColors} from '../../styles/colors';
import {ROUTE_END_ICON, ROUTE_START_ICON} from '../../ui/map/markerIcons';

/** A route whose ends are closer than this has a single marker. */
const MAX_LOOP_GAP_M = 50;
const MIN_MARGIN_M = 30;
const MARGIN_FRACTION = 0.15;

// The map's tiles are the same in both themes.
const STROKES = [
  {name: 'outline', color: lightColors.surface, width: 9},
  {name: 'line', color: lightColors.primary, width: 5},
];

function getPolylines({parts}: RouteLine): MapPolyline[] {
  return STROKES.flatMap(({name, ...stroke}) =>
    parts.map((points, index) => ({id: `${name}-${index}`, points, ...stroke})),
  );
}

function getEndMarkers({parts}: RouteLine, t: TFunction): MapMarker[] {
  const start = parts[0]?.[0];
  const end = parts.at(-1)?.at(-1);
  if (!start || !end) return [];
  const startMarker = {
    id: 'start',
    lat: start.lat,
    lon: start.lon,
    icon: ROUTE_START_ICON,
  };
  if (getDistanceM(start, end) <= MAX_LOOP_GAP_M)
    return [{...startMarker, accessibilityLabel: t('routes.startAndFinish')}];
  return [
    {...startMarker, accessibilityLabel: t('routes.start')},
    {
      id: 'end',
      lat: end.lat,
      lon: end.lon,
      icon: ROUTE_END_ICON,
      accessibilityLabel: t('routes.finish'),
    },
  ];
}

/** The northern margin is larger, so that the line clears the status bar and the back button. */
function getRouteCamera({parts}: RouteLine): MapCamera {
  const {south, west, north, east} = expandBoundingBox(
    getBoundingBox(parts.flat()),
    MIN_MARGIN_M,
  );
  const latMargin = (north - south) * MARGIN_FRACTION;
  const lonMargin = (east - west) * MARGIN_FRACTION;
  return {
    bounds: {
      south: south - latMargin,
      west: west - lonMargin,
      north: north + 2 * latMargin,
      east: east + lonMargin,
    },
  };
}

/** Returns what a TownMap needs to show the whole route. `route` must be referentially stable. */
export function useRouteLayers(route: RouteGeometry) {
  const {t} = useTranslation();
  const line = useMemo(() => createRouteLine(route), [route]);
  return useMemo(
    () => ({
      line,
      polylines: getPolylines(line),
      markers: getEndMarkers(line, t),
      overviewCamera: getRouteCamera(line),
    }),
    [line, t],
  );
}
