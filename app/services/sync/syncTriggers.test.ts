import {buildPlace} from '@townbell/domain/testing/builders';

import {createTestPlatform} from '../../testing/testPlatform';
import {createAppServices} from '../appServices';
import {startSyncTriggers, SYNC_INTERVAL_MS} from './startSyncTriggers';

async function createServicesWithTask(task, options) {
  const {platform, server} = await createTestPlatform(options);
  return {platform, server, services: createAppServices(platform, [task])};
}

afterEach(() => jest.useRealTimers());

it('syncs on launch, foreground, reconnection and every six hours, until stopped', async () => {
  const onTrigger = jest.fn();
  const {platform, services} = await createServicesWithTask({onTrigger});
  jest.useFakeTimers();
  function simulateEveryTrigger() {
    platform.lifecycle.setForeground(false);
    platform.lifecycle.setForeground(true);
    platform.connectivity.setConnected(false);
    platform.connectivity.setConnected(true);
    jest.advanceTimersByTime(SYNC_INTERVAL_MS);
  }

  const stopTriggers = startSyncTriggers(services);
  simulateEveryTrigger();
  stopTriggers();
  simulateEveryTrigger();

  expect(onTrigger.mock.calls.map(([, trigger]) => trigger)).toEqual([
    'launch',
    'foreground',
    'reconnection',
    'timer',
  ]);
});

it('passes the result of a failed download to afterSync', async () => {
  const afterSync = jest.fn();
  const {services} = await createServicesWithTask(
    {afterSync},
    {isConnected: false},
  );

  await services.sync.run('push');
  await services.jobs.waitUntilIdle();

  expect(afterSync.mock.calls[0][1]).toEqual({
    trigger: 'push',
    hasChanges: false,
    failure: 'unreachable',
  });
});

it('reports the error of a task without failing the download', async () => {
  const error = new Error('task failed');
  const {services, server} = await createServicesWithTask({
    onTrigger: () => Promise.reject(error),
  });
  const errorListener = jest.fn();
  services.jobs.subscribeToErrors(errorListener);
  server.publish({places: [buildPlace()]});

  const result = await services.sync.run('manual');

  expect(result).toEqual({hasChanges: true, failure: null});
  expect(errorListener.mock.calls).toEqual([[error]]);
});
