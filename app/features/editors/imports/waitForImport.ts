import {
  type ImportProgress,
  type ImportRun,
  importRunSchema,
  type ImportRunState,
} from '@townbell/domain/imports/importResult';

import type {ApiClient} from '../../../services/api/apiClient';
import {ApiError} from '../../../services/api/ApiError';

const POLL_INTERVAL_MS = 500;
export const MAX_FAILED_POLL_COUNT = 20;

export type ImportOutcome = Exclude<ImportRunState, {status: 'running'}>;

/** Polls `run` until it ends. It tolerates a short loss of the connection, during which the server continues. */
export async function waitForImport(
  api: Pick<ApiClient, 'get'>,
  run: ImportRun,
  onProgress: (progress: ImportProgress) => void,
): Promise<ImportOutcome> {
  let {state} = run;
  let failedPollCount = 0;
  while (state.status === 'running') {
    onProgress(state.progress);
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    try {
      ({state} = await api.get(`/imports/${run.id}`, importRunSchema));
      failedPollCount = 0;
    } catch (error) {
      failedPollCount += 1;
      const isTransient = error instanceof ApiError && error.isTransient;
      if (!isTransient || failedPollCount === MAX_FAILED_POLL_COUNT)
        throw error;
    }
  }
  return state;
}
