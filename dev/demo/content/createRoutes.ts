import {routeInputSchema} from '@townbell/domain/content/route';
import {getDistanceM} from '@townbell/domain/geo/coordinates';

import {traceLegs} from '../map/locate';
import {getPointCoordinates} from '../map/planGeometry';
import {getElevationM} from '../map/terrain';
import {type DemoRoute, ROUTES} from './routes';

function sumSteps<Value>(
  values: Value[],
  measureStep: (from: Value, to: Value) => number,
): number {
  return values.reduce(
    (sum, value, index) => sum + measureStep(values[index - 1] ?? value, value),
    0,
  );
}

function createRoute({id, start, legs, isOutAndBack, ...fields}: DemoRoute) {
  const outwardTrack = traceLegs(start, legs);
  const track = isOutAndBack
    ? [...outwardTrack, ...outwardTrack.slice(0, -1).reverse()]
    : outwardTrack;
  const coordinates = track.map(getPointCoordinates);
  const elevationsM = track.map(point =>
    Number(getElevationM(point).toFixed(1)),
  );
  const input = routeInputSchema.parse({
    ...fields,
    geometry: coordinates.map(({lat, lon}) => [lat, lon]),
    elevationsM,
    lengthKm: Number((sumSteps(coordinates, getDistanceM) / 1000).toFixed(2)),
    ascentM: Math.round(
      sumSteps(elevationsM, (from, to) => Math.max(0, to - from)),
    ),
  });
  return {id, ...input};
}

export function createRoutes() {
  return ROUTES.map(createRoute);
}
