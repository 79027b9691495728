import {runBackgroundTask} from '../services/runBackgroundTask';
import {buildErrorResponse} from '../testing/stubServer';
import {forgetPushRegistration} from './pushRegistration';
import {createTransportTestContext} from './testing/transportTestContext';

it('stores the token that it registered', async () => {
  const {platform, services, server} = await createTransportTestContext({
    settings: {isPushEnabled: true},
  });

  await runBackgroundTask(platform);

  const pushToken = services.settings.get('pushToken');
  expect(pushToken).toMatch(/^[0-9a-f]{64}$/);
  expect(server.getRequests('POST /devices')).toMatchObject([
    {body: {pushToken}},
  ]);
});

it('does not register before the user has turned messages on', async () => {
  const {platform, server} = await createTransportTestContext({settings: {}});

  await runBackgroundTask(platform);

  expect(server.getRequests('POST /devices')).toEqual([]);
});

it('repeats a failed registration at the next launch', async () => {
  const {platform, server, startProcess} = await createTransportTestContext({
    settings: {isPushEnabled: true},
  });
  server.stubRoute('POST /devices', 'unreachable');
  await runBackgroundTask(platform);
  server.stubRoute('POST /devices', {});

  const {services} = startProcess();
  await services.sync.run('launch');
  await services.jobs.waitUntilIdle();

  expect(services.settings.get('pushToken')).not.toBeNull();
});

it('registers again after a language change', async () => {
  const {platform, services, server} = await createTransportTestContext();
  await runBackgroundTask(platform);

  services.settings.update({localeOverride: 'de'});
  await services.jobs.waitUntilIdle();

  expect(server.getRequests('POST /devices')).toMatchObject([
    {body: {pushToken: 'stored-token', locale: 'de'}},
  ]);
});

it('replaces a token that belongs to another device secret', async () => {
  const {platform, services, server} = await createTransportTestContext({
    settings: {isPushEnabled: true, pushToken: 'foreign-token'},
  });
  server.stubRoute('POST /devices', ({body}) =>
    body.pushToken === 'foreign-token'
      ? buildErrorResponse('already_exists')
      : {},
  );

  await runBackgroundTask(platform);

  expect(services.settings.get('pushToken')).toMatch(/^[0-9a-f]{64}$/);
});

describe('forgetPushRegistration', () => {
  it('does not register again when a poll gets a 401 during the deletion', async () => {
    const {platform, services, server, startProcess} =
      await createTransportTestContext();
    await runBackgroundTask(platform);
    server.stubRoute('GET /push/messages', buildErrorResponse('unauthorized'));

    await forgetPushRegistration(services, () =>
      expect(
        platform.push.receivePendingMessages('stored-token'),
      ).rejects.toThrow(),
    );
    await services.jobs.waitUntilIdle();
    await runBackgroundTask(startProcess().platform);

    expect(server.getRequests('POST /devices')).toEqual([]);
  });

  it('keeps the registration when the deletion fails', async () => {
    const {services} = await createTransportTestContext();

    await expect(
      forgetPushRegistration(services, () =>
        Promise.reject(new Error('unreachable')),
      ),
    ).rejects.toThrow('unreachable');

    expect(services.settings.get('pushToken')).toBe('stored-token');
  });
});
