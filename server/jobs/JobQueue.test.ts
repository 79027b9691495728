import {describe, expect, it, onTestFinished, vi} from 'vitest';

import {runTransaction} from '../database/database';
import {createTestServer} from '../testing/testServer';
import {JobQueue} from './JobQueue';

async function createQueue() {
  const {context, logLines} = await createTestServer();
  const job = {name: 'test-job', run: vi.fn().mockResolvedValue(undefined)};
  const queue = new JobQueue(context, [job]);
  await queue.install();
  onTestFinished(() => queue.stop());
  const enqueueJob = () =>
    runTransaction(context.database, transaction =>
      queue.enqueue(transaction, job, {id: 1}),
    );
  return {context, logLines, job, queue, enqueueJob};
}

describe('JobQueue', () => {
  it('runs a committed job on its worker', async () => {
    const {context, job, queue, enqueueJob} = await createQueue();
    await queue.start(context);
    const receivedData = new Promise(resolve =>
      job.run.mockImplementation(async (_context, data) => resolve(data)),
    );

    await enqueueJob();

    expect(await receivedData).toEqual({id: 1});
  });

  it('discards a job whose transaction rolls back', async () => {
    const {context, job, queue} = await createQueue();

    const failedTransaction = runTransaction(
      context.database,
      async transaction => {
        await queue.enqueue(transaction, job, {});
        throw new Error('rollback');
      },
    );
    await expect(failedTransaction).rejects.toThrow('rollback');
    await queue.drain(context);

    expect(job.run).not.toHaveBeenCalled();
  });

  it("waits for the scheduler's queries when it stops", async () => {
    const {context} = await createTestServer();
    const pool = context.database.$client;
    const queue = new JobQueue(context, []);
    await queue.install();
    await queue.start(context);

    await queue.stop();

    const activeCount = pool.totalCount - pool.idleCount;
    expect(pool.waitingCount + activeCount).toBe(0);
  });

  it('drops and logs a job after three retries', async () => {
    const {context, logLines, job, queue, enqueueJob} = await createQueue();
    job.run.mockRejectedValue(new Error('refused'));

    await enqueueJob();
    await queue.drain(context);

    expect(job.run).toHaveBeenCalledTimes(4);
    expect(logLines.at(-1)).toContain('Job dropped');
  });
});
