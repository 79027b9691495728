import * as z from 'zod';

import {latitudeSchema, longitudeSchema} from '../geo/coordinates';
import {addFieldIssue} from '../validation/fieldErrors';
import {createTextSchema} from '../validation/fields';
import {contentRecordShape} from './contentRecord';

export const ROUTE_TYPES = ['cycling', 'hiking'] as const;
export const MAX_ROUTE_POINT_COUNT = 5000;

export const routeInputSchema = z
  .object({
    name: createTextSchema(1, 200),
    type: z.enum(ROUTE_TYPES),
    description: createTextSchema(0, 5000).default(''),
    lengthKm: z.number().min(0).max(10_000),
    ascentM: z.number().min(0).max(100_000),
    /** `[lat, lon]` pairs. */
    geometry: z
      .array(z.tuple([latitudeSchema, longitudeSchema]))
      .min(2)
      .max(MAX_ROUTE_POINT_COUNT),
    /** One value for each point of `geometry`. */
    elevationsM: z
      .array(z.number().min(-500).max(9000))
      .max(MAX_ROUTE_POINT_COUNT)
      .nullable()
      .default(null),
    /** Indices of the points that are not connected to their predecessor, as at a gap between GPX segments. */
    gapIndices: z
      .array(z.int().min(1).max(MAX_ROUTE_POINT_COUNT))
      .max(MAX_ROUTE_POINT_COUNT)
      .default([]),
  })
  .superRefine(({geometry, elevationsM}, context) => {
    if (elevationsM === null || elevationsM.length === geometry.length) return;
    addFieldIssue(
      context,
      ['elevationsM'],
      {code: 'invalid'},
      `elevationsM.length (${elevationsM.length}) must equal geometry.length (${geometry.length})`,
    );
  });

export const routeSchema = z.object({
  ...routeInputSchema.shape,
  ...contentRecordShape,
});

export type RouteType = (typeof ROUTE_TYPES)[number];
export type RouteInput = z.output<typeof routeInputSchema>;
export type Route = z.output<typeof routeSchema>;
