import {expect, type Page} from '@playwright/test';

import type {PhoneNetwork} from './PhoneNetwork';

const QUIET_FRAME_COUNT = 8;

/** Runs in the page. Returns what kept it busy during the next `frameCount` frames. */
async function observePage(frameCount: number): Promise<string[]> {
  const activities = new Set<string>();
  const observer = new MutationObserver(() => activities.add('rendering'));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
  });
  for (let index = 0; index < frameCount; index += 1)
    await new Promise(requestAnimationFrame);
  observer.disconnect();

  const isTransitionRunning = document
    .getAnimations()
    .some(
      ({playState, effect}) =>
        playState === 'running' && effect?.getTiming().iterations !== Infinity,
    );
  if (isTransitionRunning) activities.add('animating');
  if (document.fonts.status === 'loading') activities.add('loading fonts');
  return [...activities];
}

/** Resolves once no API request is pending and the page has stopped changing. */
export async function waitUntilIdle(
  page: Page,
  network: PhoneNetwork,
): Promise<void> {
  async function getActivities() {
    const requestCount = network.requestLog.length;
    const pendingUrls = network.getPendingUrls();
    const pageActivities = await page.evaluate(observePage, QUIET_FRAME_COUNT);
    return [
      ...pendingUrls,
      ...pageActivities,
      ...network.requestLog.slice(requestCount),
    ];
  }
  await expect
    .poll(getActivities, {
      message: 'The phone did not become idle',
      intervals: [0],
      timeout: 45_000,
    })
    .toEqual([]);
}
