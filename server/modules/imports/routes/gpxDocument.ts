import {gpx} from '@tmcw/togeojson';
import {
  type Coordinates,
  coordinatesSchema,
} from '@townbell/domain/geo/coordinates';
import {
  type Document,
  DOMParser,
  type Element,
  onErrorStopParsing,
} from '@xmldom/xmldom';
import type {Feature, Position} from 'geojson';

import {getErrorMessage, ImportError} from '../importIssues';

/** Receivers write values outside this range, such as -32768, when they have no elevation. */
const PLAUSIBLE_ELEVATION_M = {min: -500, max: 9000};

export interface TrackPoint extends Coordinates {
  elevationM: number | null;
}

interface GpxDocument {
  name: string;
  description: string;
  /** Each has at least two points. */
  segments: TrackPoint[][];
}

function parseXml(text: string): Document {
  if (!/<gpx[\s>]/.test(text))
    throw new ImportError('wrong_format', {expectedFormat: 'GPX'});
  try {
    return new DOMParser({onError: onErrorStopParsing}).parseFromString(
      text.trim(),
      'text/xml',
    );
  } catch (error) {
    throw new ImportError('malformed_file', {
      expectedFormat: 'GPX',
      detail: getErrorMessage(error),
    });
  }
}

function readPoint([lon, lat, elevationM = NaN]: Position): TrackPoint {
  const position = coordinatesSchema.safeParse({lat, lon}).data;
  if (!position)
    throw new ImportError('coordinates_invalid', {
      value: `${String(lat)}, ${String(lon)}`,
    });
  const isPlausible =
    elevationM >= PLAUSIBLE_ELEVATION_M.min &&
    elevationM <= PLAUSIBLE_ELEVATION_M.max;
  return {...position, elevationM: isPlausible ? elevationM : null};
}

function getLines({geometry}: Feature): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiLineString' ? geometry.coordinates : [];
}

function findChild(
  parent: Element | null | undefined,
  localName: string,
): Element | undefined {
  return [...(parent?.children ?? [])].find(
    child => child.localName === localName,
  );
}

/** Reads the tracks of a GPX 1.0 or 1.1 file in order, or its routes if it has no track. */
export function readGpxDocument(text: string): GpxDocument {
  const document = parseXml(text);
  const lineFeatures = gpx(document).features.filter(
    feature => getLines(feature).length > 0,
  );
  const tracks = lineFeatures.filter(
    feature => feature.properties?._gpxType === 'trk',
  );
  const features = tracks.length > 0 ? tracks : lineFeatures;
  if (features.length === 0) throw new ImportError('no_track');

  const metadata =
    findChild(document.documentElement, 'metadata') ?? document.documentElement;
  function readText(localName: string): string {
    const fileText = findChild(metadata, localName)?.textContent?.trim();
    const trackText: unknown = features[0]?.properties?.[localName];
    const texts =
      features.length === 1 ? [trackText, fileText] : [fileText, trackText];
    return (
      texts.find(
        (candidate): candidate is string =>
          typeof candidate === 'string' && candidate !== '',
      ) ?? ''
    );
  }
  return {
    name: readText('name'),
    description: readText('desc'),
    segments: features.flatMap(getLines).map(line => line.map(readPoint)),
  };
}
