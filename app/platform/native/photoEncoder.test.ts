import {
  ImageManipulator,
  type ImageManipulatorContext,
} from 'expo-image-manipulator';

import {encodeJpeg} from './photoEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {manipulate: jest.fn()},
  SaveFormat: {JPEG: 'jpeg'},
}));

function mockImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest
      .fn()
      .mockResolvedValue({uri: 'file:///mock/cache/encoded.jpg'}),
  };
  const context = {
    release: jest.fn(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
  return {context, image};
}

const encodePhoto = () =>
  encodeJpeg('file:///photo.heic', {maxSidePx: 1600, quality: 0.8});

it.each([
  [4000, 3000, [{width: 1600}]],
  [3000, 4000, [{height: 1600}]],
  [1600, 900, []],
])(
  'applies to a %i × %i photo the resize operations %j',
  async (width, height, expectedSizes) => {
    const {context} = mockImage(width, height);

    await encodePhoto();

    expect(context.resize.mock.calls.flat()).toEqual(expectedSizes);
  },
);

it('releases the bitmap when saving fails', async () => {
  const {image} = mockImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('disk full'));

  await expect(encodePhoto()).rejects.toThrow('disk full');

  expect(image.release).toHaveBeenCalled();
});
