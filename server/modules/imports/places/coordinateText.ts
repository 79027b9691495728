import type {Coordinates} from '@townbell/domain/geo/coordinates';

import {ImportError} from '../importIssues';

const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const DEGREES_MINUTES_SECONDS =
  /^(-?)(\d+)°(\d+(?:\.\d+)?)['′’](?:(\d+(?:\.\d+)?)(?:["”]|['′]{2}))?$/;
/** `O` is not accepted: it is east in German and west in French. */
const HEMISPHERE = /^[NSEW]|[NSEW]$/i;
const WKT_POINT = /^(?:SRID=\d+;)?POINT ?\( ?(\S+) (\S+?) ?\)$/i;

/** Reads decimal degrees with a point or a comma, or degrees, minutes and seconds. Returns NaN for other text. */
function parseDegrees(text: string): number {
  const compactText = text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replaceAll(',', '.')
    .replace(/^[−–]/, '-');
  const isNegativeHemisphere = /[SW]/i.test(
    HEMISPHERE.exec(compactText)?.[0] ?? '',
  );
  const numberText = compactText.replace(HEMISPHERE, '').replace(/°$/, '');
  const [, sign, degrees, minutes, seconds = 0] =
    DEGREES_MINUTES_SECONDS.exec(numberText) ?? [];
  const value = DECIMAL_NUMBER.test(numberText)
    ? Number(numberText)
    : (sign ? -1 : 1) *
      (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600);
  return isNegativeHemisphere ? -Math.abs(value) : value;
}

function splitCoordinatePair(text: string): string[] {
  const [, lon, lat] = WKT_POINT.exec(text) ?? [];
  if (lat !== undefined && lon !== undefined) return [lat, lon];
  const pairText = text.replace(/^[([]|[)\]]$/g, '');
  const candidates = [';', ', ', ' ', ','].map(separator =>
    pairText.split(separator),
  );
  return candidates.find(parts => parts.length === 2) ?? [text];
}

/** Reads separate cells, or else one cell with `lat, lon` or a WKT point. Returns null if they are blank. */
export function parseCoordinateCells({
  lat,
  lon,
  coordinates,
}: {
  lat?: string;
  lon?: string;
  coordinates?: string;
}): Coordinates | null {
  const parts =
    lat !== undefined && lon !== undefined
      ? [lat, lon]
      : coordinates && splitCoordinatePair(coordinates);
  if (!parts) return null;
  const [latDegrees = NaN, lonDegrees = NaN] = parts.map(parseDegrees);
  if (Number.isFinite(latDegrees) && Number.isFinite(lonDegrees))
    return {lat: latDegrees, lon: lonDegrees};
  throw new ImportError('coordinates_invalid', {value: parts.join('; ')});
}
