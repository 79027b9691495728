import type {Page} from '@playwright/test';

/** Picks the date of the offer form's End field. */
export async function pickOfferEndDate(page: Page, date: string) {
  await page.getByRole('button', {name: /^End, Date/}).click();
  await page.getByRole('dialog').locator('input').fill(date);
  await page.getByRole('dialog').getByRole('button', {name: 'Done'}).click();
}
