import {screen} from '@testing-library/react-native';

import {navigationRef} from '../../navigation/navigationRef';
import {getButton, renderMap} from './testing/renderMap';

it('closes the place card on Back', async () => {
  const {user, platform, runAndSettle} = await renderMap();
  await user.press(getButton('Bücherei'));

  await runAndSettle(() => platform.lifecycle.pressBack());

  expect(screen.queryByText('Bücherei')).not.toBeOnTheScreen();
});

it('returns from the list to the map on Back', async () => {
  const {user, platform, runAndSettle} = await renderMap();
  await user.press(getButton(/list/i));

  await runAndSettle(() => platform.lifecycle.pressBack());

  expect(getButton('AR view')).toBeOnTheScreen();
});

it('leaves Back to the navigator when nothing covers the map', async () => {
  const {platform} = await renderMap();

  expect(platform.lifecycle.pressBack()).toBe(false);
});

it('leaves Back to the navigator while another screen is open', async () => {
  const {user, platform, runAndSettle} = await renderMap();
  await user.press(getButton('Bücherei'));

  await runAndSettle(() => navigationRef.navigate('RouteList'));

  expect(platform.lifecycle.pressBack()).toBe(false);
});
