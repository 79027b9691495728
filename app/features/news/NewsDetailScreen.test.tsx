import {screen} from '@testing-library/react-native';
import {
  buildEvent,
  buildNewsItem,
  buildOffer,
  buildPlace,
  buildRoute,
  buildTour,
  TEST_NOW,
} from '@townbell/domain/testing/builders';

import {navigationRef} from '../../navigation/navigationRef';
import {renderScreen} from '../../testing/renderScreen';

const targets = {
  places: [buildPlace({id: 'target', name: 'Old mill'})],
  events: [buildEvent({id: 'target', title: 'Mill day'})],
  routes: [buildRoute({id: 'target', name: 'Mill walk'})],
  tours: [buildTour({id: 'target', name: 'Mill tour'})],
  offers: [
    buildOffer({id: 'target', title: 'Mill bread'}),
    buildOffer({id: 'expired', endsAt: TEST_NOW.toISOString()}),
  ],
};

function renderNews(overrides, options = {}) {
  const newsItem = buildNewsItem(overrides);
  return renderScreen(
    'NewsDetail',
    {newsId: newsItem.id},
    {content: {...targets, news: [newsItem]}, ...options},
  );
}

it.each([
  ['place', 'Old mill', 'PlaceDetail'],
  ['event', 'Mill day', 'EventDetail'],
  ['route', 'Mill walk', 'RouteDetail'],
  ['tour', 'Mill tour', 'TourView'],
  ['offer', 'Mill bread', 'OfferDetail'],
])(
  'opens a linked %s from a button that names it',
  async (targetType, name, routeName) => {
    const {user} = await renderNews({
      links: [{targetType, targetId: 'target'}],
    });

    await user.press(await screen.findByRole('button', {name}));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: routeName,
      params: {[`${targetType}Id`]: 'target'},
    });
  },
);

it('shows a missing target as no longer available while the server is unreachable', async () => {
  await renderNews(
    {links: [{targetType: 'event', targetId: 'deleted'}]},
    {
      isConnected: false,
      setUp: ({server}) =>
        server.stubRoute('GET /content/:type/:id', 'unreachable'),
    },
  );

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

it('shows an expired offer as no longer available', async () => {
  await renderNews({links: [{targetType: 'offer', targetId: 'expired'}]});

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

it('opens a web address of the body', async () => {
  const {user, platform} = await renderNews({
    body: 'Apply at www.town.example/forms.',
  });

  await user.press(screen.getByRole('link', {name: 'www.town.example/forms'}));

  expect(platform.linking.openedUrls).toEqual([
    'https://www.town.example/forms',
  ]);
});

it('says that a warning has expired', async () => {
  await renderNews({warningExpiresAt: '2027-05-12T08:00:00.000Z'});

  expect(
    screen.getByText('This warning expired on 12 May, 10:00.'),
  ).toBeOnTheScreen();
});
