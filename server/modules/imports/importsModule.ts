import multipart from '@fastify/multipart';
import {
  importOptionsSchema,
  MAX_IMPORT_FILE_BYTES,
} from '@townbell/domain/imports/importRequest';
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
  async registerRoutes(api, context) {
    await api.register(multipart);
    const config = {access: CONTENT_ROLES};
    const fileBodySchema = z.object({
      file: z.file().max(MAX_IMPORT_FILE_BYTES),
    });

    api.post(
      '/imports',
      {
        config: {
          ...config,
          multipartBody: fileBodySchema.extend({options: importOptionsSchema}),
        },
        schema: {
          summary: 'Start an import of places, events or a route',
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
        config: {...config, multipartBody: fileBodySchema},
        schema: {
          summary:
            'Read the fields of a route from a GPX file, without storing it',
          response: {200: gpxReadingSchema},
        },
      },
      async request => readGpx(context, (await readUpload(request)).file),
    );
  },
};
