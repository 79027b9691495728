import * as z from 'zod';

import {createListPageSchema} from '../api/listPage';
import {
  type Coordinates,
  coordinatesSchema,
  latitudeSchema,
  longitudeSchema,
} from '../geo/coordinates';
import {instantSchema} from '../validation/fields';
import {reportCategorySchema} from './reportInput';
import {reportStatusSchema} from './reportStatus';

export const NEARBY_REPORT_RADIUS_M = 75;
/** A grid of about 22 m: fine enough to recognise a duplicate, too coarse to identify an address. */
const GRID_CELLS_PER_DEGREE = 5000;

/** All that a device other than the reporter's learns: the position is approximate, and `createdAt` is a town midnight. */
export const publicReportSchema = z.object({
  id: z.string(),
  category: reportCategorySchema,
  status: reportStatusSchema,
  ...coordinatesSchema.shape,
  createdAt: instantSchema,
});

export const nearbyReportQuerySchema = z.object({
  category: reportCategorySchema,
  lat: z.coerce.number().pipe(latitudeSchema),
  lon: z.coerce.number().pipe(longitudeSchema),
});

/** The response of `GET /reports/nearby`: one page, nearest first. */
export const nearbyReportPageSchema = createListPageSchema(publicReportSchema);

export type PublicReport = z.output<typeof publicReportSchema>;
export type NearbyReportQuery = z.output<typeof nearbyReportQuerySchema>;

export function getApproximatePosition({lat, lon}: Coordinates): Coordinates {
  return {
    lat: Math.round(lat * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
    lon: Math.round(lon * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE,
  };
}
