import {createI18n} from './createI18n';

afterEach(() => jest.restoreAllMocks());

it('selects plural forms without Intl.PluralRules, as on Hermes', () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const i18n = createI18n('de');
  i18n.addResources('de', 'translation', {day_one: 'Tag', day_other: 'Tage'});

  const texts = [0, 1, 2].map(count =>
    i18n.t('day', {count, defaultValue: ''}),
  );

  expect(texts).toEqual(['Tage', 'Tag', 'Tage']);
});

it('interpolates text without HTML escaping', () => {
  const {t} = createI18n('en');

  expect(t('common.photos.remove', {number: 'A & B'})).toBe(
    'Remove photo A & B',
  );
});
