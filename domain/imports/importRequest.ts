import * as z from 'zod';

import {eventInputSchema} from '../content/event';
import {PLACE_CATEGORIES} from '../content/place';
import {ROUTE_TYPES} from '../content/route';
import {createTextSchema} from '../validation/fields';

export const MAX_IMPORT_FILE_MB = 25;
export const MAX_IMPORT_FILE_BYTES = MAX_IMPORT_FILE_MB * 1024 * 1024;
export const MAX_IMPORT_ENTRY_COUNT = 50_000;

/** The fields that a CSV column or a GeoJSON property can be mapped to. */
export const PLACE_COLUMN_FIELDS = [
  'id',
  'name',
  'category',
  'lat',
  'lon',
  'coordinates',
  'address',
  'street',
  'houseNumber',
  'postcode',
  'city',
  'phone',
  'website',
  'description',
  'hours',
] as const;

const isDryRunSchema = z.boolean().default(false);

const placeImportOptionsSchema = z.object({
  kind: z.literal('places'),
  isDryRun: isDryRunSchema,
  /** Applies to the entries that name no known category themselves. */
  category: z.enum(PLACE_CATEGORIES).optional(),
  /** The header of each field whose column is not recognised by itself. */
  columns: z
    .partialRecord(z.enum(PLACE_COLUMN_FIELDS), createTextSchema(1, 200))
    .default({}),
});

const eventImportOptionsSchema = z.object({
  kind: z.literal('events'),
  isDryRun: isDryRunSchema,
  /** Replaces the categories in the calendar. */
  category: eventInputSchema.shape.category.optional(),
});

const routeImportOptionsSchema = z.object({
  kind: z.literal('routes'),
  isDryRun: isDryRunSchema,
  type: z.enum(ROUTE_TYPES),
});

/** The JSON in the `options` part of `POST /imports`. The other part is `file`. */
export const importOptionsSchema = z.discriminatedUnion('kind', [
  placeImportOptionsSchema,
  eventImportOptionsSchema,
  routeImportOptionsSchema,
]);

export type PlaceColumnField = (typeof PLACE_COLUMN_FIELDS)[number];
export type PlaceImportOptions = z.output<typeof placeImportOptionsSchema>;
export type ImportOptions = z.output<typeof importOptionsSchema>;
export type ImportKind = ImportOptions['kind'];
