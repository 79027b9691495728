import {buildNewsItem, buildPlace} from '@townbell/domain/testing/builders';

import {createTestServices, TEST_API_URL} from '../../testing/testPlatform';
import {THUMBNAIL_DIRECTORY} from './thumbnailStore';

const place = buildPlace({photoUrls: ['/media/front', '/media/garden']});

async function syncAndListFiles({services, platform}) {
  await services.sync.run('manual');
  await services.jobs.waitUntilIdle();
  const files = await platform.files.listFiles(THUMBNAIL_DIRECTORY);
  return files.map(file => file.path).sort();
}

it('downloads each thumbnail once', async () => {
  const context = await createTestServices();
  const download = jest.spyOn(context.platform.files, 'download');
  context.server.publish({
    places: [place],
    news: [buildNewsItem({imageUrl: '/media/garden'})],
  });

  await syncAndListFiles(context);
  context.server.publish({places: [place]});
  await syncAndListFiles(context);

  expect(download.mock.calls.map(([url]) => url)).toEqual([
    `${TEST_API_URL}/media/garden?size=thumbnail`,
    `${TEST_API_URL}/media/front?size=thumbnail`,
  ]);
});

it('removes only the thumbnails that no item uses', async () => {
  const context = await createTestServices({
    content: {
      places: [place],
      news: [buildNewsItem({imageUrl: '/media/garden'})],
    },
  });
  context.server.publish({deletedItems: [{type: 'place', id: place.id}]});

  expect(await syncAndListFiles(context)).toEqual(['thumbnails/garden']);
  expect(context.services.thumbnails.getStoredUri('/media/front')).toBeNull();
});

it('retries a failed download after a sync without changes', async () => {
  const context = await createTestServices();
  context.server.publish({places: [place]});
  context.platform.files.failWrites();
  expect(await syncAndListFiles(context)).toEqual([]);

  context.platform.files.restoreWrites();

  expect(await syncAndListFiles(context)).toEqual([
    'thumbnails/front',
    'thumbnails/garden',
  ]);
});
