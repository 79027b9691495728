import {creationShape} from '@townbell/domain/api/creation';
import {
  createListPageSchema,
  listQuerySchema,
} from '@townbell/domain/api/listPage';
import type {SessionRole} from '@townbell/domain/auth/session';
import {
  COLLECTION_NAMES,
  CONTENT_SCHEMAS,
  type ContentType,
} from '@townbell/domain/content/contentTypes';
import {createPatchSchema} from '@townbell/domain/validation/patchSchema';
import type * as z from 'zod';

import type {ServerContext} from '../../context';
import type {KeysetOrder} from '../../database/keyset';
import type {Api} from '../../http/createApi';
import {idParamsSchema, noContentResponse} from '../../http/routeSchemas';
import {CONTENT_ROLES} from '../auth/callers';
import {getItem, listItems} from '../content/contentQueries';
import {deleteItems} from '../content/deleteItems';
import type {ItemDraft} from '../content/storeItems';
import {writeContent} from '../content/writeContent';
import {applyPatch} from './applyPatch';
import {createItemOnce, saveEditedItem} from './editItems';

// The editing routes that several content types share. A module registers its own route where its type differs.

const config = {access: CONTENT_ROLES};

export function registerListRoute(
  api: Api,
  {database}: ServerContext,
  type: ContentType,
  direction: KeysetOrder['direction'] = 'asc',
): void {
  const collectionName = COLLECTION_NAMES[type];
  api.get(
    `/${collectionName}`,
    {
      config,
      schema: {
        summary: `List ${collectionName}`,
        querystring: listQuerySchema,
        response: {200: createListPageSchema(CONTENT_SCHEMAS[type])},
      },
    },
    request => listItems(database, type, {...request.query, direction}),
  );
}

export function registerGetRoute(
  api: Api,
  {database}: ServerContext,
  type: ContentType,
  access: readonly SessionRole[] = CONTENT_ROLES,
): void {
  api.get(
    `/${COLLECTION_NAMES[type]}/:id`,
    {
      config: {access},
      schema: {
        summary: `Get one ${type} item`,
        params: idParamsSchema,
        response: {200: CONTENT_SCHEMAS[type]},
      },
    },
    request => getItem(database, type, request.params.id),
  );
}

/** For types whose items consist of their input alone. */
export function registerCreateRoute(
  api: Api,
  context: ServerContext,
  type: 'place' | 'route' | 'tour',
  inputSchema: z.ZodObject,
): void {
  const itemSchema = CONTENT_SCHEMAS[type];
  api.post(
    `/${COLLECTION_NAMES[type]}`,
    {
      config,
      schema: {
        summary: `Create one ${type} item`,
        body: inputSchema.safeExtend(creationShape),
        response: {200: itemSchema, 201: itemSchema},
      },
    },
    async ({body}, reply) => {
      const {item, statusCode} = await createItemOnce(
        context,
        type,
        body,
        (transaction, id) =>
          saveEditedItem(transaction, type, {...body, id} as ItemDraft<
            typeof type
          >),
      );
      return reply.code(statusCode).send(item);
    },
  );
}

export function registerPatchRoute(
  api: Api,
  context: ServerContext,
  type: ContentType,
  inputSchema: z.ZodObject,
): void {
  api.patch(
    `/${COLLECTION_NAMES[type]}/:id`,
    {
      config,
      schema: {
        summary: `Change fields of one ${type} item`,
        params: idParamsSchema,
        body: createPatchSchema(inputSchema),
        response: {200: CONTENT_SCHEMAS[type]},
      },
    },
    request =>
      writeContent(context, async transaction => {
        const item = await getItem(transaction, type, request.params.id);
        return saveEditedItem(
          transaction,
          type,
          applyPatch(item, request.body, inputSchema),
          item,
        );
      }),
  );
}

export function registerDeleteRoute(
  api: Api,
  context: ServerContext,
  type: ContentType,
): void {
  api.delete(
    `/${COLLECTION_NAMES[type]}/:id`,
    {
      config,
      schema: {
        summary: `Delete one ${type} item`,
        params: idParamsSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await writeContent(context, async transaction => {
        const {id} = await getItem(transaction, type, request.params.id);
        await deleteItems(transaction, type, [id]);
      });
      return reply.code(204).send();
    },
  );
}
