import {buildNewsItem, TEST_NOW} from '@townbell/domain/testing/builders';
import {getFieldErrors} from '@townbell/domain/validation/fieldErrors';

import {createNewsFormSchema, getNewsFormValues} from './newsForm';

const PAST_INSTANT = '2027-05-01T10:00:00.000Z';

function parseForm(values, storedItem = null) {
  return createNewsFormSchema(storedItem, () => TEST_NOW).safeParse({
    ...getNewsFormValues(storedItem),
    title: 'Title',
    body: 'Text',
    ...values,
  });
}

it('omits push while its switch is off', () => {
  expect(parseForm({pushTopic: 'events'}).data).not.toHaveProperty('push');
});

it('drops the expiry of an item that is not a warning', () => {
  expect(
    parseForm({warningExpiresAt: PAST_INSTANT}).data.warningExpiresAt,
  ).toBeNull();
});

it.each([
  [null, 'required'],
  [PAST_INSTANT, 'end_in_past'],
])('refuses a warning whose expiry is %s', (warningExpiresAt, code) => {
  const {error} = parseForm({isWarning: true, warningExpiresAt});

  expect(getFieldErrors(error.issues)).toEqual({warningExpiresAt: {code}});
});

it('accepts the unchanged expiry of an expired warning', () => {
  expect(
    parseForm({}, buildNewsItem({warningExpiresAt: PAST_INSTANT})).success,
  ).toBe(true);
});
