import {screen} from '@testing-library/react-native';
import {
  buildInboxPage,
  buildStaffAccount,
} from '@townbell/domain/testing/staffBuilders';

import {renderStaffScreen} from '../../../testing/renderStaffScreen';

it('shows the counts of new and open reports', async () => {
  await renderStaffScreen('StaffPortal', undefined, {
    'GET /staff/reports': {
      body: buildInboxPage([], {submitted: 3, in_progress: 2, resolved: 9}),
    },
  });

  expect(await screen.findByText('3 new')).toBeVisible();
  expect(screen.getByText('5 open reports')).toBeVisible();
});

it('shows an editor only the content section', async () => {
  const {server} = await renderStaffScreen('StaffPortal', undefined, {
    'GET /auth/session': {body: buildStaffAccount({role: 'editor'})},
  });

  expect(await screen.findByText('Places')).toBeVisible();
  expect(
    screen.queryByText(/Report inbox|Businesses|Offers|Staff accounts/),
  ).toBeNull();
  expect(server.getRequests('GET /staff/reports')).toHaveLength(0);
});

it('signs out while the server is unreachable', async () => {
  const {pressButton, user, platform} = await renderStaffScreen(
    'StaffPortal',
    undefined,
    {'GET /auth/session': 'unreachable'},
  );

  await pressButton('Sign out');
  await user.press(await screen.findByText('Sign out'));

  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
  expect(await platform.secureStorage.get('staffToken')).toBeNull();
});
