import {fireEvent, screen} from '@testing-library/react-native';
import {buildNewsItem} from '@townbell/domain/testing/builders';
import {RefreshControl} from 'react-native';

import {createDeferred} from '../../testing/createDeferred';
import {renderApp} from '../../testing/renderScreen';

const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);
const pullToRefresh = () => fireEvent(getRefreshControl(), 'refresh');

it('shows new content after a pull to refresh', async () => {
  const {server, runAndSettle} = await renderApp();
  server.publish({news: [buildNewsItem({title: 'The pool opens'})]});

  await runAndSettle(pullToRefresh);

  expect(screen.getByText('The pool opens')).toBeOnTheScreen();
});

it('shows the indicator until the sync has finished', async () => {
  const {server, runAndSettle} = await renderApp();
  const response = createDeferred();
  server.stubRoute('GET /sync', async request => {
    await response.promise;
    return server.answerSyncRequest(request);
  });

  pullToRefresh();
  expect(getRefreshControl().props.refreshing).toBe(true);
  await runAndSettle(response.resolve);

  expect(getRefreshControl().props.refreshing).toBe(false);
});

it('reports a failed refresh with a toast', async () => {
  const {runAndSettle} = await renderApp({isConnected: false});

  await runAndSettle(pullToRefresh);

  expect(
    await screen.findByText('Can’t reach the town’s server'),
  ).toBeOnTheScreen();
});
