import type {AppServices} from '../../../services/appServices';
import {memoizeByOwner} from '../../../services/memoizeByOwner';
import {createObservable} from '../../../services/observable';
import {createSingleFlight} from '../../../services/singleFlight';
import type {QueuedReport, ValidReportValues} from './localReport';
import {getReportMutex} from './reportMutex';
import {getLocalReport, getReportsByState, writeReports} from './reportQueries';
import {uploadReport} from './uploadReport';

/** `idle` means that nothing is queued, or that the device is offline. */
export type QueueStatus = 'idle' | 'sending' | 'sendFailed' | 'writeFailed';

function createReportQueue(services: AppServices) {
  const {database, connectivity, clock} = services.platform;
  const runExclusively = getReportMutex(services);
  const status = createObservable<QueueStatus>('idle');

  async function sendReport(report: QueuedReport): Promise<QueueStatus> {
    const nextReport = await uploadReport(services, report).catch(() => null);
    if (!nextReport) return 'sendFailed';
    try {
      writeReports(services, {saved: [nextReport]});
      return 'idle';
    } catch {
      return 'writeFailed';
    }
  }

  async function sendQueuedReports(): Promise<void> {
    const reports = connectivity.isConnected()
      ? getReportsByState(database, 'queued')
      : [];
    let finalStatus: QueueStatus = 'idle';
    for (const report of reports) {
      status.set('sending');
      const result = await sendReport(report);
      if (result !== 'idle') finalStatus = result;
    }
    status.set(finalStatus);
  }

  return {
    getStatus: status.get,
    subscribe: status.subscribe,
    /** Stores the report without any network call, or throws. A repeated call has no effect. */
    enqueue(localId: string, values: ValidReportValues): void {
      const storedState = getLocalReport(database, localId)?.state;
      if (storedState === 'queued' || storedState === 'sent') return;
      const listedAt = clock.getNow().toISOString();
      writeReports(services, {
        saved: [{state: 'queued', localId, listedAt, values}],
      });
      // Restarts the backoff.
      status.set('idle');
    },
    /** Makes one attempt for each queued report, oldest first. A failure is a status, not a rejection. */
    send: createSingleFlight(() => runExclusively(sendQueuedReports)),
  };
}

export const getReportQueue = memoizeByOwner(createReportQueue);
