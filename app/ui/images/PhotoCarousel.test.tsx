import {screen} from '@testing-library/react-native';

import {renderWithProviders} from '../../testing/renderWithProviders';
import {TEST_API_URL} from '../../testing/testPlatform';
import {PhotoCarousel} from './PhotoCarousel';

it('opens the pressed photo in full size', async () => {
  const {user} = await renderWithProviders(
    <PhotoCarousel images={['/media/a', '/media/b']} />,
  );

  await user.press(screen.getByRole('button', {name: 'Open photo 2 of 2'}));

  const {images, initialIndex} = screen.getByTestId('ImageViewer').props;
  expect(images[initialIndex]).toEqual({uri: `${TEST_API_URL}/media/b`});
});

it('shows "Available online" in place of the viewer when offline', async () => {
  const {user} = await renderWithProviders(
    <PhotoCarousel images={['/media/a']} />,
    {isConnected: false},
  );

  await user.press(screen.getByRole('button', {name: 'Open photo 1 of 1'}));

  expect(screen.getByText('Available online')).toBeOnTheScreen();
  expect(screen.queryByTestId('ImageViewer')).toBeNull();
});

it('opens a local photo when offline', async () => {
  const {user} = await renderWithProviders(
    <PhotoCarousel images={[{uri: 'file:///photo.jpg'}]} />,
    {isConnected: false},
  );

  await user.press(screen.getByRole('button', {name: 'Open photo 1 of 1'}));

  expect(screen.getByTestId('ImageViewer')).toBeOnTheScreen();
});
