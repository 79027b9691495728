import {eq} from 'drizzle-orm';

import type {QueuedJob} from '../../jobs/Job';
import {
  composeForwardMail,
  composeNewReportMail,
  composeReplyMail,
  type Forwarding,
} from './reportMails';
import {getReport} from './reportQueries';
import {reportPhotos} from './schema';

/** With the queue's backoff, the last retry follows after 22 to 46 hours. */
const MAIL_RETRY_LIMIT = 14;

// Each job reads the report when it runs, so the queue holds no contact details or photos, and an erasure applies to it.

export const sendNewReportMailJob: QueuedJob<{reportId: string}> = {
  name: 'send-new-report-mail',
  retryLimit: MAIL_RETRY_LIMIT,
  async run({database, mailer, municipality}, {reportId}) {
    if (municipality.reportNotificationEmail === null) return;
    const report = await getReport(database, reportId);
    await mailer.send({
      to: municipality.reportNotificationEmail,
      ...composeNewReportMail(report, municipality),
    });
  },
};

export const sendReplyMailJob: QueuedJob<{reportId: string; reply: string}> = {
  name: 'send-reply-mail',
  retryLimit: MAIL_RETRY_LIMIT,
  async run({database, mailer, municipality}, {reportId, reply}) {
    const report = await getReport(database, reportId);
    if (report.contactEmail === null) return;
    await mailer.send({
      to: report.contactEmail,
      replyTo: municipality.reportNotificationEmail ?? undefined,
      ...composeReplyMail(report, reply, municipality),
    });
  },
};

export const sendForwardMailJob: QueuedJob<{
  reportId: string;
  forwarding: Forwarding;
}> = {
  name: 'send-forward-mail',
  retryLimit: MAIL_RETRY_LIMIT,
  async run({database, mailer, municipality}, {reportId, forwarding}) {
    const report = await getReport(database, reportId);
    const photos = await database
      .select()
      .from(reportPhotos)
      .where(eq(reportPhotos.reportId, reportId))
      .orderBy(reportPhotos.photoIndex);
    await mailer.send({
      to: forwarding.recipientEmail,
      replyTo: forwarding.senderEmail,
      ...composeForwardMail(report, forwarding, municipality),
      attachments: photos.map(({photoIndex, full}) => ({
        filename: `${report.referenceNumber}-${photoIndex + 1}.jpg`,
        contentType: 'image/jpeg',
        content: full,
      })),
    });
  },
};
