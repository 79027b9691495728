import type {Coordinates} from '@townbell/domain/geo/coordinates';
import * as z from 'zod';

/** Converters from spreadsheets write numbers as text. */
const degreesSchema = z.union([
  z.number(),
  z.string().trim().min(1).pipe(z.coerce.number()),
]);
const pointSchema = z
  .tuple([degreesSchema, degreesSchema], z.unknown())
  .transform(([lon, lat]): Coordinates => ({lat, lon}));
const lineSchema = z.array(pointSchema);
const outerRingSchema = z
  .array(lineSchema)
  .transform(rings => rings.slice(0, 1));

/** Parses any simple geometry to its lines; a point is a line of length one, and a polygon is its outer ring. */
const simpleGeometrySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('Point'),
    coordinates: pointSchema.transform(point => [[point]]),
  }),
  z.object({
    type: z.enum(['MultiPoint', 'LineString']),
    coordinates: lineSchema.transform(line => [line]),
  }),
  z.object({
    type: z.literal('MultiLineString'),
    coordinates: z.array(lineSchema),
  }),
  z.object({type: z.literal('Polygon'), coordinates: outerRingSchema}),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(outerRingSchema).transform(rings => rings.flat()),
  }),
]);

export const geometryLinesSchema = z.union([
  simpleGeometrySchema.transform(({coordinates}) => coordinates),
  z
    .object({geometries: z.array(simpleGeometrySchema)})
    .transform(({geometries}) =>
      geometries.flatMap(({coordinates}) => coordinates),
    ),
]);
