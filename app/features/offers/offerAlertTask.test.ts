import {TOWN_CENTER} from '@townbell/domain/testing/builders';
import {MS_PER_HOUR} from '@townbell/domain/time/durations';

import {createAppServices} from '../../services/appServices';
import {createTestPlatform} from '../../testing/testPlatform';
import {markOfferSeen, offerAlertTask} from './offerAlertTask';
import {buildOfferAt, CAFE} from './testing/offerFixtures';

const NEAR_OFFER = buildOfferAt(100, {
  id: 'near',
  title: 'Coffee and cake',
  discountLabel: '−20%',
});

async function setUpPhone({offers = [NEAR_OFFER], ...options} = {}) {
  const {platform, server} = await createTestPlatform({
    content: {places: [CAFE], offers},
    position: TOWN_CENTER,
    permissions: {notifications: 'granted'},
    ...options,
  });
  const display = jest.spyOn(platform.notifications, 'display');

  /** Each call creates new services, as a restart does. */
  async function launchApp(triggers = ['launch']) {
    const services = createAppServices(platform, [offerAlertTask]);
    await Promise.all(triggers.map(services.sync.run));
    await services.jobs.waitUntilIdle();
  }

  const getAlertedIds = () =>
    display.mock.calls.map(([notification]) => notification.target.targetId);
  return {platform, server, display, launchApp, getAlertedIds};
}

it('names the nearest unseen offer and counts the others within the radius', async () => {
  const {display, launchApp} = await setUpPhone({
    offers: [buildOfferAt(900), NEAR_OFFER, buildOfferAt(3000)],
  });

  await launchApp();

  expect(display.mock.calls).toEqual([
    [
      expect.objectContaining({
        title: 'New nearby: Coffee and cake',
        body: '−20% · Café Linde · and 1 more offer',
        target: {type: 'offer', targetId: 'near'},
      }),
    ],
  ]);
});

it('alerts offline', async () => {
  const {launchApp, getAlertedIds} = await setUpPhone({isConnected: false});

  await launchApp();

  expect(getAlertedIds()).toEqual(['near']);
});

it('alerts once when launch and foreground coincide', async () => {
  const {launchApp, getAlertedIds} = await setUpPhone({
    offers: [NEAR_OFFER, buildOfferAt(900)],
  });

  await launchApp(['launch', 'foreground']);

  expect(getAlertedIds()).toEqual(['near']);
});

it('does not announce an offer twice', async () => {
  const {platform, launchApp, getAlertedIds} = await setUpPhone();
  await launchApp();

  platform.clock.advance(7 * MS_PER_HOUR);
  await launchApp();

  expect(getAlertedIds()).toEqual(['near']);
});

it('defers a new offer until 6 hours after the last alert', async () => {
  const {platform, server, launchApp, getAlertedIds} = await setUpPhone();
  await launchApp();
  server.publish({offers: [buildOfferAt(500, {id: 'new'})]});

  platform.clock.advance(6 * MS_PER_HOUR - 1);
  await launchApp();
  expect(getAlertedIds()).toEqual(['near']);

  platform.clock.advance(1);
  await launchApp();
  expect(getAlertedIds()).toEqual(['near', 'new']);
});

it('skips an offer that the user has opened', async () => {
  const {platform, launchApp, getAlertedIds} = await setUpPhone();
  markOfferSeen(createAppServices(platform), 'near');

  await launchApp();

  expect(getAlertedIds()).toEqual([]);
});

it.each([
  ['the switch is off', {settings: {isOfferAlertEnabled: false}}],
  ['notifications are blocked', {permissions: {notifications: 'blocked'}}],
  [
    'location is blocked',
    {permissions: {notifications: 'granted', location: 'blocked'}},
  ],
  ['there is no position', {position: null}],
])('does not alert when %s', async (_description, options) => {
  const {launchApp, getAlertedIds} = await setUpPhone(options);

  await launchApp();

  expect(getAlertedIds()).toEqual([]);
});

it('does not alert from the background task', async () => {
  const {launchApp, getAlertedIds} = await setUpPhone();

  await launchApp(['background']);

  expect(getAlertedIds()).toEqual([]);
});

it('does not alert when the alert cannot be recorded', async () => {
  const {platform, launchApp, getAlertedIds} = await setUpPhone();
  platform.database.failWrites();

  await launchApp();

  expect(getAlertedIds()).toEqual([]);
});
