import {notifyManager} from '@tanstack/react-query';
import {act, render, screen, userEvent} from '@testing-library/react-native';
import type {ReactElement} from 'react';

import type {PlatformServices} from '../platform/PlatformServices';
import {getAppServices} from '../services/getAppServices';
import {createComponentDoubles} from './componentDoubles';
import {createTestPlatform, type TestPlatformOptions} from './testPlatform';

// Query results then arrive inside the `act` or `waitFor` that caused them, not in a later timer.
notifyManager.setScheduler(callback => void Promise.resolve().then(callback));

async function createTestContext(options: TestPlatformOptions) {
  const {platform: headlessPlatform, server} =
    await createTestPlatform(options);
  const {components, ...handles} = createComponentDoubles();
  const platform = {...headlessPlatform, components};
  const services = getAppServices(platform);

  // Garbage collection timers would keep Jest running.
  const {queries, mutations} = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: {...queries, gcTime: Infinity},
    mutations: {...mutations, gcTime: Infinity},
  });
  services.jobs.subscribeToErrors(error => console.error(error));

  /** Runs `action`, such as a change on a fake, then waits for the syncs, jobs and renders that it starts. */
  async function runAndSettle(action?: () => unknown): Promise<void> {
    await act(async () => {
      await action?.();
      await services.jobs.waitUntilIdle();
    });
  }

  return {platform, server, services, runAndSettle, ...handles};
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

export interface RenderOptions extends TestPlatformOptions {
  /** Runs before the first render, to stub routes or store a feature's own rows. */
  setUp?: (context: TestContext) => unknown;
}

export async function renderOnTestPlatform(
  createElement: (platform: PlatformServices) => ReactElement,
  options: RenderOptions = {},
) {
  const context = await createTestContext(options);
  await options.setUp?.(context);
  render(createElement(context.platform));
  await context.runAndSettle();
  const user = userEvent.setup();

  /** Also waits for the jobs that the press starts. */
  async function pressButton(name: string | RegExp): Promise<void> {
    await user.press(await screen.findByRole('button', {name}));
    await context.runAndSettle();
  }

  return {...context, user, pressButton};
}
