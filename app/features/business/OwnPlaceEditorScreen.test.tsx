import {screen} from '@testing-library/react-native';
import {buildPlace} from '@townbell/domain/testing/builders';

import {CAFE} from '../offers/testing/offerFixtures';
import {renderPortalScreen} from './testing/renderPortalScreen';

it('sends only the changed field', async () => {
  const {user, server} = await renderPortalScreen('OwnPlaceEditor', {
    placeId: CAFE.id,
  });

  await user.paste(await screen.findByLabelText('Phone'), '01234 555');
  await user.press(screen.getByRole('button', {name: 'Save'}));

  expect(
    server.getRequests('PATCH /places/cafe').map(request => request.body),
  ).toEqual([{phone: '01234 555', expectedUpdatedAt: CAFE.updatedAt}]);
});

it('opens directly from the portal for a business with one place', async () => {
  const {user} = await renderPortalScreen('BusinessPortal', undefined);

  await user.press(await screen.findByRole('button', {name: /Linde & Co/}));

  await screen.findByRole('heading', {name: 'Hours and contact'});
  expect(screen.getByText(CAFE.name)).toBeVisible();
});

it('opens from the place list for a business with several places', async () => {
  const {user} = await renderPortalScreen('BusinessPortal', undefined, {
    places: [CAFE, buildPlace({name: 'Bakery'})],
  });

  await user.press(await screen.findByRole('button', {name: /Linde & Co/}));
  await user.press(await screen.findByRole('button', {name: /Bakery/}));

  await screen.findByRole('heading', {name: 'Hours and contact'});
  expect(screen.getByText('Bakery')).toBeVisible();
});
