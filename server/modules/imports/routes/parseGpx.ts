import {parse as parsePath} from 'node:path';

import type {RouteType} from '@townbell/domain/content/route';
import {isWithinMunicipality} from '@townbell/domain/geo/boundingBox';
import type {ImportIssue} from '@townbell/domain/imports/importIssue';
import {
  type GpxRoute,
  gpxRouteSchema,
} from '@townbell/domain/imports/importResult';

import {createImportIssue} from '../importIssues';
import {collectEntries} from '../parsing/collectEntries';
import {decodeFile} from '../parsing/decodeFile';
import {readDescription} from '../parsing/htmlText';
import {
  createHashedId,
  fitText,
  roundDegrees,
  validateInput,
} from '../parsing/importFields';
import {cleanText} from '../parsing/importText';
import type {
  ImportFile,
  ParseContext,
  ParsedFile,
  RouteItem,
} from '../parsing/parsedFile';
import {readGpxDocument} from './gpxDocument';
import {createProfile, getAscentM} from './routeProfile';
import {simplifyProfile} from './simplifyProfile';

export interface ParsedGpx {
  route: GpxRoute;
  warnings: ImportIssue[];
}

/** Reads all tracks of a GPX file as one route. Length and ascent are measured before simplification. */
export function parseGpx(
  {bytes, fileName}: ImportFile,
  {town}: ParseContext,
): ParsedGpx {
  const {name, description, segments} = readGpxDocument(decodeFile(bytes));
  const parts = createProfile(segments);
  const allPoints = parts.flat();
  const points = simplifyProfile(parts);
  const hasElevation = segments.some(segment =>
    segment.some(point => point.elevationM !== null),
  );

  const warnings: ImportIssue[] = [];
  const addWarning = (issue: ImportIssue) => warnings.push(issue);
  const {shape} = gpxRouteSchema;
  const route = validateInput(gpxRouteSchema, {
    name: fitText(
      'name',
      cleanText(name) || cleanText(parsePath(fileName).name),
      shape.name,
      addWarning,
    ),
    description: fitText(
      'description',
      readDescription(description),
      shape.description.unwrap(),
      addWarning,
    ),
    lengthKm: Math.round((allPoints.at(-1)?.distanceM ?? 0) / 10) / 100,
    ascentM: Math.round(getAscentM(allPoints)),
    geometry: points.map(({lat, lon}): [number, number] => [
      roundDegrees(lat),
      roundDegrees(lon),
    ]),
    elevationsM: hasElevation
      ? points.map(point => Math.round(point.elevationM) + 0)
      : null,
    gapIndices: points.flatMap((point, index) =>
      point.gapM > 0 ? [index] : [],
    ),
  });

  if (!hasElevation) addWarning(createImportIssue('elevation_missing'));
  if (parts.length > 1)
    addWarning(
      createImportIssue('route_has_gaps', {gapCount: parts.length - 1}),
    );
  if (!allPoints.some(point => isWithinMunicipality(point, town.boundingBox))) {
    addWarning(
      createImportIssue('outside_municipality', {
        value: route.geometry[0]?.join(', ') ?? '',
      }),
    );
  }
  return {route, warnings};
}

export function parseRoutes(
  file: ImportFile,
  type: RouteType,
  context: ParseContext,
): ParsedFile<RouteItem> {
  const {route, warnings} = parseGpx(file, context);
  const collected = collectEntries(
    [{sourcePosition: 1, label: route.name}],
    (_source, addWarning) => {
      warnings.forEach(addWarning);
      return [
        {
          id: createHashedId('gpx', [type, route.geometry]),
          input: {...route, type},
        },
      ];
    },
    context,
  );
  return {positionUnit: 'line', ...collected};
}
