import {resolveLocale} from './resolveLocale';

it('returns the first supported language of the device', () => {
  expect(resolveLocale(['fr-CH', 'de-CH', 'en-GB'])).toBe('de');
});

it('returns English when no language of the device is supported', () => {
  expect(resolveLocale(['fr-FR'])).toBe('en');
});

it('prefers the override to the language of the device', () => {
  expect(resolveLocale(['de-DE'], 'en')).toBe('en');
});
