import {screen} from '@testing-library/react-native';

import {renderScreen} from '../../testing/renderScreen';

const ENABLED = {
  permissions: {notifications: 'granted'},
  settings: {isPushEnabled: true},
};

const renderSettings = options =>
  renderScreen('NotificationSettings', undefined, options);
const getSwitch = name => screen.getByRole('switch', {name});
const failRegistration = ({platform}) =>
  platform.push.setCondition('unreachable');

it('registers only the topic whose switch turned messages on', async () => {
  const {platform, user, runAndSettle} = await renderSettings();

  await user.press(getSwitch(/^Events/));
  await runAndSettle();

  expect([...platform.push.topicsByToken.values()]).toEqual([['events']]);
});

it('updates the topics of the existing token', async () => {
  const {platform, user, runAndSettle} = await renderSettings(ENABLED);

  await user.press(getSwitch(/^News/));
  await runAndSettle();

  expect([...platform.push.topicsByToken.values()]).toEqual([['warnings']]);
});

it('disables the topics and opens the system settings when the permission is blocked', async () => {
  const {platform, user} = await renderSettings({
    permissions: {notifications: 'blocked'},
  });

  await user.press(screen.getByRole('button', {name: 'Open settings'}));

  expect(getSwitch(/^Warnings/)).toBeDisabled();
  expect(platform.permissions.getSettingsOpenCount()).toBe(1);
});

it('registers once a refused permission is granted from the banner', async () => {
  const {platform, user, runAndSettle} = await renderSettings({
    settings: {isPushEnabled: true},
  });

  await user.press(screen.getByRole('button', {name: 'Allow notifications'}));
  await runAndSettle();

  expect(platform.push.connectedToken).toBe('fake-push-token-1');
});

it('shows the topics as unavailable after a failed registration', async () => {
  await renderSettings({...ENABLED, setUp: failRegistration});

  expect(screen.getAllByText('Unavailable')).toHaveLength(3);
  expect(getSwitch(/^Warnings/)).toBeDisabled();
});

it('repeats a failed registration on request', async () => {
  const {platform, user, runAndSettle} = await renderSettings({
    ...ENABLED,
    setUp: failRegistration,
  });
  platform.push.setCondition('available');

  await user.press(screen.getByRole('button', {name: 'Try again'}));
  await runAndSettle();

  expect(getSwitch(/^Warnings/)).toBeChecked();
});

it('keeps a choice that could not be sent, and says so', async () => {
  const {platform, user, runAndSettle} = await renderSettings(ENABLED);
  platform.push.setCondition('unreachable');

  await user.press(getSwitch(/^Events/));
  await runAndSettle();

  expect(getSwitch(/^Events/)).toBeChecked();
  expect(
    screen.getByText('Your choice has not been sent yet'),
  ).toBeOnTheScreen();
});

it('registers an expired token again', async () => {
  const {platform, runAndSettle} = await renderSettings(ENABLED);

  await runAndSettle(() => platform.push.expireToken('fake-push-token-1'));

  expect(platform.push.topicsByToken.get('fake-push-token-1')).toEqual([
    'warnings',
    'news',
  ]);
});

it('explains the delay on iOS in place of instant delivery', async () => {
  await renderSettings({
    ...ENABLED,
    os: 'ios',
    setUp: ({platform}) => (platform.notifications.foregroundService = null),
  });

  expect(screen.getByText(/iOS decides when/)).toBeOnTheScreen();
  expect(screen.queryByText('Instant delivery')).toBeNull();
});

it('stops the foreground service when instant delivery is switched off', async () => {
  const {platform, user, runAndSettle} = await renderSettings({
    ...ENABLED,
    os: 'android',
  });
  expect(platform.notifications.getState().isForegroundServiceRunning).toBe(
    true,
  );

  await user.press(getSwitch(/^Instant delivery/));
  await runAndSettle();

  expect(platform.notifications.getState().isForegroundServiceRunning).toBe(
    false,
  );
});
