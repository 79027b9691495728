import {
  staffAccountInputSchema,
  staffAccountPageSchema,
  staffAccountSchema,
} from '@townbell/domain/staff/staffAccount';
import * as z from 'zod';

import type {ServerContext} from '../../context';
import type {Api} from '../../http/createApi';
import {noContentResponse} from '../../http/routeSchemas';
import {
  addStaffAccount,
  listStaffAccounts,
  removeStaffAccount,
} from './staffAccounts';

export function registerAccountRoutes(
  api: Api,
  {database}: ServerContext,
): void {
  api.get(
    '/staff/accounts',
    {
      config: {access: ['staff']},
      schema: {
        summary: 'List staff and editor accounts',
        response: {200: staffAccountPageSchema},
      },
    },
    async () => ({items: await listStaffAccounts(database), nextCursor: null}),
  );

  api.post(
    '/staff/accounts',
    {
      config: {access: ['staff']},
      schema: {
        summary: 'Add an account',
        body: staffAccountInputSchema,
        response: {201: staffAccountSchema},
      },
    },
    async (request, reply) =>
      reply.code(201).send(await addStaffAccount(database, request.body)),
  );

  api.delete(
    '/staff/accounts/:id',
    {
      config: {access: ['staff']},
      schema: {
        summary: 'Remove an account and end its sessions',
        params: z.object({id: z.guid()}),
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await removeStaffAccount(database, 'id', request.params.id);
      return reply.code(204).send();
    },
  );
}
