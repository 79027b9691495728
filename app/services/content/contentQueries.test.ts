import {buildNewsItem, buildPlace} from '@townbell/domain/testing/builders';

import {createTestPlatform} from '../../testing/testPlatform';
import {getLatestNews, getPlaceSummaries} from './contentQueries';

it('returns the latest news first, up to the limit', async () => {
  const news = ['02', '03', '01'].map(day =>
    buildNewsItem({id: day, publishedAt: `2027-05-${day}T08:00:00.000Z`}),
  );
  const {platform} = await createTestPlatform({content: {news}});

  expect(getLatestNews(platform.database, 2).map(item => item.id)).toEqual([
    '03',
    '02',
  ]);
});

it('returns a place summary with its search key and first photo', async () => {
  const place = buildPlace({
    name: 'Bücherei',
    photoUrls: ['/media/a', '/media/b'],
  });
  const {platform} = await createTestPlatform({content: {places: [place]}});

  const {id, name, category, address, lat, lon} = place;
  expect(getPlaceSummaries(platform.database)).toEqual([
    {
      id,
      name,
      category,
      address,
      lat,
      lon,
      searchKey: 'bucherei buecherei',
      imageUrl: '/media/a',
    },
  ]);
});
