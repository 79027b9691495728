import {splitWebAddresses} from './webAddresses';

function getUrls(text: string) {
  return splitWebAddresses(text).flatMap(({url}) => url ?? []);
}

it.each([
  ['See https://town.example/waste.', 'https://town.example/waste'],
  ['See www.town.example, then call.', 'https://www.town.example'],
  [
    'Forms (https://town.example/forms) are online',
    'https://town.example/forms',
  ],
  ['https://wiki.example/Linde_(Fluss)', 'https://wiki.example/Linde_(Fluss)'],
  ['Unter „https://town.example/bücher“', 'https://town.example/bücher'],
  ['HTTPS://town.example/A?b=1&c=2#d!', 'https://town.example/A?b=1&c=2#d'],
])('finds the address in %j', (text, expectedUrl) => {
  expect(getUrls(text)).toEqual([expectedUrl]);
});

it.each(['Call 112.', 'javascript:alert(1)', 'https:// is the scheme'])(
  'finds no address in %j',
  text => {
    expect(getUrls(text)).toEqual([]);
  },
);

it('keeps every character of the text', () => {
  const text = 'A: www.a.example.\n\nB (http://b.example/x_(y)), end';

  const segments = splitWebAddresses(text);

  expect(segments.map(segment => segment.text).join('')).toBe(text);
});
