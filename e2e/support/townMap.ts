import {expect} from '@playwright/test';

import type {Phone} from './Phone';
import {pressButton} from './pressButton';

/** About 700 m square around the demo's centre, so that the town map has few tiles. */
export const SMALL_BOUNDING_BOX = {
  south: 48.397,
  west: 9.195,
  north: 48.403,
  east: 9.205,
};

/** Presses a button of the open Offline data screen, and waits for the end of the download. */
export async function completeTownMap({page}: Phone, buttonName: string) {
  await pressButton(page, buttonName);
  await expect(page.getByText(/^Available offline/)).toBeVisible({
    timeout: 60_000,
  });
}
