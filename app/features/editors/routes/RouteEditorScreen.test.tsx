import {screen} from '@testing-library/react-native';
import {buildRoute} from '@townbell/domain/testing/builders';

import {pressButton, replaceText} from '../../../testing/formActions';
import {renderScreen} from '../../../testing/renderScreen';

const GPX_READING = {status: 'succeeded', route: buildRoute(), warnings: []};

async function renderEditor(reading: object = GPX_READING) {
  const result = await renderScreen('RouteEditor', undefined, {
    signedInAs: 'staff',
  });
  result.server.stubRoute('POST /imports/gpx', {body: reading});
  jest.spyOn(result.platform.files, 'appendUpload').mockResolvedValue();
  result.platform.documents.selectDocument({
    uri: 'file:///walk.gpx',
    name: 'walk.gpx',
    mimeType: 'text/xml',
    sizeBytes: 900,
  });
  return result;
}

it('asks for a track', async () => {
  const {user} = await renderEditor();

  await pressButton(user, 'Save');

  expect(
    await screen.findByText('Choose a GPX file with the track'),
  ).toBeOnTheScreen();
});

it('takes the name from the file', async () => {
  const {user} = await renderEditor();

  await pressButton(user, /Choose a GPX file/);

  expect(await screen.findByDisplayValue('River walk')).toBeOnTheScreen();
});

it('keeps a name that was typed before the upload', async () => {
  const {user} = await renderEditor();

  await replaceText(user, 'Name', 'Mill trail');
  await pressButton(user, /Choose a GPX file/);

  await screen.findByText(/1\.1\skm/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mill trail');
});

it('says why a file cannot be used', async () => {
  const {user} = await renderEditor({
    status: 'failed',
    error: {code: 'no_track', params: {}, reason: ''},
  });

  await pressButton(user, /Choose a GPX file/);

  expect(await screen.findByText(/contains no track/)).toBeOnTheScreen();
});
