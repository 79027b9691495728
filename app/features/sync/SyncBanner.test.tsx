import {act, screen} from '@testing-library/react-native';
import {buildNewsItem} from '@townbell/domain/testing/builders';

import {createDeferred} from '../../testing/createDeferred';
import {renderApp} from '../../testing/renderScreen';
import {buildErrorResponse} from '../../testing/stubServer';

const now = new Date('2027-05-12T06:14:00.000Z');

function renderWithSyncResponse(response) {
  return renderApp({
    now,
    setUp: ({server}) => server.stubRoute('GET /sync', response),
  });
}

it('shows the time of the last sync', async () => {
  await renderApp({now});

  expect(screen.getByText('Updated 12 May, 08:14')).toBeOnTheScreen();
});

it('shows the age of the data when offline', async () => {
  await renderApp({now, isConnected: false});

  expect(
    screen.getByText('Offline – data from 12 May, 08:14'),
  ).toBeOnTheScreen();
});

it('tells an unreachable server from a missing connection', async () => {
  await renderWithSyncResponse('unreachable');

  expect(screen.getByText('Can’t reach the town’s server')).toBeOnTheScreen();
});

it('reports a server error', async () => {
  await renderWithSyncResponse(buildErrorResponse('internal_error'));

  expect(screen.getByText(/^Update failed/)).toBeOnTheScreen();
});

it('reports a full disk', async () => {
  const {platform, server, services, runAndSettle} = await renderApp();
  server.publish({news: [buildNewsItem()]});
  platform.database.failWrites();

  await runAndSettle(() => services.sync.run('manual'));

  expect(screen.getByText(/^Not enough storage/)).toBeOnTheScreen();
});

it('recovers after a retry', async () => {
  const {server, user} = await renderWithSyncResponse('unreachable');
  server.stubRoute('GET /sync', server.answerSyncRequest);

  await user.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByText(/^Updated/)).toBeOnTheScreen();
});

it('keeps the stored news on screen during a slow sync', async () => {
  const {server, services, runAndSettle} = await renderApp({
    content: {news: [buildNewsItem()]},
  });
  const response = createDeferred();
  server.stubRoute('GET /sync', () => response.promise);

  act(() => void services.sync.run('timer'));

  expect(screen.getByText('Updating…')).toBeOnTheScreen();
  expect(screen.getByText('River path reopens')).toBeOnTheScreen();
  await runAndSettle(() => response.resolve('unreachable'));
});
