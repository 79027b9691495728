import type {Coordinates} from '@townbell/domain/geo/coordinates';

import type {PlatformServices} from '../../platform/PlatformServices';

export interface Destination extends Coordinates {
  name: string;
}

/** Returns the URL that hands `destination` to the device's maps app. */
export function getDirectionsUrl(
  {lat, lon, name}: Destination,
  os: PlatformServices['device']['os'],
): string {
  const coordinates = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  if (os === 'ios') return `maps://?daddr=${coordinates}`;
  // Parentheses delimit the label, and encodeURIComponent does not escape them.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${coordinates}?q=${coordinates}(${label})`;
}

/** Dials the first number in `phone`, without the trunk prefix of "+49 (0) 7121 …". */
export function getPhoneUrl(phone: string): string {
  const [firstNumber = ''] =
    /[+(\d][\d\s()./\u2010-\u2015-]*/.exec(phone) ?? [];
  const dialedNumber = firstNumber.startsWith('+')
    ? firstNumber.replace('(0)', '')
    : firstNumber;
  return `tel:${dialedNumber.replace(/[^+\d]/g, '')}`;
}

/** Returns the host of `url` without "www.". A path can be several lines long. */
export function getWebsiteLabel(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/[/?#].*$/, '');
}
