import type {SyncPage} from '@townbell/domain/sync/syncPage';
import {
  buildEvent,
  buildNewsItem,
  buildOffer,
  buildPlace,
  buildRoute,
  TEST_NOW,
} from '@townbell/domain/testing/builders';

import {createI18n} from '../../locales/createI18n';
import {createTestServices} from '../../testing/testPlatform';
import {searchContent} from './searchContent';
import {getSearchIndex} from './searchIndex';

async function searchGroups(
  content: Partial<SyncPage>,
  query: string,
  locale = 'en',
) {
  const {platform} = await createTestServices({content});
  const index = getSearchIndex(platform.database, createI18n(locale).t);
  return searchContent(index, query, TEST_NOW);
}

async function searchTitles(
  content: Partial<SyncPage>,
  query: string,
  locale?: string,
) {
  const groups = await searchGroups(content, query, locale);
  return groups.flatMap(group => group.entries.map(entry => entry.title));
}

it('groups the matches by type', async () => {
  const content = {
    places: [buildPlace({name: 'Castle'})],
    events: [buildEvent({title: 'Castle concert'})],
    news: [buildNewsItem({title: 'Castle reopens'})],
    routes: [buildRoute({name: 'Castle loop'})],
    offers: [buildOffer({title: 'Castle supper'})],
  };

  const groups = await searchGroups(content, 'castle');

  expect(groups.map(group => group.type)).toEqual([
    'place',
    'event',
    'news',
    'route',
    'offer',
  ]);
});

it.each(['BUCHEREI', 'buecherei', 'Bücher'])(
  'finds "Bücherei" with %j',
  async query => {
    const content = {places: [buildPlace({name: 'Bücherei'})]};

    expect(await searchTitles(content, query)).toEqual(['Bücherei']);
  },
);

it.each([
  ['en', 'food'],
  ['de', 'essen'],
])('matches the %s category name %j', async (locale, query) => {
  const places = [
    buildPlace({name: 'Roma', category: 'gastronomy'}),
    buildPlace({name: 'Castle', category: 'sight'}),
  ];

  expect(await searchTitles({places}, query, locale)).toEqual(['Roma']);
});

it('matches the type of a route', async () => {
  const routes = [
    buildRoute({name: 'Valley', type: 'cycling'}),
    buildRoute({type: 'hiking'}),
  ];

  expect(await searchTitles({routes}, 'cycling')).toEqual(['Valley']);
});

it('finds an event by the name of its place', async () => {
  const place = buildPlace({name: 'Old mill'});
  const events = [buildEvent({title: 'Concert', placeId: place.id})];

  expect(await searchTitles({places: [place], events}, 'mill concert')).toEqual(
    ['Concert'],
  );
});

it('ranks a title prefix first, then a title match, then an address match', async () => {
  const places = [
    buildPlace({name: 'Bakery', address: 'Mill Lane 1'}),
    buildPlace({name: 'Café at the mill'}),
    buildPlace({name: 'Mill museum'}),
  ];

  expect(await searchTitles({places}, 'mill')).toEqual([
    'Mill museum',
    'Café at the mill',
    'Bakery',
  ]);
});

it('omits an event that has ended', async () => {
  const events = [
    buildEvent({
      startsAt: '2027-05-12T08:00:00.000Z',
      endsAt: TEST_NOW.toISOString(),
    }),
  ];

  expect(await searchTitles({events}, 'concert')).toEqual([]);
});

it('omits an offer that has not started', async () => {
  const offers = [buildOffer({startsAt: '2027-05-13T08:00:00.000Z'})];

  expect(await searchTitles({offers}, 'coffee')).toEqual([]);
});
