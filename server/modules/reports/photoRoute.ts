import {MEDIA_SIZES} from '@townbell/domain/content/media';
import {and, eq} from 'drizzle-orm';
import * as z from 'zod';

import type {ServerContext} from '../../context';
import {createNotFoundError} from '../../http/ApiError';
import type {Api} from '../../http/createApi';
import {describeBinaryResponse} from '../../http/routeSchemas';
import {getCaller} from '../auth/callers';
import {reportParamsSchema} from './reportQueries';
import {reportPhotos, reports} from './schema';

const PHOTO_ROLES = ['device', 'staff'] as const;

export function registerPhotoRoute(api: Api, {database}: ServerContext): void {
  api.get(
    '/reports/:id/photos/:index',
    {
      config: {access: PHOTO_ROLES},
      schema: {
        summary: 'Get a photo of a report as JPEG',
        params: reportParamsSchema.extend({
          index: z.coerce.number().pipe(z.int32()),
        }),
        querystring: z.object({size: z.enum(MEDIA_SIZES).default('full')}),
        response: {200: describeBinaryResponse('The photo', 'image/jpeg')},
      },
    },
    async (request, reply) => {
      const {id, index} = request.params;
      const caller = getCaller(request, PHOTO_ROLES);
      const ownerCondition =
        caller.role === 'device'
          ? eq(reports.deviceSecretHash, caller.deviceSecretHash)
          : undefined;

      const [photo] = await database
        .select({bytes: reportPhotos[request.query.size]})
        .from(reportPhotos)
        .innerJoin(reports, eq(reports.id, reportPhotos.reportId))
        .where(
          and(
            eq(reports.id, id),
            eq(reportPhotos.photoIndex, index),
            ownerCondition,
          ),
        );
      if (!photo) throw createNotFoundError('photo', `${id}/${index}`);
      return reply.type('image/jpeg').send(photo.bytes);
    },
  );
}
