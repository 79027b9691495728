import {buildNewsItem} from '@townbell/domain/testing/builders';
import {sql} from 'drizzle-orm';

import {createTestPlatform} from '../testing/testPlatform';
import {getAppServices} from './getAppServices';
import {runBackgroundTask} from './runBackgroundTask';

it('stores content and thumbnails before it resolves', async () => {
  const {platform, server} = await createTestPlatform({content: null});
  server.publish({news: [buildNewsItem({imageUrl: '/media/river'})]});
  platform.lifecycle.setForeground(false);

  expect(await runBackgroundTask(platform)).toBe('success');
  expect(
    getAppServices(platform).thumbnails.getStoredUri('/media/river'),
  ).not.toBeNull();
});

it('fails without a connection', async () => {
  const {platform} = await createTestPlatform({isConnected: false});

  expect(await runBackgroundTask(platform)).toBe('failed');
});

it('fails without rejecting when the database cannot be migrated', async () => {
  const {platform} = await createTestPlatform();
  platform.database.run(sql`pragma user_version = 999`);

  expect(await runBackgroundTask(platform)).toBe('failed');
});
