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
  registerRoutes(api, context) {
    registerReporterRoutes(api, context);
    registerDuplicateRoutes(api, context);
    registerPhotoRoute(api, context);
    registerInboxRoutes(api, context);
    registerStaffActionRoutes(api, context);
  },
};
