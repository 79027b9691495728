import {render, screen, waitFor} from '@testing-library/react-native';
import {File} from 'expo-file-system';

import {ImageViewer} from './ImageViewer';

jest.mock('react-native-image-viewing', () => 'ImageViewing');
jest.mock('expo-crypto', () => ({randomUUID: () => 'random-id'}));

const PRIVATE_IMAGE = {
  uri: 'https://town.example/photo',
  headers: {Authorization: 'Bearer token'},
};

const download = jest.spyOn(File, 'downloadFileAsync');

function renderViewer(image) {
  const onError = jest.fn();
  render(
    <ImageViewer
      images={[image]}
      initialIndex={0}
      renderHeader={() => null}
      onClose={jest.fn()}
      onError={onError}
    />,
  );
  return {onError};
}

function getShownImages() {
  return screen.UNSAFE_getByType('ImageViewing').props.images;
}

async function waitForDownload() {
  await waitFor(() =>
    expect(getShownImages()).toEqual([
      {uri: expect.stringMatching(/^file:.*random-id\.jpg$/)},
    ]),
  );
}

beforeEach(() => {
  download.mockReset().mockImplementation(async (_url, file) => {
    file.write('JPEG');
    return file;
  });
});

it('shows a public image from its address', () => {
  renderViewer({uri: 'https://town.example/media/1'});

  expect(getShownImages()).toEqual([{uri: 'https://town.example/media/1'}]);
});

it('shows a private image from a file that it downloads with the headers', async () => {
  renderViewer(PRIVATE_IMAGE);

  await waitForDownload();

  expect(download).toHaveBeenCalledWith(PRIVATE_IMAGE.uri, expect.anything(), {
    headers: PRIVATE_IMAGE.headers,
  });
});

it('removes the file when it closes', async () => {
  renderViewer(PRIVATE_IMAGE);
  await waitForDownload();
  const [{uri}] = getShownImages();

  screen.unmount();

  expect(new File(uri).exists).toBe(false);
});

it('reports a failed download', async () => {
  download.mockRejectedValue(new Error('status 401'));

  const {onError} = renderViewer(PRIVATE_IMAGE);

  await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
});
