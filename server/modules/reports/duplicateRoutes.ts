import {
  nearbyReportPageSchema,
  nearbyReportQuerySchema,
  publicReportSchema,
} from '@townbell/domain/reports/publicReport';
import {MS_PER_HOUR} from '@townbell/domain/time/durations';

import type {ServerContext} from '../../context';
import type {Api} from '../../http/createApi';
import {noContentResponse} from '../../http/routeSchemas';
import {getCaller} from '../auth/callers';
import {countAttempt, type ThrottleRule} from '../auth/throttle';
import {
  findNearbyReports,
  subscribeToReport,
  unsubscribeFromReport,
} from './duplicateReports';
import {reportParamsSchema} from './reportQueries';

const IP_ADDRESS_THROTTLE: ThrottleRule = {
  name: 'report-subscription',
  maxAttemptCount: 600,
  windowMs: MS_PER_HOUR,
};

export function registerDuplicateRoutes(
  api: Api,
  context: ServerContext,
): void {
  api.get(
    '/reports/nearby',
    {
      config: {access: ['device']},
      schema: {
        summary: 'List open reports of a category near a position',
        querystring: nearbyReportQuerySchema,
        response: {200: nearbyReportPageSchema},
      },
    },
    async request => ({
      items: await findNearbyReports(context, request.query),
      nextCursor: null,
    }),
  );

  api.post(
    '/reports/:id/subscription',
    {
      config: {access: ['device']},
      schema: {
        summary: 'Follow the status of an open report',
        params: reportParamsSchema,
        response: {200: publicReportSchema},
      },
    },
    async request => {
      await countAttempt(context, IP_ADDRESS_THROTTLE, request.ip);
      return subscribeToReport(
        context,
        request.params.id,
        getCaller(request, ['device']).deviceSecretHash,
      );
    },
  );

  api.delete(
    '/reports/:id/subscription',
    {
      config: {access: ['device']},
      schema: {
        summary: 'Stop following a report',
        params: reportParamsSchema,
        response: noContentResponse,
      },
    },
    async (request, reply) => {
      await unsubscribeFromReport(
        context,
        request.params.id,
        getCaller(request, ['device']).deviceSecretHash,
      );
      return reply.code(204).send();
    },
  );
}
