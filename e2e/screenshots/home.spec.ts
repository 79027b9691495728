import {test} from '../support/test';

test.describe('demo town', () => {
  test.use({townContent: 'demo'});

  test('Home and its sync states', async ({phone, capture}) => {
    await phone.open({permissions: {location: 'granted'}});
    await capture('home');
    await capture('home-full', {height: 2600});

    await phone.network.drop('/sync');
    await phone.sync();
    await capture('home-unreachable');

    await phone.goOffline();
    await capture('home-offline');
  });

  test('news', async ({town, phone, capture}) => {
    await town.deleteItem('route', 'old-town-walk');
    await phone.open();
    await phone.navigate('NewsList');
    await capture('news-list');

    await phone.navigate('NewsDetail', {newsId: 'bridge-festival'});
    await capture('news-detail', {height: 1500});

    await phone.navigate('NewsDetail', {newsId: 'high-water'});
    await capture('news-detail-warning');

    await phone.navigate('NewsDetail', {newsId: 'budget'});
    await capture('news-detail-without-image');
  });

  test('events', async ({phone, page, capture}) => {
    await phone.open();
    await phone.openTab('Events');
    await capture('events', {height: 1500});

    await page.getByRole('button', {name: /Choose a month/}).click();
    await capture('events-month-picker');
    await page.getByRole('radio', {name: /June 2027/}).click();

    await phone.navigate('EventDetail', {eventId: 'castle-jazz'});
    await capture('event-detail');

    await phone.navigate('EventDetail', {eventId: 'bridge-festival'});
    await capture('event-detail-multi-day');

    await phone.navigate('EventDetail', {eventId: 'river-walk'});
    await capture('event-detail-cancelled');
  });

  test('search', async ({phone, page, capture}) => {
    await phone.open();
    await phone.navigate('Search');
    await capture('search-suggestions');

    await page.getByRole('searchbox').fill('castle');
    await capture('search-results', {height: 1500});

    await page.getByRole('searchbox').fill('zeppelin');
    await capture('search-no-results');
  });
});

test('a town without content', async ({phone, capture}) => {
  await phone.open();
  await capture('home-empty');

  await phone.openTab('Events');
  await capture('events-empty');

  await phone.navigate('NewsList');
  await capture('news-list-empty');
});

test('first download', async ({phone, page, capture}) => {
  await phone.open({isConnected: false});
  await phone.network.stall('/sync');
  await phone.goOnline();
  await page.getByText('Downloading town data').waitFor();

  await capture('first-download');
});

test('failed first download', async ({phone, capture}) => {
  await phone.open({isConnected: false});
  await phone.network.drop('/sync');
  await phone.goOnline();

  await capture('first-download-unreachable');
});
