import {randomUUID} from 'node:crypto';

import type {ImportOptions} from '@townbell/domain/imports/importRequest';
import type {
  ImportProgress,
  ImportRun,
  ImportRunState,
} from '@townbell/domain/imports/importResult';
import {MS_PER_DAY} from '@townbell/domain/time/durations';
import {and, eq, isNotNull, lt, type SQL} from 'drizzle-orm';

import type {CoreContext, ServerContext} from '../../../context';
import {isConnectionError} from '../../../database/connectionErrors';
import {runTransaction} from '../../../database/database';
import {createNotFoundError} from '../../../http/ApiError';
import type {QueuedJob, ScheduledJob} from '../../../jobs/Job';
import {importFile} from '../importFile';
import {createImportIssue, ImportError} from '../importIssues';
import type {ImportFile} from '../parsing/parsedFile';
import {importRuns} from '../schema';

const PROGRESS_INTERVAL_MS = 500;
const RUN_RETENTION_MS = MS_PER_DAY;

function matchUnfinishedRun(runId: string): SQL | undefined {
  return and(eq(importRuns.id, runId), isNotNull(importRuns.fileBytes));
}

/** Returns a listener that stores progress at a limited rate. The import does not wait for it. */
function createProgressWriter({database, logger}: CoreContext, runId: string) {
  let lastWriteMs = -Infinity;
  return (progress: ImportProgress) => {
    if (performance.now() - lastWriteMs < PROGRESS_INTERVAL_MS) return;
    lastWriteMs = performance.now();
    database
      .update(importRuns)
      .set({state: {status: 'running', progress}})
      .where(matchUnfinishedRun(runId))
      .catch((error: unknown) =>
        logger.warn({err: error, runId}, 'Import progress not stored'),
      );
  };
}

export const runImportJob: QueuedJob<{runId: string}> = {
  name: 'run-import',
  async run(context, {runId}) {
    const [run] = await context.database
      .select()
      .from(importRuns)
      .where(eq(importRuns.id, runId));
    if (!run?.fileBytes) return;

    let state: ImportRunState;
    try {
      const file = {bytes: run.fileBytes, fileName: run.fileName};
      state = {
        status: 'succeeded',
        result: await importFile(
          context,
          file,
          run.options,
          createProgressWriter(context, runId),
        ),
      };
    } catch (error) {
      if (isConnectionError(error)) throw error;
      if (!(error instanceof ImportError))
        context.logger.error({err: error, runId}, 'Import failed');
      state = {
        status: 'failed',
        error:
          error instanceof ImportError
            ? error.issue
            : createImportIssue('import_failed'),
      };
    }
    await context.database
      .update(importRuns)
      .set({state, fileBytes: null})
      .where(matchUnfinishedRun(runId));
  },
};

export const deleteOldImportRunsJob: ScheduledJob = {
  name: 'delete-old-import-runs',
  cron: '40 4 * * *',
  async run({database, clock}) {
    await database
      .delete(importRuns)
      .where(
        lt(
          importRuns.createdAt,
          new Date(clock.getNow().getTime() - RUN_RETENTION_MS),
        ),
      );
  },
};

export function startImportRun(
  {database, clock, jobQueue}: ServerContext,
  file: ImportFile,
  options: ImportOptions,
): Promise<ImportRun> {
  const run: ImportRun = {
    id: randomUUID(),
    state: {
      status: 'running',
      progress: {phase: 'waiting', completedCount: 0, totalCount: 0},
    },
  };
  return runTransaction(database, async transaction => {
    await transaction.insert(importRuns).values({
      ...run,
      options,
      fileName: file.fileName,
      fileBytes: Buffer.from(file.bytes),
      createdAt: clock.getNow(),
    });
    await jobQueue.enqueue(transaction, runImportJob, {runId: run.id});
    return run;
  });
}

export async function getImportRun(
  {database}: CoreContext,
  runId: string,
): Promise<ImportRun> {
  const [run] = await database
    .select({id: importRuns.id, state: importRuns.state})
    .from(importRuns)
    .where(eq(importRuns.id, runId));
  if (!run) throw createNotFoundError('import', runId);
  return run;
}
