import {screen} from '@testing-library/react-native';
import {buildEvent, buildNewsItem} from '@townbell/domain/testing/builders';

import {navigationRef} from '../../navigation/navigationRef';
import {renderApp} from '../../testing/renderScreen';

function buildDailyNews(itemCount: number) {
  return Array.from({length: itemCount}, (_, index) =>
    buildNewsItem({
      title: `Item ${index + 1}`,
      publishedAt: new Date(Date.UTC(2027, 4, 12 - index)).toISOString(),
    }),
  );
}

function getTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map(text => text.props.children);
}

it('shows the town’s name and date', async () => {
  await renderApp({now: new Date('2027-05-12T22:30:00.000Z')});

  expect(screen.getByRole('heading', {name: 'Lindenbrück'})).toBeOnTheScreen();
  expect(screen.getByText('Thursday, 13 May')).toBeOnTheScreen();
});

it('shows the latest 10 news items, newest first', async () => {
  const news = buildDailyNews(12);

  await renderApp({content: {news}});

  expect(getTexts(/^Item \d+$/)).toEqual(
    news.slice(0, 10).map(item => item.title),
  );
});

it('leads to the list of all news', async () => {
  const {user} = await renderApp({content: {news: buildDailyNews(1)}});

  await user.press(screen.getByRole('button', {name: 'See all: News'}));

  expect(await screen.findByRole('button', {name: /Item 1/})).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute().name).toBe('NewsList');
});

it('shows the next three events that are not cancelled', async () => {
  const events = [1, 2, 3, 4, 5].map(number =>
    buildEvent({
      title: `Show ${number}`,
      startsAt: `2027-05-12T1${number}:00:00.000Z`,
      isCancelled: number === 2,
    }),
  );

  await renderApp({content: {events}});

  expect(getTexts(/^Show \d$/)).toEqual(['Show 1', 'Show 3', 'Show 4']);
});

describe('a warning that is older than the latest 10 news items', () => {
  const warning = buildNewsItem({
    title: 'High water',
    publishedAt: '2027-04-01T08:00:00.000Z',
    warningExpiresAt: '2027-05-12T11:00:00.000Z',
  });
  const content = {news: [...buildDailyNews(10), warning]};

  it('opens from its banner', async () => {
    const {user} = await renderApp({content});

    await user.press(screen.getByRole('button', {name: /High water/}));

    expect(navigationRef.getCurrentRoute().params).toEqual({
      newsId: warning.id,
    });
  });

  it('disappears at its expiry without a connection', async () => {
    const {platform, services, runAndSettle} = await renderApp({
      content,
      isConnected: false,
    });

    platform.clock.setNow(new Date(warning.warningExpiresAt));
    await runAndSettle(services.minuteClock.refresh);

    expect(screen.queryByText('High water')).not.toBeOnTheScreen();
  });
});
