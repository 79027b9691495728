import {screen, waitFor} from '@testing-library/react-native';

import {renderWithProviders} from '../testing/renderWithProviders';
import {buildErrorResponse} from '../testing/stubServer';
import {StaffSignInScreen} from './StaffSignInScreen';

async function requestCode(email = ' Clerk@Town.example') {
  const context = await renderWithProviders(<StaffSignInScreen />, {
    setUp: ({server}) => server.stubRoute('POST /auth/staff/request', {}),
  });
  await context.user.paste(screen.getByLabelText('Work e-mail address'), email);
  await context.user.press(screen.getByRole('button', {name: 'Send code'}));
  return context;
}

async function submitCode(user, code) {
  await user.paste(await screen.findByLabelText('8-digit code'), code);
  await user.press(screen.getByRole('button', {name: 'Sign in'}));
}

it('requests no code for an invalid address', async () => {
  const {server} = await requestCode('clerk');

  expect(await screen.findByText('Enter a valid e-mail address')).toBeVisible();
  expect(server.getRequests('POST /auth/staff/request')).toHaveLength(0);
});

it('signs in with the normalised address and a code that contains a space', async () => {
  const {user, server, services} = await requestCode();
  server.stubRoute('POST /auth/staff/verify', {body: {token: 'new-token'}});

  await submitCode(user, '1234 5678');

  await waitFor(() =>
    expect(services.sessions.staff.getToken()).toBe('new-token'),
  );
  expect(server.getRequests('POST /auth/staff/verify')[0].body).toEqual({
    email: 'clerk@town.example',
    code: '12345678',
  });
});

it('explains a wrong code', async () => {
  const {user, server} = await requestCode();
  server.stubRoute(
    'POST /auth/staff/verify',
    buildErrorResponse('invalid_code'),
  );

  await submitCode(user, '12345678');

  expect(
    await screen.findByText('This code is wrong or no longer valid.'),
  ).toBeVisible();
});

it('requests another code for the same address', async () => {
  const {user, server} = await requestCode();

  await user.press(
    await screen.findByRole('button', {name: 'Send a new code'}),
  );

  expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/staff/request')[1].body).toEqual({
    email: 'clerk@town.example',
  });
});

it('keeps the address for a correction', async () => {
  const {user} = await requestCode();

  await user.press(
    await screen.findByRole('button', {name: 'Use another address'}),
  );

  expect(screen.getByDisplayValue('clerk@town.example')).toBeVisible();
});

describe('after a restart', () => {
  async function restartAfterRequest(elapsedMinutes: number) {
    const {services, platform} = await requestCode();
    await screen.findByLabelText('8-digit code');
    screen.unmount();
    await renderWithProviders(<StaffSignInScreen />, {
      now: new Date(
        platform.clock.getNow().getTime() + elapsedMinutes * 60_000,
      ),
      settings: {staffCodeRequest: services.settings.get('staffCodeRequest')},
    });
  }

  it('continues with the code step', async () => {
    await restartAfterRequest(9);

    expect(screen.getByText(/clerk@town\.example/)).toBeVisible();
  });

  it('starts again once the code has expired', async () => {
    await restartAfterRequest(10);

    expect(screen.getByLabelText('Work e-mail address')).toBeVisible();
  });
});

it('removes the stored request after signing in', async () => {
  const {user, server, services} = await requestCode();
  server.stubRoute('POST /auth/staff/verify', {body: {token: 'new-token'}});

  await submitCode(user, '12345678');

  await waitFor(() =>
    expect(services.settings.get('staffCodeRequest')).toBeNull(),
  );
});
