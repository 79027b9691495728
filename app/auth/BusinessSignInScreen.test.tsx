import {screen} from '@testing-library/react-native';

import {renderWithProviders} from '../testing/renderWithProviders';
import {buildErrorResponse} from '../testing/stubServer';
import {BusinessSignInScreen} from './BusinessSignInScreen';

it.each([
  ['invalid_code', 'This code is wrong or no longer valid.'],
  ['business_suspended', /account is suspended/],
  ['too_many_requests', /Too many attempts/],
])('explains %s and keeps the code', async (errorCode, expectedMessage) => {
  const {user, server} = await renderWithProviders(<BusinessSignInScreen />);
  server.stubRoute('POST /auth/business', buildErrorResponse(errorCode));

  await user.paste(screen.getByLabelText('Access code'), 'ABCD-EFGH');
  await user.press(screen.getByRole('button', {name: 'Sign in'}));

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByDisplayValue('ABCD-EFGH')).toBeVisible();
});
