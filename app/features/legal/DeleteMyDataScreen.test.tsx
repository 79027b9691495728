import {screen} from '@testing-library/react-native';

import {renderScreen} from '../../testing/renderScreen';

it('sends nothing when the confirmation is cancelled', async () => {
  const {user, server} = await renderScreen('DeleteMyData');

  await user.press(screen.getByRole('button', {name: 'Delete my data'}));
  await user.press(await screen.findByRole('button', {name: 'Cancel'}));

  expect(server.getRequests('DELETE /devices/me')).toEqual([]);
});

it('says that nothing was deleted when the server is unreachable', async () => {
  const {user} = await renderScreen('DeleteMyData');

  await user.press(screen.getByRole('button', {name: 'Delete my data'}));
  await user.press(
    await screen.findByRole('button', {name: 'Delete permanently'}),
  );

  expect(
    await screen.findByText('Your data has not been deleted yet'),
  ).toBeOnTheScreen();
});

it('disables the deletion offline', async () => {
  await renderScreen('DeleteMyData', undefined, {isConnected: false});

  expect(screen.getByRole('button', {name: 'Delete my data'})).toBeDisabled();
});
