import {getDirectionsUrl, getPhoneUrl, getWebsiteLabel} from './externalUrls';

const destination = {lat: 48.4, lon: 9.2, name: 'Bar & Grill (Süd)'};

it('hands the coordinates to Apple Maps on iOS', () => {
  expect(getDirectionsUrl(destination, 'ios')).toBe(
    'maps://?daddr=48.400000,9.200000',
  );
});

it('encodes the name in the geo URL on Android', () => {
  expect(getDirectionsUrl(destination, 'android')).toBe(
    'geo:48.400000,9.200000?q=48.400000,9.200000(Bar%20%26%20Grill%20S%C3%BCd)',
  );
});

it.each([
  ['01234 555 014', 'tel:01234555014'],
  ['(07121) 303-0', 'tel:071213030'],
  ['+49 (0) 7121 / 3030', 'tel:+4971213030'],
  ['+423 232 11 22; +423 232 11 23', 'tel:+4232321122'],
  ['Tel. 07121 3030 (mornings)', 'tel:071213030'],
])('dials "%s" as %s', (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});

it.each([
  ['https://www.cafe.example/', 'cafe.example'],
  ['http://town.example/library?utm_source=map', 'town.example'],
])('shows %s as %s', (url, expectedLabel) => {
  expect(getWebsiteLabel(url)).toBe(expectedLabel);
});
