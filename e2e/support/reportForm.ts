import {expect} from '@playwright/test';

import {
  type IllustrationName,
  renderIllustration,
} from '../../dev/demo/illustrations/renderIllustration';
import type {Phone} from './Phone';
import {pressButton} from './pressButton';

export const REPORT_DESCRIPTION =
  'The lamp at the footbridge has been off since Monday.';

/** Opens the Report tab and fills in each required field, with the phone's position as the pin. */
export async function fillReportForm(
  phone: Phone,
  {category = 'Street lighting', description = REPORT_DESCRIPTION} = {},
) {
  const {page} = phone;
  await phone.openTab('Report');
  await page.getByRole('radio', {name: category}).click();
  await page.getByRole('textbox', {name: 'Description'}).fill(description);
  await pressButton(page, 'Use my location');
  await expect(page.getByRole('button', {name: 'Move pin'})).toBeVisible();
  await phone.waitUntilIdle();
}

export async function addReportPhotos(phone: Phone, names: IllustrationName[]) {
  const {page} = phone;
  const buffers = await Promise.all(
    names.map(name => renderIllustration(name)),
  );
  phone.selectFiles(
    buffers.map(buffer => ({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
  await pressButton(page, 'Add photo');
  await pressButton(page, 'Choose from gallery');
  await expect(
    page.getByRole('button', {name: `Remove photo ${names.length}`}),
  ).toBeVisible();
}

export async function sendReport(phone: Phone) {
  await pressButton(phone.page, 'Send report');
  await expect(
    phone.page.getByRole('heading', {name: 'My reports'}),
  ).toBeVisible();
  await phone.waitUntilIdle();
}
