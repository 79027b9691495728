import {screen} from '@testing-library/react-native';

import {renderWithProviders} from '../testing/renderWithProviders';
import {NotificationOfferCard} from './NotificationOfferCard';

const ENABLE_BUTTON = {name: 'Turn on notifications'};

it('shows no system prompt before a tap', async () => {
  const {platform} = await renderWithProviders(<NotificationOfferCard />);

  expect(screen.getByRole('button', ENABLE_BUTTON)).toBeOnTheScreen();
  expect(platform.permissions.getStatuses().notifications).toBe('requestable');
});

it('registers warnings and news by default', async () => {
  const {platform, user, runAndSettle} = await renderWithProviders(
    <NotificationOfferCard />,
  );

  await user.press(screen.getByRole('button', ENABLE_BUTTON));
  await runAndSettle();

  expect([...platform.push.topicsByToken.values()]).toEqual([
    ['warnings', 'news'],
  ]);
  expect(screen.queryByRole('button', ENABLE_BUTTON)).toBeNull();
});

it('registers for report updates with no topic selected', async () => {
  const {platform, user, runAndSettle} = await renderWithProviders(
    <NotificationOfferCard placement="report" />,
  );

  await user.press(screen.getByRole('checkbox', {name: 'Warnings'}));
  await user.press(screen.getByRole('checkbox', {name: 'News'}));
  await user.press(screen.getByRole('button', ENABLE_BUTTON));
  await runAndSettle();

  expect([...platform.push.topicsByToken.values()]).toEqual([[]]);
});

it('stores a dismissal', async () => {
  const {services, user} = await renderWithProviders(<NotificationOfferCard />);

  await user.press(screen.getByRole('button', {name: 'Not now'}));

  expect(screen.queryByRole('button', ENABLE_BUTTON)).toBeNull();
  expect(services.settings.get('dismissedNotificationOffers')).toEqual([
    'home',
  ]);
});

it('still shows after a report when it was dismissed on Home', async () => {
  await renderWithProviders(<NotificationOfferCard placement="report" />, {
    settings: {dismissedNotificationOffers: ['home']},
  });

  expect(screen.getByText('Don’t miss the reply')).toBeOnTheScreen();
});

it('is hidden before the first sync', async () => {
  await renderWithProviders(<NotificationOfferCard />, {
    content: null,
    isConnected: false,
  });

  expect(screen.queryByRole('button', ENABLE_BUTTON)).toBeNull();
});
