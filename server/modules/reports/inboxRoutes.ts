import {
  inboxFilterSchema,
  inboxMapSchema,
  inboxPageSchema,
  inboxQuerySchema,
  staffReportSchema,
} from '@townbell/domain/reports/staffReport';

import type {ServerContext} from '../../context';
import type {Api} from '../../http/createApi';
import {getStaffReport, listInbox, listInboxPins} from './inboxQueries';
import {reportParamsSchema} from './reportQueries';

export function registerInboxRoutes(api: Api, {database}: ServerContext): void {
  api.get(
    '/staff/reports',
    {
      config: {access: ['staff']},
      schema: {
        summary: 'List reports, with a count for each status',
        querystring: inboxQuerySchema,
        response: {200: inboxPageSchema},
      },
    },
    request => listInbox(database, request.query),
  );

  api.get(
    '/staff/reports/map',
    {
      config: {access: ['staff']},
      schema: {
        summary: 'List the positions of reports',
        querystring: inboxFilterSchema,
        response: {200: inboxMapSchema},
      },
    },
    request => listInboxPins(database, request.query),
  );

  api.get(
    '/staff/reports/:id',
    {
      config: {access: ['staff']},
      schema: {
        summary: 'Get a report with its whole history',
        params: reportParamsSchema,
        response: {200: staffReportSchema},
      },
    },
    request => getStaffReport(database, request.params.id),
  );
}
