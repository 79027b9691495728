import {createNumberFormatter} from './numberFormatter';

const english = createNumberFormatter('en');

it.each([
  [43, '45\u00A0m'],
  [183, '180\u00A0m'],
  [996, '1\u00A0km'],
  [1140, '1.1\u00A0km'],
])('formats a distance of %d m as %s', (distanceM, expected) => {
  expect(english.formatDistance(distanceM)).toBe(expected);
});

it.each([
  [1, '1\u00A0kB'],
  [999_999, '1\u00A0MB'],
  [12_340_000, '12.3\u00A0MB'],
  [1_500_000_000, '1.5\u00A0GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(english.formatByteSize(byteCount)).toBe(expected);
});

it('uses German separators in German', () => {
  expect(createNumberFormatter('de').formatNumber(1234.56, 1)).toBe('1.234,6');
});
