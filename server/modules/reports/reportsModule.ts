import multipart from '@fastify/multipart';

import type {ServerModule} from '../ServerModule';
import {registerDuplicateRoutes} from './duplicateRoutes';
import {eraseClosedReportsJob} from './erasure';
import {registerInboxRoutes} from './inboxRoutes';
import {
  sendForwardMailJob,
  sendNewReportMailJob,
  sendReplyMailJob,
} from './mailJobs';
import {registerPhotoRoute} from './photoRoute';
import {registerReporterRoutes} from './reporterRoutes';
import {registerStaffActionRoutes} from './staffActionRoutes';

export const reportsModule: ServerModule = {
  jobs: [
    sendNewReportMailJob,
    sendReplyMailJob,
    sendForwardMailJob,
    eraseClosedReportsJob,
  ],
  async registerRoutes(api, context) {
    await api.register(multipart);
    registerReporterRoutes(api, context);
    registerDuplicateRoutes(api, context);
    registerPhotoRoute(api, context);
    registerInboxRoutes(api, context);
    registerStaffActionRoutes(api, context);
  },
};
