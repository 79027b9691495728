import {act, render} from '@testing-library/react-native';

import {App} from '../App';
import {runBackgroundTask} from '../services/runBackgroundTask';
import {createComponentDoubles} from '../testing/componentDoubles';
import {buildErrorResponse} from '../testing/stubServer';
import {getPushDelivery} from './pushDelivery';
import {
  buildPushMessage,
  createTransportTestContext,
} from './testing/transportTestContext';
import {MAX_POLL_DELAY_MS} from './transport/pollLoop';

function spyOnDisplay(platform) {
  const display = jest.spyOn(platform.notifications, 'display');
  return {
    display,
    getDisplayedIds: () => display.mock.calls.map(([{id}]) => id),
  };
}

describe('in the background task, with no screen mounted', () => {
  it('displays a message on a registered channel', async () => {
    const {platform, publishMessages} = await createTransportTestContext();
    publishMessages(1);

    await runBackgroundTask(platform);

    expect(platform.notifications.getState()).toMatchObject({
      channelNames: {news: 'News'},
      displayed: [
        {
          channel: 'news',
          title: 'Message 1',
          target: {type: 'news', targetId: 'news-1'},
        },
      ],
    });
  });

  it('skips a message of an unknown channel', async () => {
    const {platform, server} = await createTransportTestContext();
    const {getDisplayedIds} = spyOnDisplay(platform);
    const items = [
      {...buildPushMessage(1), channel: 'polls'},
      buildPushMessage(2),
    ];
    server.stubRoute('GET /push/messages', {body: {items}});

    await runBackgroundTask(platform);

    expect(getDisplayedIds()).toEqual(['push-2']);
  });

  it('does not repeat a message after a restart', async () => {
    const {platform, publishMessages, startProcess} =
      await createTransportTestContext();
    const {getDisplayedIds} = spyOnDisplay(platform);
    publishMessages(1, 2);
    await runBackgroundTask(platform);

    publishMessages(3);
    await runBackgroundTask(startProcess().platform);

    expect(getDisplayedIds()).toEqual(['push-1', 'push-2', 'push-3']);
  });

  it('delivers a message whose display failed at the next run', async () => {
    const {platform, publishMessages, startProcess} =
      await createTransportTestContext();
    spyOnDisplay(platform).display.mockRejectedValueOnce(
      new Error('display failed'),
    );
    publishMessages(1);
    await runBackgroundTask(platform);

    await runBackgroundTask(startProcess().platform);

    expect(platform.notifications.getState().displayed).toMatchObject([
      {id: 'push-1'},
    ]);
  });

  it('keeps one notification after a crash before the cursor was stored', async () => {
    const {platform, services, publishMessages, startProcess} =
      await createTransportTestContext();
    publishMessages(1);
    await runBackgroundTask(platform);
    services.settings.update({pushCursor: 0});

    await runBackgroundTask(startProcess().platform);

    expect(platform.notifications.getState().displayed).toHaveLength(1);
  });

  it('does not repeat a message while the disk is full', async () => {
    const {platform, publishMessages} = await createTransportTestContext();
    const {getDisplayedIds} = spyOnDisplay(platform);
    publishMessages(1);
    platform.database.failWrites();

    await runBackgroundTask(platform);
    await runBackgroundTask(platform);

    expect(getDisplayedIds()).toEqual(['push-1']);
  });

  it('registers the token again after a 401', async () => {
    const {platform, server} = await createTransportTestContext();
    server.stubRoute('GET /push/messages', buildErrorResponse('unauthorized'));

    await runBackgroundTask(platform);

    expect(server.getRequests('POST /devices')).toMatchObject([
      {
        body: {
          pushToken: 'stored-token',
          topics: ['warnings', 'news'],
          locale: 'en',
        },
      },
    ]);
  });

  it('does not poll without the notification permission', async () => {
    const {platform, server} = await createTransportTestContext({
      permissions: {notifications: 'blocked'},
    });

    await runBackgroundTask(platform);

    expect(server.getRequests('GET /push/messages')).toEqual([]);
  });
});

describe('with a connection', () => {
  beforeEach(() =>
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']}),
  );
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });

  const advanceTime = () => jest.advanceTimersByTimeAsync(MAX_POLL_DELAY_MS);

  async function connectPhone(options) {
    const context = await createTransportTestContext(options);
    getPushDelivery(context.services).setAppMounted(true);
    await context.services.sync.run('launch');
    await advanceTime();
    return {...context, ...spyOnDisplay(context.platform)};
  }

  it('displays a message through the foreground service after the app was unmounted', async () => {
    const {platform, services, publishMessages} =
      await createTransportTestContext({os: 'android'});
    const app = render(
      <App
        platform={Object.assign(platform, {
          components: createComponentDoubles().components,
        })}
      />,
    );
    await act(services.jobs.waitUntilIdle);
    app.unmount();
    platform.lifecycle.setForeground(false);
    await advanceTime();

    publishMessages(1);
    await advanceTime();

    expect(platform.notifications.getState()).toMatchObject({
      isForegroundServiceRunning: true,
      displayed: [{title: 'Message 1'}],
    });
  });

  it('disconnects in the background without instant delivery', async () => {
    const {platform, services, publishMessages, getDisplayedIds} =
      await connectPhone({os: 'android'});
    services.settings.update({isInstantDeliveryEnabled: false});
    platform.lifecycle.setForeground(false);
    await advanceTime();

    publishMessages(1);
    await advanceTime();

    expect(getDisplayedIds()).toEqual([]);
  });

  it('displays each message once after the phone was offline', async () => {
    const {platform, publishMessages, getDisplayedIds} = await connectPhone();
    platform.connectivity.setConnected(false);
    publishMessages(1, 2);
    await advanceTime();

    platform.connectivity.setConnected(true);
    await advanceTime();

    expect(getDisplayedIds()).toEqual(['push-1', 'push-2']);
  });

  it('displays a message once when the long poll and the background task both receive it', async () => {
    const {platform, publishMessages, getDisplayedIds} = await connectPhone();

    publishMessages(1);
    await platform.push.receivePendingMessages('stored-token');
    await advanceTime();

    expect(getDisplayedIds()).toEqual(['push-1']);
  });

  it('syncs after a message', async () => {
    const {server, publishMessages} = await connectPhone();
    const syncCount = server.getRequests('GET /sync').length;

    publishMessages(1);
    await advanceTime();

    expect(server.getRequests('GET /sync')).toHaveLength(syncCount + 1);
  });
});
