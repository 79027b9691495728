import * as z from 'zod';

import {getErrorMessage, ImportError} from '../importIssues';

/** Starts each feature of a GeoJSON text sequence (RFC 8142). */
export const RECORD_SEPARATOR = '\u001e';

const featureSchema = z
  .object({
    id: z.unknown().optional(),
    geometry: z.unknown().optional(),
    properties: z.record(z.string(), z.unknown()).catch({}),
  })
  .catch({properties: {}});

const documentSchema = z.union([
  z
    .object({features: z.array(z.unknown())})
    .transform(({features}) => features),
  z.looseObject({type: z.literal('Feature')}).transform(feature => [feature]),
]);

export interface GeoJsonFeature {
  sourcePosition: number;
  id: unknown;
  geometry: unknown;
  /** The non-blank text and number properties. */
  properties: Partial<Record<string, string>>;
  propertyNames: string[];
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError('malformed_file', {
      expectedFormat: 'GeoJSON',
      detail: getErrorMessage(error),
    });
  }
}

function parseDocument(text: string): unknown[] {
  const features = documentSchema.safeParse(parseJson(text)).data;
  if (!features)
    throw new ImportError('wrong_format', {expectedFormat: 'GeoJSON'});
  return features;
}

export function readGeoJsonFeatures(text: string): GeoJsonFeature[] {
  const documents = text
    .split(RECORD_SEPARATOR)
    .filter(document => document.trim() !== '');
  return documents.flatMap(parseDocument).map((value, index) => {
    const {id, geometry, properties} = featureSchema.parse(value);
    const textEntries = Object.entries(properties)
      .filter(
        ([, property]) =>
          typeof property === 'string' || typeof property === 'number',
      )
      .map(([name, property]) => [name, String(property).trim()] as const)
      .filter(([, property]) => property !== '');
    return {
      sourcePosition: index + 1,
      id,
      geometry,
      properties: Object.fromEntries(textEntries),
      propertyNames: Object.keys(properties),
    };
  });
}
