import {screen} from '@testing-library/react-native';
import {buildRoute} from '@townbell/domain/testing/builders';

import {renderScreen} from '../../testing/renderScreen';

const hike = buildRoute({name: 'Castle loop', lengthKm: 8.4, ascentM: 210});
const ride = buildRoute({name: 'Lake tour', type: 'cycling', lengthKm: 20});

function renderRoutes(routes) {
  return renderScreen('RouteList', undefined, {content: {routes}});
}

it('shows the length and ascent', async () => {
  await renderRoutes([hike]);

  expect(screen.getByRole('button', {name: /Castle loop/})).toHaveTextContent(
    /8.4 km.*210 m ascent/,
  );
});

it('omits an unknown ascent', async () => {
  await renderRoutes([ride]);

  expect(screen.queryByText(/ascent/)).not.toBeOnTheScreen();
});

it('filters by type', async () => {
  const {user} = await renderRoutes([hike, ride]);

  await user.press(screen.getByRole('radio', {name: 'Cycling'}));

  expect(screen.getByText('Lake tour')).toBeOnTheScreen();
  expect(screen.queryByText('Castle loop')).not.toBeOnTheScreen();
});

it('offers all routes when a type has none', async () => {
  const {user} = await renderRoutes([hike]);
  await user.press(screen.getByRole('radio', {name: 'Cycling'}));

  await user.press(screen.getByRole('button', {name: 'Show all routes'}));

  expect(screen.getByText('Castle loop')).toBeOnTheScreen();
});
