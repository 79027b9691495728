import type {Page} from '@playwright/test';

const NOTIFICATION_EVENT = 'colorschemeemulated';

/**
 * Chromium drops a media query's change event when a render reads the query first, which leaves components in the
 * previous scheme. This lets `setColorScheme` dispatch the event again. Call it before the page loads.
 */
export async function enableColorSchemeChanges(page: Page): Promise<void> {
  await page.addInitScript(eventName => {
    const matchMedia = window.matchMedia.bind(window);
    window.matchMedia = media => {
      const query = matchMedia(media);
      if (media.includes('prefers-color-scheme')) {
        window.addEventListener(eventName, () =>
          query.dispatchEvent(
            new MediaQueryListEvent('change', {media, matches: query.matches}),
          ),
        );
      }
      return query;
    };
  }, NOTIFICATION_EVENT);
}

export async function setColorScheme(
  page: Page,
  colorScheme: 'light' | 'dark',
): Promise<void> {
  await page.emulateMedia({colorScheme});
  await page.evaluate(
    eventName => window.dispatchEvent(new Event(eventName)),
    NOTIFICATION_EVENT,
  );
}
