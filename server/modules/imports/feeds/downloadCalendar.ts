import {MS_PER_SECOND} from '@townbell/domain/time/durations';

import {readLimitedBytes} from '../importFile';
import {getErrorMessage, ImportError} from '../importIssues';

const DOWNLOAD_TIMEOUT_MS = 30 * MS_PER_SECOND;

/** Fetch reports network faults as the cause of a generic error. Its other messages can quote the URL, which can be secret. */
function describeFailure(error: unknown, timeoutMs: number): string {
  if (error instanceof Error && error.name === 'TimeoutError')
    return `no complete answer within ${timeoutMs / MS_PER_SECOND} s`;
  return error instanceof Error && error.cause
    ? getErrorMessage(error.cause)
    : 'the URL is invalid or contains credentials';
}

/** Downloads a calendar that the operator has named. The timeout covers the body too. */
export async function downloadCalendar(
  url: string,
  timeoutMs = DOWNLOAD_TIMEOUT_MS,
): Promise<Buffer> {
  try {
    const response = await fetch(url, {
      headers: {accept: 'text/calendar, */*;q=0.1', 'user-agent': 'Townbell'},
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.status === 200 && response.body)
      return await readLimitedBytes(response.body);
    await response.body?.cancel();
    throw new ImportError('download_failed', {
      detail: `HTTP ${response.status}`,
    });
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('download_failed', {
      detail: describeFailure(error, timeoutMs),
    });
  }
}
