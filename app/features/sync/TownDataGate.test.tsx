import {act, screen} from '@testing-library/react-native';
import {buildPlace} from '@townbell/domain/testing/builders';

import {createDeferred} from '../../testing/createDeferred';
import {renderApp} from '../../testing/renderScreen';

function renderFreshInstall() {
  return renderApp({
    content: null,
    setUp: ({server}) => server.stubRoute('GET /sync', 'unreachable'),
  });
}

it('asks for one connection on a fresh install', async () => {
  await renderApp({content: null, isConnected: false});

  expect(
    screen.getByText('Connect once to download town data'),
  ).toBeOnTheScreen();
});

it('names an unreachable server as the cause', async () => {
  await renderFreshInstall();

  expect(screen.getByText(/server can’t be reached/)).toBeOnTheScreen();
});

it('shows the town after a successful retry', async () => {
  const {server, user} = await renderFreshInstall();
  server.publish();
  server.stubRoute('GET /sync', server.answerSyncRequest);

  await user.press(screen.getByRole('button', {name: 'Try again'}));

  expect(
    await screen.findByRole('heading', {name: 'Lindenbrück'}),
  ).toBeOnTheScreen();
});

it('counts the entries of the first download', async () => {
  const {server, services, runAndSettle} = await renderFreshInstall();
  const secondResponse = createDeferred();
  server.publish({places: [buildPlace(), buildPlace()]});
  server.publish();
  server.stubRoute('GET /sync', request =>
    request.query.since
      ? secondResponse.promise
      : server.answerSyncRequest(request),
  );

  act(() => void services.sync.run('manual'));

  expect(await screen.findByText('2 entries downloaded')).toBeOnTheScreen();
  await runAndSettle(() => secondResponse.resolve('unreachable'));
});
