import type {
  ReportChange,
  ReportNoteInput,
} from '@townbell/domain/reports/staffReport';
import {eq} from 'drizzle-orm';

import type {ServerContext} from '../../context';
import {runTransaction, type Transaction} from '../../database/database';
import type {JobQueue} from '../../jobs/JobQueue';
import {hashSecret} from '../auth/secrets';
import {enqueueDevicePushes} from '../push/enqueuePush';
import {type AppliedChange, applyReportChange} from './applyReportChange';
import {sendForwardMailJob, sendReplyMailJob} from './mailJobs';
import type {Forwarding} from './reportMails';
import {getReport} from './reportQueries';
import {REPORT_TEXTS} from './reportTexts';
import {reportHistory, reportSubscriptions} from './schema';

/** The push texts are neutral, because a lock screen shows them. */
async function enqueueNotifications(
  jobQueue: JobQueue,
  transaction: Transaction,
  {previousReport, newStatus, newReply}: AppliedChange,
): Promise<void> {
  const reportId = previousReport.id;
  const enqueuePushes = (
    deviceSecretHashes: string[],
    textName: 'reporterPush' | 'subscriberPush',
  ) =>
    enqueueDevicePushes(jobQueue, transaction, deviceSecretHashes, locale => ({
      ...REPORT_TEXTS[locale][textName],
      channel: 'reports',
      payload: {type: 'report', targetId: reportId},
    }));

  if (newStatus !== null || newReply !== null)
    await enqueuePushes([previousReport.deviceSecretHash], 'reporterPush');
  if (newStatus !== null) {
    const subscriptions = await transaction
      .select()
      .from(reportSubscriptions)
      .where(eq(reportSubscriptions.reportId, reportId));
    await enqueuePushes(
      subscriptions.map(({deviceSecretHash}) => deviceSecretHash),
      'subscriberPush',
    );
  }
  if (newReply !== null)
    await jobQueue.enqueue(transaction, sendReplyMailJob, {
      reportId,
      reply: newReply,
    });
}

export function changeReport(
  {database, clock, jobQueue}: ServerContext,
  reportId: string,
  change: ReportChange,
  authorName: string,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const appliedChange = await applyReportChange(
      transaction,
      reportId,
      change,
      {authorName, now: clock.getNow()},
    );
    await enqueueNotifications(jobQueue, transaction, appliedChange);
  });
}

/** Returns null, which conflicts with no stored hash, for a request without an `idempotencyKey`. */
function getRequestHash(
  reportId: string,
  request: ReportNoteInput | Forwarding,
): string | null {
  return request.idempotencyKey === undefined
    ? null
    : hashSecret(JSON.stringify([reportId, request]));
}

/** Leaves `updatedAt` unchanged, which would reveal the note to the reporter. */
export async function addReportNote(
  {database, clock}: ServerContext,
  reportId: string,
  note: ReportNoteInput,
  authorName: string,
): Promise<void> {
  const report = await getReport(database, reportId);
  await database
    .insert(reportHistory)
    .values({
      reportId: report.id,
      type: 'note',
      text: note.text,
      authorName,
      requestHash: getRequestHash(report.id, note),
      createdAt: clock.getNow(),
    })
    .onConflictDoNothing({target: reportHistory.requestHash});
}

export function forwardReport(
  {database, clock, jobQueue}: ServerContext,
  reportId: string,
  forwarding: Forwarding,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const report = await getReport(transaction, reportId);
    const {rowCount} = await transaction
      .insert(reportHistory)
      .values({
        reportId: report.id,
        type: 'forward',
        recipientEmail: forwarding.recipientEmail,
        text: forwarding.text,
        authorName: forwarding.senderName,
        requestHash: getRequestHash(report.id, forwarding),
        createdAt: clock.getNow(),
      })
      .onConflictDoNothing({target: reportHistory.requestHash});
    if (rowCount === 0) return;
    await jobQueue.enqueue(transaction, sendForwardMailJob, {
      reportId,
      forwarding,
    });
  });
}
