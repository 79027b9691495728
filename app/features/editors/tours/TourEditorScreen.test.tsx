import {fireEvent, screen} from '@testing-library/react-native';
import {buildTour} from '@townbell/domain/testing/builders';

import {pressButton, replaceText} from '../../../testing/formActions';
import {renderScreen} from '../../../testing/renderScreen';
import {buildErrorResponse} from '../../../testing/stubServer';

const GATE = {id: 'gate', title: 'Gate', imageUrl: '/media/gate', hotspots: []};
const YARD = {id: 'yard', title: 'Yard', imageUrl: '/media/yard', hotspots: []};
const TOUR = buildTour({id: 'castle', scenes: [GATE, YARD]});

async function renderEditor() {
  const result = await renderScreen(
    'TourEditor',
    {tourId: 'castle'},
    {
      signedInAs: 'staff',
      setUp({server}) {
        server.stubRoute('GET /tours/castle', {body: TOUR});
        server.stubRoute('PATCH /tours/castle', {body: TOUR});
      },
    },
  );
  async function saveScenes() {
    await pressButton(result.user, 'Save');
    await screen.findByText('Saved');
    return (
      result.server.getRequests('PATCH /tours/castle')[0]?.body as {
        scenes: unknown[];
      }
    ).scenes;
  }
  return {...result, saveScenes};
}

it('places a hotspot where the viewer is tapped', async () => {
  const {user, saveScenes} = await renderEditor();

  await pressButton(user, 'Hotspots of Gate (0)');
  fireEvent(
    screen.getByTestId('WebView'),
    'message',
    JSON.stringify({type: 'press', yaw: 42, pitch: -7}),
  );
  await pressButton(user, 'Close');

  expect(await saveScenes()).toEqual([
    {...GATE, hotspots: [{yaw: 42, pitch: -7, targetSceneId: 'yard'}]},
    YARD,
  ]);
});

it('places a hotspot with buttons alone', async () => {
  const {user, saveScenes} = await renderEditor();

  await pressButton(user, 'Hotspots of Gate (0)');
  await pressButton(user, /Add hotspot/);
  await pressButton(user, 'Move right');
  await pressButton(user, 'Move down');
  await pressButton(user, 'Close');

  expect(await saveScenes()).toEqual([
    {...GATE, hotspots: [{yaw: 10, pitch: -5, targetSceneId: 'yard'}]},
    YARD,
  ]);
});

it('keeps a typed title with its scene when the order changes', async () => {
  const {user, saveScenes} = await renderEditor();

  await replaceText(user, 'Title of scene 2', 'Courtyard');
  await pressButton(user, 'Move Courtyard up');

  expect(await saveScenes()).toEqual([{...YARD, title: 'Courtyard'}, GATE]);
});

it('removes a scene after a confirmation', async () => {
  const {user, saveScenes} = await renderEditor();

  await pressButton(user, 'Remove Gate');
  await pressButton(user, 'Remove');

  expect(await saveScenes()).toEqual([YARD]);
});

it('explains that an ordinary photo is no panorama', async () => {
  const {user, server, platform} = await renderEditor();
  jest.spyOn(platform.files, 'appendUpload').mockResolvedValue();
  server.stubRoute(
    'POST /media',
    buildErrorResponse('validation_failed', {file: {code: 'invalid'}}),
  );
  platform.photos.selectPhotos({});

  await pressButton(user, /Add 360° photos/);

  expect(await screen.findByText(/This is not a 360° photo/)).toBeOnTheScreen();
});
