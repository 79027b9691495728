import {expect, type Page} from '@playwright/test';

import {
  type PanoramaName,
  renderPanorama,
} from '../../dev/demo/illustrations/renderIllustration';
import type {Phone} from './Phone';
import {pressButton} from './pressButton';

export async function fillTextField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', {name, exact: true}).fill(text);
}

export function selectTextFile(phone: Phone, name: string, text: string) {
  phone.selectFiles([
    {name, mimeType: 'text/plain', buffer: Buffer.from(text)},
  ]);
}

/** Saves the open editor and waits until it has closed. */
export async function saveEditor(phone: Phone) {
  await pressButton(phone.page, 'Save');
  await expect(
    phone.page.getByRole('button', {name: 'Save', exact: true}),
  ).toBeHidden();
  await phone.waitUntilIdle();
}

/** Fills the required fields of the open place editor, with the phone's position as the pin. */
export async function fillPlaceForm({page}: Phone, name: string) {
  await fillTextField(page, 'Name', name);
  await page.getByRole('radio', {name: 'Food & drink'}).click();
  await pressButton(page, 'Use my location');
  await expect(page.getByRole('button', {name: 'Move pin'})).toBeVisible();
}

export async function fillEventForm({page}: Phone, title: string) {
  await fillTextField(page, 'Title', title);
  await fillTextField(page, 'Category', 'Music');
}

export async function addScenes(phone: Phone, names: PanoramaName[]) {
  const buffers = await Promise.all(names.map(name => renderPanorama(name)));
  phone.selectFiles(
    buffers.map(buffer => ({
      name: 'scene.jpg',
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  await pressButton(phone.page, /Add 360° photos/);
  await expect(
    phone.page.getByRole('textbox', {name: /^Title of scene/}),
  ).toHaveCount(names.length, {timeout: 30_000});
}

export async function waitForPanorama(page: Page, sceneName: string) {
  const frame = page.getByTitle(sceneName).contentFrame();
  await expect(frame.locator('canvas')).toBeVisible({timeout: 30_000});
  await expect(page.getByRole('dialog').getByRole('progressbar')).toBeHidden({
    timeout: 30_000,
  });
  return frame;
}
