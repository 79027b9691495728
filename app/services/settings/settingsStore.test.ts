import {createTestServices} from '../../testing/testPlatform';

it.each([
  ['the default without a stored value', {}, 2],
  ['the stored value after a restart', {offerRadiusKm: 5}, 5],
  ['the default for an invalid stored value', {offerRadiusKm: 500}, 2],
])('returns %s', async (_title, settings, expectedRadiusKm) => {
  const {services} = await createTestServices({settings});

  expect(services.settings.get('offerRadiusKm')).toBe(expectedRadiusKm);
});

it('throws and keeps the value when the write fails', async () => {
  const {services, platform} = await createTestServices();
  platform.database.failWrites();

  expect(() => services.settings.update({offerRadiusKm: 5})).toThrow();
  expect(services.settings.get('offerRadiusKm')).toBe(2);
});

it('prefers the language setting to the language of the device', async () => {
  const {services} = await createTestServices({languageTags: ['de-AT']});
  expect(services.i18n.language).toBe('de');

  services.settings.update({localeOverride: 'en'});

  expect(services.i18n.language).toBe('en');
});
