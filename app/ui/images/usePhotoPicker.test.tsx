import {renderHookWithProviders} from '../../testing/renderWithProviders';
import {usePhotoPicker} from './usePhotoPicker';

async function openPickerWithBlockedCamera() {
  const {platform, pressButton, runAndSettle, getResult} =
    await renderHookWithProviders(usePhotoPicker, {
      permissions: {camera: 'blocked'},
    });
  const onPicked = jest.fn();
  platform.photos.selectPhotos({name: 'lamp.jpg'});
  await runAndSettle(() => void getResult()(3).then(onPicked));

  return {platform, onPicked, pressButton};
}

it('picks from the gallery without the camera permission', async () => {
  const {onPicked, pressButton} = await openPickerWithBlockedCamera();

  await pressButton('Choose from gallery');

  expect(onPicked).toHaveBeenCalledWith([
    expect.objectContaining({name: 'lamp.jpg'}),
  ]);
});

it('offers the settings when the camera is blocked', async () => {
  const {platform, pressButton} = await openPickerWithBlockedCamera();

  await pressButton('Take a photo');
  await pressButton('Open settings');

  expect(platform.permissions.getSettingsOpenCount()).toBe(1);
});

it('resolves to no photos when the sheet is closed', async () => {
  const {onPicked, pressButton} = await openPickerWithBlockedCamera();

  await pressButton('Close');

  expect(onPicked).toHaveBeenCalledWith([]);
});
