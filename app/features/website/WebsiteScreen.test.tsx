import {fireEvent, screen} from '@testing-library/react-native';

import {navigationRef} from '../../navigation/navigationRef';
import {renderScreen} from '../../testing/renderScreen';

const SECOND_PAGE = {url: 'https://town.example/waste', canGoBack: true};
const getWebView = () => screen.getByTestId('WebView');

it('shows the progress until the page has loaded', async () => {
  await renderScreen('Website');

  fireEvent(getWebView(), 'progress', 0.4);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 40});

  fireEvent(getWebView(), 'progress', 1);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

it('goes back in the page history on the action that Android Back dispatches', async () => {
  const {webViewHandle, runAndSettle} = await renderScreen('Website');
  fireEvent(getWebView(), 'navigation', SECOND_PAGE);

  await runAndSettle(() => navigationRef.goBack());

  expect(webViewHandle.goBack).toHaveBeenCalledTimes(1);
  expect(navigationRef.getCurrentRoute().name).toBe('Website');
});

it('reloads the page', async () => {
  const {user, webViewHandle} = await renderScreen('Website');

  await user.press(screen.getByRole('button', {name: 'Reload page'}));

  expect(webViewHandle.reload).toHaveBeenCalledTimes(1);
});

it('retries the last page after a failure', async () => {
  const {user} = await renderScreen('Website');
  fireEvent(getWebView(), 'navigation', SECOND_PAGE);
  fireEvent(getWebView(), 'error');

  await user.press(screen.getByRole('button', {name: 'Try again'}));

  expect(getWebView().props.source).toEqual({url: SECOND_PAGE.url});
});

it('keeps an open page below the notice when the connection ends', async () => {
  const {platform, runAndSettle} = await renderScreen('Website');

  await runAndSettle(() => platform.connectivity.setConnected(false));

  expect(screen.getByText(/Other pages need a connection/)).toBeOnTheScreen();
  expect(getWebView()).toBeOnTheScreen();
});

it('hands no blocked scheme to the system', async () => {
  const {platform, runAndSettle} = await renderScreen('Website');

  await runAndSettle(() =>
    expect(getWebView().props.shouldLoadUrl('intent://scan')).toBe(false),
  );

  expect(platform.linking.openedUrls).toEqual([]);
});

it('says where the website opened when its first page redirects to another site', async () => {
  const {platform, runAndSettle} = await renderScreen('Website');

  await runAndSettle(() =>
    getWebView().props.shouldLoadUrl('https://county.example/'),
  );

  expect(platform.linking.openedUrls).toEqual(['https://county.example/']);
  expect(screen.getByText('Opened in your browser')).toBeOnTheScreen();
});

it('keeps a loaded page when a link opens another site', async () => {
  const {runAndSettle} = await renderScreen('Website');
  fireEvent(getWebView(), 'progress', 1);

  await runAndSettle(() =>
    getWebView().props.shouldLoadUrl('https://county.example/'),
  );

  expect(getWebView()).toBeOnTheScreen();
});
