import type {Page} from '@playwright/test';

/** The browser's own log of a failed request, which is expected offline and for each 4xx response. */
const NETWORK_LOG_PREFIX = 'Failed to load resource';

/** Appends the page's uncaught errors and console errors to `errors`. */
export function collectPageErrors(page: Page, errors: string[]): void {
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (
      message.type() === 'error' &&
      !message.text().startsWith(NETWORK_LOG_PREFIX)
    )
      errors.push(message.text());
  });
}
