import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {TOWN_CENTER} from '@townbell/domain/testing/builders';
import {MS_PER_HOUR} from '@townbell/domain/time/durations';

import {navigationRef} from '../../navigation/navigationRef';
import {renderScreen} from '../../testing/renderScreen';
import {renderHookWithProviders} from '../../testing/renderWithProviders';
import {createTestServices} from '../../testing/testPlatform';
import {useIsConnected} from './useIsConnected';
import {useNow} from './useNow';
import {usePermission} from './usePermission';
import {useCoarsePosition, usePosition} from './usePosition';
import {useToday} from './useToday';

async function reopenApp({platform, runAndSettle}) {
  await runAndSettle(() => platform.lifecycle.setForeground(false));
  await runAndSettle(() => platform.lifecycle.setForeground(true));
}

afterEach(() => jest.useRealTimers());

describe('useNow', () => {
  it('changes on the full minute', async () => {
    const {getResult, runAndSettle} = await renderHookWithProviders(useNow, {
      setUp({platform}) {
        jest.useFakeTimers();
        platform.clock.runFrom(new Date('2027-05-12T15:59:45Z'));
      },
    });

    await runAndSettle(() => jest.advanceTimersByTime(15_000));

    expect(getResult()).toEqual(new Date('2027-05-12T16:00:00Z'));
  });

  it('reads the clock on a return to the foreground', async () => {
    const context = await renderHookWithProviders(useNow);
    context.platform.clock.advance(MS_PER_HOUR);

    await reopenApp(context);

    expect(context.getResult()).toEqual(context.platform.clock.getNow());
  });
});

describe('useIsConnected', () => {
  it('follows the network', async () => {
    const {getResult, platform, runAndSettle} =
      await renderHookWithProviders(useIsConnected);

    await runAndSettle(() => platform.connectivity.setConnected(false));

    expect(getResult()).toBe(false);
  });
});

describe('usePermission', () => {
  const useCameraPermission = () => usePermission('camera');

  it('notices a change in the system settings on a return to the foreground', async () => {
    const context = await renderHookWithProviders(useCameraPermission, {
      permissions: {camera: 'blocked'},
    });
    context.platform.permissions.setStatus('camera', 'granted');

    await reopenApp(context);

    expect(context.getResult().isGranted).toBe(true);
  });

  it('stays blocked when the check on Android reports requestable', async () => {
    const context = await renderHookWithProviders(useCameraPermission, {
      os: 'android',
    });
    context.platform.permissions.setPromptAnswer('blocked');
    await context.runAndSettle(context.getResult().request);
    context.platform.permissions.setStatus('camera', 'requestable');

    await reopenApp(context);

    expect(context.getResult().status).toBe('blocked');
  });
});

describe('usePosition', () => {
  it('neither watches nor prompts without permission', async () => {
    const {platform} = await renderHookWithProviders(usePosition);

    expect(platform.location.getWatchCount()).toBe(0);
    expect(platform.permissions.promptedNames).toEqual([]);
  });

  it('shares one watch', async () => {
    const {getResult, platform} = await renderHookWithProviders(
      () => [usePosition(), usePosition()],
      {position: TOWN_CENTER},
    );

    expect(getResult()).toMatchObject([
      {position: TOWN_CENTER},
      {position: TOWN_CENTER},
    ]);
    expect(platform.location.getWatchCount()).toBe(1);
  });

  it('stops the watch in the background', async () => {
    const {platform, runAndSettle} = await renderHookWithProviders(
      usePosition,
      {position: TOWN_CENTER},
    );

    await runAndSettle(() => platform.lifecycle.setForeground(false));

    expect(platform.location.getWatchCount()).toBe(0);
  });

  it('stops the watch when another screen takes the focus', async () => {
    const {platform, runAndSettle} = await renderScreen(
      'OffersNearby',
      undefined,
      {position: TOWN_CENTER},
    );
    expect(platform.location.getWatchCount()).toBe(1);

    await runAndSettle(() => navigationRef.navigate('NewsList'));

    expect(platform.location.getWatchCount()).toBe(0);
  });

  it('discards the position after a long pause', async () => {
    const {getResult, platform, runAndSettle} = await renderHookWithProviders(
      usePosition,
      {position: TOWN_CENTER},
    );
    await runAndSettle(() => platform.lifecycle.setForeground(false));
    platform.clock.advance(MS_PER_HOUR);
    platform.location.setPosition(null);

    await runAndSettle(() => platform.lifecycle.setForeground(true));

    expect(getResult()).toMatchObject({position: null, isUnavailable: true});
  });
});

describe('useCoarsePosition', () => {
  async function getPositionAfterSteps(offsetsM) {
    const {getResult, platform, runAndSettle} = await renderHookWithProviders(
      useCoarsePosition,
      {position: TOWN_CENTER},
    );
    for (const northM of offsetsM) {
      await runAndSettle(() =>
        platform.location.setPosition(offsetCoordinates(TOWN_CENTER, {northM})),
      );
    }
    return getResult().position;
  }

  it('ignores a step of 15 m', async () => {
    expect(await getPositionAfterSteps([15])).toMatchObject(TOWN_CENTER);
  });

  it('follows small steps once they add up', async () => {
    expect(await getPositionAfterSteps([15, 30])).toMatchObject(
      offsetCoordinates(TOWN_CENTER, {northM: 30}),
    );
  });
});

describe('useToday', () => {
  it('changes at midnight in the town', async () => {
    const {getResult, platform, services, runAndSettle} =
      await renderHookWithProviders(useToday);

    platform.clock.setNow(new Date('2027-05-13T00:00+02:00'));
    await runAndSettle(services.minuteClock.refresh);

    expect(getResult()).toBe('2027-05-13');
  });
});

describe('waitForPosition', () => {
  it('stops the watch after the first position', async () => {
    const {services, platform} = await createTestServices({
      position: TOWN_CENTER,
    });

    expect(await services.position.waitForPosition(1000)).toMatchObject(
      TOWN_CENTER,
    );
    expect(platform.location.getWatchCount()).toBe(0);
  });
});
