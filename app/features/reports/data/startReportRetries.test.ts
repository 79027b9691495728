import {buildUuid} from '@townbell/domain/testing/reportBuilders';
import {MS_PER_DAY, MS_PER_MINUTE} from '@townbell/domain/time/durations';

import {createAppServices} from '../../../services/appServices';
import {createTestServices} from '../../../testing/testPlatform';
import {buildReportValues} from '../testing/reportFixtures';
import {getReportQueue} from './reportQueue';
import {reportSyncTask} from './reportSyncTask';
import {startReportRetries} from './startReportRetries';

afterEach(() => jest.useRealTimers());

/** Fails the first attempt at minute 0. `attemptMinutes` records the fake time of each attempt. */
async function startFailingQueue() {
  const {platform, server, services} = await createTestServices();
  const queue = getReportQueue(services);
  const attemptMinutes = [];
  jest.useFakeTimers({now: 0});
  server.stubRoute('POST /reports', () => {
    attemptMinutes.push(Date.now() / MS_PER_MINUTE);
    return 'unreachable';
  });
  const stopRetries = startReportRetries(services);
  queue.enqueue(buildUuid(), buildReportValues());
  await queue.send();
  return {platform, queue, attemptMinutes, stopRetries};
}

it('retries after 1, 5 and 15 minutes, and then stops', async () => {
  const {attemptMinutes} = await startFailingQueue();

  await jest.advanceTimersByTimeAsync(MS_PER_DAY);

  expect(attemptMinutes).toEqual([0, 1, 6, 21]);
});

it('retries at the next launch after the last delay', async () => {
  const {platform, attemptMinutes} = await startFailingQueue();
  await jest.advanceTimersByTimeAsync(60 * MS_PER_MINUTE);

  const nextLaunch = createAppServices(platform, [reportSyncTask]);
  await nextLaunch.sync.run('launch');
  await nextLaunch.jobs.waitUntilIdle();

  expect(attemptMinutes).toEqual([0, 1, 6, 21, 60]);
});

it('keeps the schedule when an additional attempt fails', async () => {
  const {queue, attemptMinutes} = await startFailingQueue();
  await jest.advanceTimersByTimeAsync(2 * MS_PER_MINUTE);

  await queue.send();
  await jest.advanceTimersByTimeAsync(MS_PER_DAY);

  expect(attemptMinutes).toEqual([0, 1, 2, 6, 21]);
});

it('restarts the backoff on reconnection', async () => {
  const {platform, queue, attemptMinutes} = await startFailingQueue();
  await jest.advanceTimersByTimeAsync(10 * MS_PER_MINUTE);

  platform.connectivity.setConnected(false);
  platform.connectivity.setConnected(true);
  await queue.send();
  await jest.advanceTimersByTimeAsync(MS_PER_DAY);

  expect(attemptMinutes).toEqual([0, 1, 6, 10, 11, 16, 31]);
});

it('restarts the backoff for a new report', async () => {
  const {queue, attemptMinutes} = await startFailingQueue();
  await jest.advanceTimersByTimeAsync(60 * MS_PER_MINUTE);

  queue.enqueue(buildUuid(), buildReportValues());
  await queue.send();
  await jest.advanceTimersByTimeAsync(MS_PER_MINUTE);

  expect(attemptMinutes.at(-1)).toBe(61);
});

it('cancels the pending retry when it is stopped', async () => {
  const {attemptMinutes, stopRetries} = await startFailingQueue();

  stopRetries();
  await jest.advanceTimersByTimeAsync(MS_PER_DAY);

  expect(attemptMinutes).toEqual([0]);
});
