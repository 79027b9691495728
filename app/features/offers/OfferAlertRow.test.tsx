import {screen} from '@testing-library/react-native';

import {renderWithProviders} from '../../testing/renderWithProviders';
import {OfferAlertRow} from './OfferAlertRow';

it('switches the alert off', async () => {
  const {user, services} = await renderWithProviders(<OfferAlertRow />, {
    permissions: {notifications: 'granted'},
  });

  await user.press(screen.getByRole('switch', {checked: true}));

  expect(services.settings.get('isOfferAlertEnabled')).toBe(false);
});

it('is disabled without the notification permission', async () => {
  await renderWithProviders(<OfferAlertRow />, {
    permissions: {notifications: 'blocked'},
  });

  expect(screen.getByRole('switch', {checked: false})).toBeDisabled();
});
