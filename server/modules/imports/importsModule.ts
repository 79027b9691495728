import {importOptionsSchema} from '@townbell/domain/imports/importRequest';
import {
  type GpxReading,
  gpxReadingSchema,
  importRunSchema,
} from '@townbell/domain/imports/importResult';
import * as z from 'zod';

import type {CoreContext} from '../../context';
import {parseInput} from '../../http/ApiError';
import {CONTENT_ROLES} from '../auth/callers';
import type {ServerModule} from '../ServerModule';
import {readEventFeedsJob} from './feeds/importFeed';
import {extendHoursJob} from './hours/extendHoursJob';
import {ImportError} from './importIssues';
import type {ImportFile} from './parsing/parsedFile';
import {runParser} from './parsing/runParser';
import {
  deleteOldImportRunsJob,
  getImportRun,
  runImportJob,
  startImportRun,
} from './runs/importRuns';
import {readUpload} from './runs/readUpload';

async function readGpx(
  context: CoreContext,
  file: ImportFile,
): Promise<GpxReading> {
  try {
    const {route, warnings} = await runParser(context, {kind: 'gpx', file});
    return {status: 'succeeded', route, warnings};
  } catch (error) {
    if (error instanceof ImportError)
      return {status: 'failed', error: error.issue};
    throw error;
  }
}

export const importsModule: ServerModule = {
  jobs: [
    runImportJob,
    deleteOldImportRunsJob,
    readEventFeedsJob,
    extendHoursJob,
  ],
  registerRoutes(api, context) {
    const config = {access: CONTENT_ROLES};
    const consumes = ['multipart/form-data'];

    api.post(
      '/imports',
      {
        config,
        schema: {
          summary: 'Start an import of places, events or a route',
          description:
            'Parts: `file`, and `options` as JSON with `kind` and `isDryRun`.',
          consumes,
          response: {202: importRunSchema},
        },
      },
      async (request, reply) => {
        const {file, options} = await readUpload(request);
        const run = await startImportRun(
          context,
          file,
          parseInput(importOptionsSchema, options),
        );
        return reply.code(202).send(run);
      },
    );

    api.get(
      '/imports/:id',
      {
        config,
        schema: {
          summary: "Get an import's progress or outcome",
          params: z.object({id: z.uuid()}),
          response: {200: importRunSchema},
        },
      },
      request => getImportRun(context, request.params.id),
    );

    api.post(
      '/imports/gpx',
      {
        config,
        schema: {
          summary:
            'Read the fields of a route from a GPX file, without storing it',
          description: 'Part: `file`.',
          consumes,
          response: {200: gpxReadingSchema},
        },
      },
      async request => readGpx(context, (await readUpload(request)).file),
    );
  },
};
