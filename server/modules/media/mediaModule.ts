import multipart from '@fastify/multipart';
import {
  IMAGE_KINDS,
  MAX_IMAGE_BYTES,
  MEDIA_SIZES,
  uploadedImageSchema,
} from '@townbell/domain/content/media';
import {MS_PER_DAY} from '@townbell/domain/time/durations';
import type {FastifyRequest} from 'fastify';
import * as z from 'zod';

import {createFieldError} from '../../http/ApiError';
import {readMultipartBody} from '../../http/readMultipartBody';
import {describeBinaryResponse, idParamsSchema} from '../../http/routeSchemas';
import {sendBytes} from '../../http/sendBytes';
import {getCaller, SESSION_ROLES} from '../auth/callers';
import {countAttempt, type ThrottleRule} from '../auth/throttle';
import type {ServerModule} from '../ServerModule';
import {deleteUnusedImagesJob} from './deleteUnusedImagesJob';
import {createImageReader} from './readImage';
import {storeImage} from './storeImage';

const BUSINESS_UPLOAD_THROTTLE: ThrottleRule = {
  name: 'business-upload',
  maxAttemptCount: 100,
  windowMs: MS_PER_DAY,
};

async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  const bytes = await readMultipartBody(request, MAX_IMAGE_BYTES, async () => {
    const file = await request.file({
      limits: {files: 1, fields: 10, fileSize: MAX_IMAGE_BYTES},
    });
    return file?.toBuffer();
  });
  if (!bytes)
    throw createFieldError(
      'file',
      {code: 'required'},
      'The multipart body must contain a file',
    );
  return bytes;
}

export const mediaModule: ServerModule = {
  jobs: [deleteUnusedImagesJob],
  async registerRoutes(api, context) {
    await api.register(multipart);
    const readImage = createImageReader(context.database);

    api.get(
      '/media/:id',
      {
        config: {access: ['public']},
        schema: {
          summary: 'Get an image',
          params: idParamsSchema,
          querystring: z.object({size: z.enum(MEDIA_SIZES).default('full')}),
          response: {200: describeBinaryResponse('The image', 'image/jpeg')},
        },
      },
      async (request, reply) => {
        const bytes = await readImage(request.params.id, request.query.size);
        sendBytes(reply, {
          bytes,
          contentType: 'image/jpeg',
          cacheControl: 'public, max-age=31536000, immutable',
        });
      },
    );

    api.post(
      '/media',
      {
        config: {
          access: SESSION_ROLES,
          multipartBody: z.object({file: z.file().max(MAX_IMAGE_BYTES)}),
        },
        schema: {
          summary: 'Upload a JPEG, PNG or WebP image',
          querystring: z.object({kind: z.enum(IMAGE_KINDS).default('photo')}),
          response: {201: uploadedImageSchema},
        },
      },
      async (request, reply) => {
        const caller = getCaller(request, SESSION_ROLES);
        if (caller.role === 'business')
          await countAttempt(context, BUSINESS_UPLOAD_THROTTLE, caller.id);
        const image = await storeImage(
          context,
          await readUploadedFile(request),
          request.query.kind,
        );
        return reply.code(201).send(image);
      },
    );
  },
};
