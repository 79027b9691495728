import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {pickPhotos} from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

it('returns no photos after a cancellation', async () => {
  jest.mocked(launchCamera).mockResolvedValue({didCancel: true});

  expect(await pickPhotos('camera', 1)).toEqual([]);
});

it('rejects when the picker resolves with an error code', async () => {
  jest
    .mocked(launchCamera)
    .mockResolvedValue({errorCode: 'camera_unavailable'});

  await expect(pickPhotos('camera', 1)).rejects.toThrow('camera_unavailable');
});

it('returns at most maxCount photos', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({assets: [{uri: 'file:///1'}, {uri: 'file:///2'}]});

  expect(await pickPhotos('gallery', 1)).toMatchObject([{uri: 'file:///1'}]);
});
