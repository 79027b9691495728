import {offsetCoordinates} from '@townbell/domain/geo/coordinates';
import {createSearchKey} from '@townbell/domain/search/searchText';
import {
  buildPlace,
  TEST_NOW,
  TOWN_CENTER,
} from '@townbell/domain/testing/builders';

import {
  filterPlaces,
  rankSuggestions,
  searchPlaces,
  sortByDistance,
} from './placeFilter';

const NO_CRITERIA = {category: null, openAt: null, timeZone: 'Europe/Berlin'};

function buildNamedPlaces(...names: string[]) {
  return names.map(name => ({name, searchKey: createSearchKey(name)}));
}

function getNames(places: readonly {name: string}[]) {
  return places.map(place => place.name);
}

it('keeps the places of the category', () => {
  const places = [
    buildPlace({category: 'sight'}),
    buildPlace({category: 'retail'}),
  ];

  expect(filterPlaces(places, {...NO_CRITERIA, category: 'retail'})).toEqual([
    places[1],
  ]);
});

it.each([
  ['an open place', [{weekday: 3, opens: '08:00', closes: '18:00'}], true],
  [
    'a place that closes soon',
    [{weekday: 3, opens: '08:00', closes: '12:10'}],
    true,
  ],
  ['a closed place', [{weekday: 3, opens: '14:00', closes: '18:00'}], false],
  ['a place with unknown hours', [], false],
])('decides whether %s is open now', (_description, hours, isKept) => {
  const places = filterPlaces([buildPlace({hours})], {
    ...NO_CRITERIA,
    openAt: TEST_NOW,
  });

  expect(places).toHaveLength(isKept ? 1 : 0);
});

it.each(['bucherei', 'buecherei', 'BÜCH', 'markt bücherei'])(
  'finds "Bücherei am Markt" by "%s"',
  query => {
    const places = buildNamedPlaces('Bücherei am Markt', 'Rathaus');

    expect(getNames(searchPlaces(places, query))).toEqual([
      'Bücherei am Markt',
    ]);
  },
);

it('returns the same array for a blank query, so that the cluster index is kept', () => {
  const places = buildNamedPlaces('Rathaus');

  expect(searchPlaces(places, '  ')).toBe(places);
});

it('ranks a match at the start of a word first', () => {
  const places = buildNamedPlaces('Freibad', 'Altes Badhaus', 'Badesee');

  expect(getNames(rankSuggestions(places, 'bad'))).toEqual([
    'Altes Badhaus',
    'Badesee',
    'Freibad',
  ]);
});

it('sorts places nearest first', () => {
  const places = [300, -100, 200].map(northM =>
    offsetCoordinates(TOWN_CENTER, {northM}),
  );

  expect(sortByDistance(places, TOWN_CENTER)).toEqual([
    places[1],
    places[2],
    places[0],
  ]);
});
