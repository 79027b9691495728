import {
  erasureQuerySchema,
  reportChangeSchema,
  reportForwardInputSchema,
  reportNoteInputSchema,
  staffReportSchema,
} from '@townbell/domain/reports/staffReport';

import type {ServerContext} from '../../context';
import type {Api} from '../../http/createApi';
import {getCaller} from '../auth/callers';
import {erasePersonalData} from './erasure';
import {getStaffReport} from './inboxQueries';
import {reportParamsSchema} from './reportQueries';
import {addReportNote, changeReport, forwardReport} from './staffActions';

/** Each action answers with the report as it is afterwards. */
const ACTION_SCHEMA = {
  params: reportParamsSchema,
  response: {200: staffReportSchema},
};

export function registerStaffActionRoutes(
  api: Api,
  context: ServerContext,
): void {
  api.patch(
    '/reports/:id',
    {
      config: {access: ['staff']},
      schema: {
        ...ACTION_SCHEMA,
        summary: 'Change the status of a report or reply to it',
        body: reportChangeSchema,
      },
    },
    async request => {
      const {displayName} = getCaller(request, ['staff']);
      await changeReport(context, request.params.id, request.body, displayName);
      return getStaffReport(context.database, request.params.id);
    },
  );

  api.post(
    '/reports/:id/notes',
    {
      config: {access: ['staff']},
      schema: {
        ...ACTION_SCHEMA,
        summary: 'Add a note that only staff see',
        body: reportNoteInputSchema,
      },
    },
    async request => {
      const {displayName} = getCaller(request, ['staff']);
      await addReportNote(
        context,
        request.params.id,
        request.body,
        displayName,
      );
      return getStaffReport(context.database, request.params.id);
    },
  );

  api.post(
    '/reports/:id/forward',
    {
      config: {access: ['staff']},
      schema: {
        ...ACTION_SCHEMA,
        summary: 'Mail a report with its photos',
        body: reportForwardInputSchema,
      },
    },
    async request => {
      const {displayName, email} = getCaller(request, ['staff']);
      await forwardReport(context, request.params.id, {
        ...request.body,
        senderName: displayName,
        senderEmail: email,
      });
      return getStaffReport(context.database, request.params.id);
    },
  );

  api.delete(
    '/reports/:id/personal-data',
    {
      config: {access: ['staff']},
      schema: {
        ...ACTION_SCHEMA,
        summary: "Erase a reporter's contact details and photos",
        querystring: erasureQuerySchema,
      },
    },
    async request => {
      const {displayName} = getCaller(request, ['staff']);
      await erasePersonalData(
        context,
        request.params.id,
        request.query.scope,
        displayName,
      );
      return getStaffReport(context.database, request.params.id);
    },
  );
}
