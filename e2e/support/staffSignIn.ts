import type {Page} from '@playwright/test';

import {pressButton} from './pressButton';
import type {Town} from './Town';

/** Completes the visible staff sign-in with the code that the SMTP sink receives. */
export async function signInWithMailedCode(
  page: Page,
  town: Town,
  email: string,
) {
  await page.getByRole('textbox', {name: 'Work e-mail address'}).fill(email);
  await pressButton(page, 'Send code');
  const {signInCode} = await town.mailbox.waitForMessage(
    mail => mail.signInCode !== null && mail.recipients.includes(email),
  );
  await page
    .getByRole('textbox', {name: '8-digit code'})
    .fill(signInCode ?? '');
  await pressButton(page, 'Sign in');
}
