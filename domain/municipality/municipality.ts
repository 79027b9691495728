import * as z from 'zod';

import {boundingBoxSchema} from '../geo/boundingBox';
import {coordinatesSchema} from '../geo/coordinates';
import {isValidTimeZone} from '../time/townTime';
import {createTextSchema, webUrlSchema} from '../validation/fields';
import {LOCALES} from './locale';

const LEGAL_TEXT_MAX_LENGTH = 100_000;

export const DEFAULT_TILE_SIZE_PX = 256;

export const publicTileSourceSchema = z.object({
  attribution: createTextSchema(1, 300),
  maxZoom: z.int().min(10).max(22),
  /** The side of a tile's image. Absent means DEFAULT_TILE_SIZE_PX. */
  tileSizePx: z.literal([256, 512]).optional(),
});

/** The part of the municipality file that phones receive through sync. */
export const municipalitySchema = z.object({
  name: createTextSchema(1, 100),
  timeZone: z.string().refine(isValidTimeZone, {
    error: 'must be an IANA time zone, such as Europe/Berlin',
  }),
  locale: z.enum(LOCALES),
  center: coordinatesSchema,
  boundingBox: boundingBoxSchema,
  /** Positive when magnetic north is east of true north. */
  magneticDeclinationDeg: z.number().min(-180).max(180),
  websiteUrl: webUrlSchema,
  emergencyPhone: createTextSchema(1, 30),
  reportRetentionDays: z.int().min(1).max(36_500),
  tileSources: z.object({
    standard: publicTileSourceSchema,
    satellite: publicTileSourceSchema,
  }),
  legal: z.object({
    imprint: createTextSchema(1, LEGAL_TEXT_MAX_LENGTH),
    privacyNotice: createTextSchema(1, LEGAL_TEXT_MAX_LENGTH),
    accessibilityStatement: createTextSchema(1, LEGAL_TEXT_MAX_LENGTH),
  }),
});

export type Municipality = z.output<typeof municipalitySchema>;
