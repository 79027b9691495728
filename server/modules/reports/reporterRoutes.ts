import {listQuerySchema} from '@townbell/domain/api/listPage';
import {
  deviceReportPageSchema,
  ownReportSchema,
} from '@townbell/domain/reports/report';
import {
  createReportInputSchema,
  MAX_REPORT_PHOTO_COUNT,
  REPORT_PHOTO_MAX_BYTES,
} from '@townbell/domain/reports/reportInput';
import {MS_PER_HOUR} from '@townbell/domain/time/durations';
import * as z from 'zod';

import type {ServerContext} from '../../context';
import {parseInput} from '../../http/ApiError';
import type {Api} from '../../http/createApi';
import {getCaller} from '../auth/callers';
import {countAttempt, type ThrottleRule} from '../auth/throttle';
import {listDeviceReports} from './listDeviceReports';
import {readReportUpload} from './readReportUpload';
import {getHistory} from './reportQueries';
import {toOwnReport} from './reportViews';
import {submitReport} from './submitReport';

/** The limit is high, because a mobile carrier can put a whole town behind one IP address. */
export const SUBMISSION_THROTTLE: ThrottleRule = {
  name: 'report-submission',
  maxAttemptCount: 600,
  windowMs: MS_PER_HOUR,
};

export function registerReporterRoutes(api: Api, context: ServerContext): void {
  const reportInputSchema = createReportInputSchema(
    context.municipality.boundingBox,
  );

  const multipartBody = z.object({
    report: reportInputSchema,
    photos: z
      .array(z.file().max(REPORT_PHOTO_MAX_BYTES))
      .max(MAX_REPORT_PHOTO_COUNT)
      .optional(),
  });

  api.post(
    '/reports',
    {
      config: {access: ['device'], multipartBody},
      schema: {
        summary: 'Send a report',
        description: 'A repeated `localId` answers 200 with the stored report.',
        response: {200: ownReportSchema, 201: ownReportSchema},
      },
    },
    async (request, reply) => {
      await countAttempt(context, SUBMISSION_THROTTLE, request.ip);
      const upload = await readReportUpload(request);
      const input = parseInput(reportInputSchema, upload.report);

      const {deviceSecretHash} = getCaller(request, ['device']);
      const {report, isNew} = await submitReport(
        context,
        deviceSecretHash,
        input,
        upload.photos,
      );
      const history = await getHistory(context.database, [report.id]);
      return reply.code(isNew ? 201 : 200).send(toOwnReport(report, history));
    },
  );

  api.get(
    '/reports',
    {
      config: {access: ['device']},
      schema: {
        summary: 'List the reports that the device has sent or follows',
        description:
          'The device secret selects the reports. A `deviceId` parameter has no effect.',
        querystring: listQuerySchema.omit({search: true}),
        response: {200: deviceReportPageSchema},
      },
    },
    request =>
      listDeviceReports(
        context,
        getCaller(request, ['device']).deviceSecretHash,
        request.query,
      ),
  );
}
