import * as z from 'zod';

import {routeInputSchema} from '../content/route';
import {importIssueSchema, rowIssueSchema} from './importIssue';
import {importTableSchema} from './importTable';

const importResultSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  /** Upcoming events that are no longer in their calendar. */
  removedCount: z.int(),
  /** What `sourcePosition` counts: table rows, GeoJSON features or lines of the file. */
  positionUnit: z.enum(['row', 'feature', 'line']),
  skippedRows: z.array(rowIssueSchema),
  warnings: z.array(rowIssueSchema),
  /** Present when the file was read by its columns. */
  table: importTableSchema.optional(),
});

const importProgressSchema = z.object({
  phase: z.enum(['waiting', 'reading', 'saving']),
  completedCount: z.int(),
  /** 0 while the number of entries is not known. */
  totalCount: z.int(),
});

const failureSchema = z.object({
  status: z.literal('failed'),
  error: importIssueSchema,
});

const importRunStateSchema = z.discriminatedUnion('status', [
  z.object({status: z.literal('running'), progress: importProgressSchema}),
  z.object({status: z.literal('succeeded'), result: importResultSchema}),
  failureSchema,
]);

/** The response of `POST /imports` and `GET /imports/:id`. A failed run has changed nothing. */
export const importRunSchema = z.object({
  id: z.uuid(),
  state: importRunStateSchema,
});

/** The fields of a route that a GPX file determines. */
export const gpxRouteSchema = z
  .object(routeInputSchema.shape)
  .omit({type: true});

/** The response of `POST /imports/gpx`, which stores nothing. */
export const gpxReadingSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('succeeded'),
    route: gpxRouteSchema,
    warnings: z.array(importIssueSchema),
  }),
  failureSchema,
]);

export type ImportResult = z.output<typeof importResultSchema>;
export type ImportProgress = z.output<typeof importProgressSchema>;
export type ImportRunState = z.output<typeof importRunStateSchema>;
export type ImportRun = z.output<typeof importRunSchema>;
export type GpxRoute = z.output<typeof gpxRouteSchema>;
export type GpxReading = z.output<typeof gpxReadingSchema>;
