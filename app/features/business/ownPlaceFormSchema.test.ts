import {ownPlaceFormSchema} from './ownPlaceFormSchema';

it.each([
  [' www.linde.example/menu ', 'https://www.linde.example/menu'],
  ['http://linde.example', 'http://linde.example'],
  ['', null],
])('reads the website "%s" as %s', (website, expectedUrl) => {
  expect(ownPlaceFormSchema.parse({website}).website).toBe(expectedUrl);
});

it.each(['linde', 'info@linde.example', 'ftp://linde.example'])(
  'refuses the website "%s"',
  website => {
    expect(ownPlaceFormSchema.safeParse({website}).success).toBe(false);
  },
);
