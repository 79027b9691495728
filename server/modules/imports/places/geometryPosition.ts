import type {Coordinates} from '@townbell/domain/geo/coordinates';

import {ImportError} from '../importIssues';
import {geometryLinesSchema} from './geometrySchema';

interface Anchor {
  position: Coordinates;
  area: number;
}

/** Returns the centroid of a closed line, and the middle vertex of any other. */
function getAnchor(line: Coordinates[]): Anchor | null {
  const [origin] = line;
  const middle = line[Math.floor(line.length / 2)];
  if (!origin || !middle) return null;
  const isClosed =
    origin.lat === line.at(-1)?.lat && origin.lon === line.at(-1)?.lon;

  // The shoelace formula, relative to the first vertex to keep its precision.
  let doubleArea = 0;
  const moment = {lat: 0, lon: 0};
  let previous = {lat: 0, lon: 0};
  for (const vertex of isClosed ? line : []) {
    const current = {
      lat: vertex.lat - origin.lat,
      lon: vertex.lon - origin.lon,
    };
    const crossProduct =
      previous.lon * current.lat - current.lon * previous.lat;
    doubleArea += crossProduct;
    moment.lat += (previous.lat + current.lat) * crossProduct;
    moment.lon += (previous.lon + current.lon) * crossProduct;
    previous = current;
  }
  if (doubleArea === 0) return {position: middle, area: 0};
  return {
    position: {
      lat: origin.lat + moment.lat / (3 * doubleArea),
      lon: origin.lon + moment.lon / (3 * doubleArea),
    },
    area: Math.abs(doubleArea) / 2,
  };
}

/** Returns the marker position of a GeoJSON geometry, from its largest part, or null if it is absent or empty. */
export function getGeometryPosition(geometry: unknown): Coordinates | null {
  if (geometry === null || geometry === undefined) return null;
  const lines = geometryLinesSchema.safeParse(geometry).data;
  if (!lines)
    throw new ImportError('coordinates_invalid', {
      value: JSON.stringify(geometry),
    });
  const anchors = lines.map(getAnchor).filter(anchor => anchor !== null);
  return (
    anchors.sort((left, right) => right.area - left.area)[0]?.position ?? null
  );
}
