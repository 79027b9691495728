import {screen} from '@testing-library/react-native';

import {App} from './App';
import {navigationRef} from './navigation/navigationRef';
import {getAppServices} from './services/getAppServices';
import {renderOnTestPlatform} from './testing/renderOnTestPlatform';
import {renderApp, renderScreen} from './testing/renderScreen';

it('starts offline on a fresh install and hides the splash screen', async () => {
  const {platform} = await renderApp({content: null, isConnected: false});

  expect(navigationRef.getCurrentRoute().name).toBe('Home');
  expect(platform.lifecycle.isSplashScreenVisible()).toBe(false);
});

it('syncs on launch', async () => {
  const {services} = await renderApp({
    content: null,
    setUp: ({server}) => server.publish(),
  });

  expect(services.store.getState().sync.municipality.name).toBe('Lindenbrück');
});

it('opens a tab by its name', async () => {
  await renderScreen('More');

  expect(navigationRef.getCurrentRoute().name).toBe('More');
});

it('explains a failed start, and starts on a retry', async () => {
  // A copy of the platform has no services yet, so the app migrates its database.
  const platformCopy = {};
  const {platform, user} = await renderOnTestPlatform(
    testPlatform => (
      <App platform={Object.assign(platformCopy, testPlatform)} />
    ),
    {
      setUp(context) {
        jest.spyOn(context.platform.database, 'all').mockImplementation(() => {
          throw new Error('disk I/O error');
        });
        // React logs each error that a boundary catches.
        jest.spyOn(console, 'error').mockImplementation();
      },
    },
  );
  expect(screen.getByText('The app could not start')).toBeOnTheScreen();
  expect(platform.lifecycle.isSplashScreenVisible()).toBe(false);
  platform.database.all.mockRestore();

  await user.press(screen.getByRole('button', {name: 'Try again'}));

  expect(navigationRef.getCurrentRoute().name).toBe('Home');
  // The garbage collection timers of the copy's queries would keep Jest running.
  screen.unmount();
  getAppServices(platformCopy).queryClient.clear();
});

it('explains the error of a screen, and returns to Home on a retry', async () => {
  const {user, runAndSettle} = await renderApp();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();

  // The screen throws without its parameters.
  await runAndSettle(() => navigationRef.navigate('NewsDetail'));
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', {name: 'Try again'}));

  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});
