import notifee, {AndroidVisibility, EventType} from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';

import type {LocalNotification} from '../notifications';
import {buildNotification} from './notificationContent';
import {createNotificationService} from './notifications';
import {setPlatform} from './testing/setPlatform';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('@notifee/react-native/dist/utils', () => ({
  ...jest.requireActual('@notifee/react-native/dist/utils'),
  isAndroid: true,
}));
jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

const NEWS: LocalNotification = {
  id: 'message-1',
  channel: 'news',
  title: 'Road works',
  body: 'The bridge is closed.',
  target: {type: 'news', targetId: 'bridge'},
};

describe('buildNotification', () => {
  it('escapes markup and keeps line breaks on Android', () => {
    setPlatform('android');
    const text = '<b>Fish & chips</b>\nToday';
    const expectedText = '&lt;b&gt;Fish &amp; chips&lt;/b&gt;<br>Today';

    expect(buildNotification({...NEWS, title: text, body: text})).toMatchObject(
      {
        title: expectedText,
        body: expectedText,
        android: {style: {text: expectedText}},
      },
    );
  });

  it('leaves text unchanged on iOS', () => {
    expect(buildNotification({...NEWS, title: 'Fish & chips'}).title).toBe(
      'Fish & chips',
    );
  });

  it('hides a report update on the lock screen', () => {
    expect(
      buildNotification({...NEWS, channel: 'reports'}).android?.visibility,
    ).toBe(AndroidVisibility.PRIVATE);
  });

  it.each([NEWS.body, ''])(
    "passes notifee's validation with the body '%s'",
    body => {
      expect(
        validateNotification(buildNotification({...NEWS, body})).android,
      ).toMatchObject({channelId: 'news'});
    },
  );
});

describe('subscribeToTaps', () => {
  function emitEvent(
    source: 'onForegroundEvent' | 'onBackgroundEvent',
    notification = buildNotification(NEWS),
    type = EventType.PRESS,
  ) {
    jest
      .mocked(notifee[source])
      .mock.lastCall![0]({type, detail: {notification}});
  }

  async function subscribe(service = createNotificationService()) {
    const listener = jest.fn();
    service.subscribeToTaps(listener);
    await jest.mocked(notifee.getInitialNotification).mock.results.at(-1)!
      .value;
    return listener;
  }

  function setInitialNotification(notification = buildNotification(NEWS)) {
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValueOnce({notification, pressAction: {id: 'default'}});
  }

  it('reports the tap that launched the app', async () => {
    setInitialNotification();

    expect(await subscribe()).toHaveBeenCalledWith(NEWS.target);
  });

  it('holds a background tap until there is a subscriber', async () => {
    const service = createNotificationService();
    emitEvent('onBackgroundEvent');

    expect(await subscribe(service)).toHaveBeenCalledWith(NEWS.target);
  });

  it('reports once a tap that arrives from all three sources', async () => {
    const service = createNotificationService();
    const notification = buildNotification(NEWS);
    emitEvent('onBackgroundEvent', notification);
    setInitialNotification(notification);

    const listener = await subscribe(service);
    emitEvent('onForegroundEvent', notification);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a tap on a later notification with the same id', async () => {
    const listener = await subscribe();

    emitEvent('onForegroundEvent');
    emitEvent('onForegroundEvent');

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('ignores a dismissal', async () => {
    const listener = await subscribe();

    emitEvent(
      'onForegroundEvent',
      buildNotification(NEWS),
      EventType.DISMISSED,
    );

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('foregroundService', () => {
  afterEach(() => {
    delete process.env.EXPO_PUBLIC_FOREGROUND_SERVICE;
  });

  it('is null on iOS', () => {
    expect(createNotificationService().foregroundService).toBeNull();
  });

  it('is null in an Android build without the service', () => {
    setPlatform('android');
    process.env.EXPO_PUBLIC_FOREGROUND_SERVICE = 'false';

    expect(createNotificationService().foregroundService).toBeNull();
  });

  it('keeps its runner pending until it stops', async () => {
    setPlatform('android');
    const service = createNotificationService().foregroundService!;
    const onFinish = jest.fn();
    const runner = jest
      .mocked(notifee.registerForegroundService)
      .mock.lastCall![0]({})
      .then(onFinish);

    await service.start({
      channelName: 'Delivery',
      title: 'On',
      body: 'Connected',
    });
    expect(onFinish).not.toHaveBeenCalled();
    await service.stop();
    await runner;
    expect(onFinish).toHaveBeenCalled();
  });
});
