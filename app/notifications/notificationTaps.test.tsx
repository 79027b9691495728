import {screen} from '@testing-library/react-native';
import {buildNewsItem} from '@townbell/domain/testing/builders';

import {navigationRef} from '../navigation/navigationRef';
import {renderApp, renderScreen} from '../testing/renderScreen';

async function tapNotification(platform, target) {
  await platform.notifications.display({
    id: 'tapped',
    channel: 'news',
    title: 'Title',
    body: 'Body',
    target,
  });
  platform.notifications.tapNotification('tapped');
}

function getRouteNames() {
  return navigationRef.getRootState().routes.map(({name}) => name);
}

it.each([
  ['news', {name: 'NewsDetail', params: {newsId: 'id-1'}}],
  ['event', {name: 'EventDetail', params: {eventId: 'id-1'}}],
  ['offer', {name: 'OfferDetail', params: {offerId: 'id-1'}}],
  ['report', {name: 'MyReports'}],
])('opens a target of type %s', async (type, expectedRoute) => {
  const {platform, runAndSettle} = await renderApp();

  await runAndSettle(() => tapNotification(platform, {type, targetId: 'id-1'}));

  expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
});

it('opens the target of the tap that launched the app', async () => {
  await renderApp({
    setUp: ({platform}) =>
      tapNotification(platform, {type: 'report', targetId: 'id-1'}),
  });

  expect(getRouteNames()).toEqual(['Tabs', 'MyReports']);
});

it('fetches a news item that has not synced', async () => {
  const newsItem = buildNewsItem({title: 'Bridge closed'});
  const {platform, server, runAndSettle} = await renderApp();
  server.stubRoute('GET /content/news/:id', {body: newsItem});

  await runAndSettle(() =>
    tapNotification(platform, {type: 'news', targetId: newsItem.id}),
  );

  expect(
    await screen.findByRole('heading', {name: 'Bridge closed'}),
  ).toBeOnTheScreen();
});

it('leaves Home behind the target, whichever screens were open', async () => {
  const {platform, runAndSettle} = await renderScreen('Events');
  await runAndSettle(() => navigationRef.navigate('NewsList'));
  await runAndSettle(() =>
    tapNotification(platform, {type: 'report', targetId: 'id-1'}),
  );

  await runAndSettle(() => navigationRef.goBack());

  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

it('asks before it closes a filled form', async () => {
  const {platform, user, runAndSettle} = await renderScreen(
    'NewsEditor',
    undefined,
    {
      signedInAs: 'staff',
    },
  );
  await user.paste(screen.getByLabelText('Title'), 'Unsaved');

  await runAndSettle(() =>
    tapNotification(platform, {type: 'report', targetId: 'id-1'}),
  );

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  expect(getRouteNames()).toEqual(['Tabs', 'NewsEditor']);
});

it('keeps the text typed in the Report tab', async () => {
  const {platform, user, runAndSettle} = await renderScreen('Report');
  await user.paste(screen.getByLabelText('Description'), 'A broken bench');
  await runAndSettle(() =>
    tapNotification(platform, {type: 'report', targetId: 'id-1'}),
  );

  await runAndSettle(() => navigationRef.goBack());
  await runAndSettle(() => navigationRef.navigate('Tabs', {screen: 'Report'}));

  expect(screen.getByDisplayValue('A broken bench')).toBeOnTheScreen();
});

it('closes a sheet that would cover the target', async () => {
  const {platform, user, runAndSettle} = await renderScreen('More');
  await user.press(screen.getByRole('button', {name: /^Language/}));

  await runAndSettle(() =>
    tapNotification(platform, {type: 'report', targetId: 'id-1'}),
  );

  expect(
    screen.queryByText('Deutsch', {includeHiddenElements: true}),
  ).not.toBeOnTheScreen();
});
