import {waitFor} from '@testing-library/react-native';

import {getPortalQueryKey} from '../services/query/queryKeys';
import {buildErrorResponse} from '../testing/stubServer';
import {createTestServices} from '../testing/testPlatform';
import {signInBusiness} from './signIn';

function getStatuses(services) {
  return services.store.getState().session;
}

it('stores the token of a sign-in and sends it', async () => {
  const {services, server, platform} = await createTestServices();
  server.stubRoute('POST /auth/business', {body: {token: 'new-token'}});
  server.stubRoute('DELETE /offers/a', {});

  await signInBusiness(services, {accessCode: 'code'});
  await services.sessions.business.api.delete('/offers/a');

  expect(await platform.secureStorage.get('businessToken')).toBe('new-token');
  expect(server.getRequests('DELETE /offers/a')[0].token).toBe('new-token');
});

it('restores each session on its own', async () => {
  const {services} = await createTestServices({signedInAs: 'staff'});

  await services.sessions.staff.restore();
  await services.sessions.business.restore();

  expect(getStatuses(services)).toEqual({
    staff: 'signedIn',
    business: 'signedOut',
  });
});

it('restores the session once the keychain is unlocked', async () => {
  const {services, platform} = await createTestServices({signedInAs: 'staff'});
  platform.secureStorage.setLocked(true);
  await services.sessions.staff.restore();
  platform.secureStorage.setLocked(false);

  await services.sessions.staff.restore();

  expect(getStatuses(services).staff).toBe('signedIn');
});

it('clears the token and expires the session on a 401', async () => {
  const {services, server, platform} = await createTestServices({
    signedInAs: 'staff',
  });
  server.stubRoute('DELETE /news/a', buildErrorResponse('unauthorized'));

  await expect(
    services.sessions.staff.api.delete('/news/a'),
  ).rejects.toMatchObject({code: 'unauthorized'});

  expect(getStatuses(services).staff).toBe('expired');
  expect(await platform.secureStorage.get('staffToken')).toBeNull();
});

it('ignores a late 401 for the previous token', async () => {
  const {services, server} = await createTestServices({signedInAs: 'staff'});
  server.stubRoute('DELETE /news/a', async () => {
    await services.sessions.staff.signIn('new-token');
    return buildErrorResponse('unauthorized');
  });

  await expect(services.sessions.staff.api.delete('/news/a')).rejects.toThrow();

  expect(services.sessions.staff.getToken()).toBe('new-token');
});

it('asks the server to revoke the token on sign-out', async () => {
  const {services, server} = await createTestServices();
  await services.sessions.staff.signIn('staff-token');

  await services.sessions.staff.signOut();

  await waitFor(() =>
    expect(server.getRequests('DELETE /auth/session')).toMatchObject([
      {token: 'staff-token'},
    ]),
  );
});

it.each([
  ['sign-out', session => session.signOut()],
  ['the next sign-in', session => session.signIn('other-token')],
])('removes cached responses on %s', async (_title, changeAccount) => {
  const {services} = await createTestServices({signedInAs: 'staff'});
  const queryKey = getPortalQueryKey('staff', ['/staff/reports']);
  services.queryClient.setQueryData(queryKey, ['private report']);

  await changeAccount(services.sessions.staff);

  expect(services.queryClient.getQueryData(queryKey)).toBeUndefined();
});
