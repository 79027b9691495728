import {fireEvent, screen} from '@testing-library/react-native';
import {buildTour} from '@townbell/domain/testing/builders';

import {renderScreen} from '../../testing/renderScreen';
import {TEST_API_URL} from '../../testing/testPlatform';

const tour = buildTour({
  scenes: [
    {
      id: 'square',
      title: 'Square',
      imageUrl: '/media/square',
      hotspots: [{yaw: 10, pitch: -5, targetSceneId: 'garden'}],
    },
    {id: 'garden', title: '', imageUrl: '/media/garden', hotspots: []},
  ],
});
const FIRST_IMAGE_URL = `${TEST_API_URL}/media/square`;

function renderTour(options = {}) {
  return renderScreen(
    'TourView',
    {tourId: tour.id},
    {content: {tours: [tour]}, ...options},
  );
}

function postViewerEvent(event) {
  fireEvent(screen.getByTestId('WebView'), 'message', JSON.stringify(event));
}

it('opens from the list of tours', async () => {
  const {user} = await renderScreen('TourList', undefined, {
    content: {tours: [tour]},
  });

  await user.press(screen.getByRole('button', {name: /Old town/}));

  expect(
    await screen.findByRole('heading', {name: 'Square'}),
  ).toBeOnTheScreen();
});

it('posts the first scene once the page is ready', async () => {
  const {webViewHandle} = await renderTour();

  postViewerEvent({type: 'ready'});

  expect(
    webViewHandle.postMessage.mock.calls.map(([message]) =>
      JSON.parse(message),
    ),
  ).toEqual([
    {
      imageUrl: FIRST_IMAGE_URL,
      hotspots: [{yaw: 10, pitch: -5, label: 'Scene 2'}],
    },
  ]);
});

it('changes the scene with its button', async () => {
  const {user} = await renderTour();

  await user.press(screen.getByRole('radio', {name: 'Scene 2'}));

  expect(screen.getByRole('heading', {name: 'Scene 2'})).toBeOnTheScreen();
});

it('keeps loading when the previous scene’s image arrives late', async () => {
  await renderTour();
  postViewerEvent({type: 'hotspotPress', index: 0});

  postViewerEvent({type: 'load', imageUrl: FIRST_IMAGE_URL});

  expect(screen.getByText('Loading the panorama…')).toBeOnTheScreen();
});

it('loads again after a failure', async () => {
  const {user} = await renderTour();
  postViewerEvent({type: 'error', imageUrl: FIRST_IMAGE_URL});

  await user.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByTestId('WebView')).toBeOnTheScreen();
});

it('shows "Available online" without a connection', async () => {
  await renderTour({isConnected: false});

  expect(screen.getByText('Available online')).toBeOnTheScreen();
});

it('starts loading when the connection returns', async () => {
  const {platform, runAndSettle} = await renderTour({isConnected: false});

  await runAndSettle(() => platform.connectivity.setConnected(true));

  expect(screen.getByTestId('WebView')).toBeOnTheScreen();
});

it('keeps a loaded scene when the connection drops', async () => {
  const {platform, runAndSettle} = await renderTour();
  postViewerEvent({type: 'load', imageUrl: FIRST_IMAGE_URL});

  await runAndSettle(() => platform.connectivity.setConnected(false));

  expect(screen.getByTestId('WebView')).toBeOnTheScreen();
});
