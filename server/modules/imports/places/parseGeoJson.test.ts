import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {ImportError} from '../importIssues';
import {
  buildFeature,
  buildGeoJson,
  buildOsmNode,
  buildParseContext,
} from '../testing/importFiles';
import {parsePlaces} from './parsePlaces';

const RING = [
  [9.2, 48.4],
  [9.202, 48.4],
  [9.202, 48.402],
  [9.2, 48.402],
  [9.2, 48.4],
];
const MUSEUM_TAGS = {name: 'Museum', tourism: 'museum'};

function parseText(text: string, options = {}) {
  return parsePlaces(
    Buffer.from(text),
    {columns: {}, ...options},
    buildParseContext(),
  );
}

function parseFeatures(...features: object[]) {
  return parseText(buildGeoJson(...features));
}

describe('OpenStreetMap GeoJSON', () => {
  it('reads the address and contact tags', () => {
    const tags = {
      'addr:street': 'Marktplatz',
      'addr:housenumber': '4',
      'addr:postcode': '72000',
      'addr:city': 'Lindenbrück',
      'contact:phone': '+49 7121 100;+49 7121 200',
      website: 'www.cafe.example',
    };

    expect(
      parseFeatures(buildOsmNode(1, tags)).entries[0]?.input,
    ).toMatchObject({
      address: 'Marktplatz 4, 72000 Lindenbrück',
      phone: '+49 7121 100',
      website: 'https://www.cafe.example',
    });
  });

  it.each([
    [{amenity: 'nightclub;restaurant'}, 'gastronomy'],
    [{amenity: 'townhall'}, 'public_facility'],
    [{amenity: 'parking'}, 'infrastructure'],
    [{shop: 'bakery'}, 'retail'],
    [{shop: 'hairdresser'}, 'business'],
    [{amenity: 'bench', tourism: 'viewpoint'}, 'sight'],
    [{tourism: 'information', information: 'office'}, 'public_facility'],
  ])('maps %o to %s', (tags, category) => {
    expect(
      parseFeatures(buildFeature({name: 'A', ...tags})).entries[0]?.input
        .category,
    ).toBe(category);
  });

  it.each([
    [
      'osmium attributes',
      buildFeature({...MUSEUM_TAGS, '@type': 'way', '@id': 12}),
    ],
    ['an osmium area id', {...buildFeature(MUSEUM_TAGS), id: 'a24'}],
    ['an Overpass Turbo id', buildFeature({...MUSEUM_TAGS, '@id': 'way/12'})],
  ])('derives the id from %s', (_title, feature) => {
    expect(parseFeatures(feature).entries[0]?.id).toBe('osm-w12');
  });

  it('positions a polygon at its centroid', () => {
    const {entries} = parseFeatures(
      buildFeature(MUSEUM_TAGS, {type: 'MultiPolygon', coordinates: [[RING]]}),
    );

    expect(entries[0]?.input).toMatchObject({lat: 48.401, lon: 9.201});
  });

  it('imports a way without an id once when it is exported as both line and area', () => {
    const {skippedRows} = parseFeatures(
      buildFeature(MUSEUM_TAGS, {type: 'LineString', coordinates: RING}),
      buildFeature(MUSEUM_TAGS, {
        type: 'Polygon',
        coordinates: [[...RING].reverse()],
      }),
    );

    expect(skippedRows).toMatchObject([
      {sourcePosition: 2, code: 'duplicate_entry'},
    ]);
  });

  it.each([
    [
      'not_a_place',
      buildFeature({
        name: 'Pass',
        tourism: 'information',
        information: 'guidepost',
      }),
    ],
    ['name_missing', buildFeature({amenity: 'cafe'})],
    ['coordinates_missing', buildFeature(MUSEUM_TAGS, null)],
    [
      'outside_municipality',
      buildFeature(MUSEUM_TAGS, {type: 'Point', coordinates: [9.2, 48.44]}),
    ],
  ])('skips a feature with the reason %s', (code, feature) => {
    expect(parseFeatures(buildOsmNode(1), feature).skippedRows).toMatchObject([
      {sourcePosition: 2, code},
    ]);
  });

  it('keeps a place whose hours cannot be read', () => {
    expect(
      parseFeatures(buildOsmNode(1, {opening_hours: 'fixme'})),
    ).toMatchObject({
      entries: [{input: {hours: []}}],
      warnings: [
        {
          label: 'Corner café',
          code: 'hours_unreadable',
          params: {value: 'fixme'},
        },
      ],
    });
  });

  it('omits a website that is not a web address', () => {
    expect(
      parseFeatures(buildOsmNode(1, {website: 'javascript:alert(1)'})),
    ).toMatchObject({
      entries: [{input: {website: null}}],
      warnings: [{code: 'field_ignored'}],
    });
  });
});

describe('municipal GeoJSON', () => {
  it('reads properties like CSV columns', () => {
    const {entries} = parseText(
      buildGeoJson(buildFeature({NOM: 'Fontaine', ADRESSE: '1 rue Haute'})),
      {category: 'sight'},
    );

    expect(entries).toMatchObject([
      {input: {name: 'Fontaine', address: '1 rue Haute', category: 'sight'}},
    ]);
  });

  it('reads coordinates that are written as text', () => {
    const {entries} = parseFeatures(
      buildFeature(MUSEUM_TAGS, {type: 'Point', coordinates: ['9.2', '48.4']}),
    );

    expect(entries[0]?.input).toMatchObject({lat: 48.4, lon: 9.2});
  });

  it('reports projected coordinates', () => {
    const feature = buildFeature(
      {NOM: 'Fontaine'},
      {type: 'Point', coordinates: [768049, 6280920]},
    );

    expect(() => parseFeatures(feature)).toThrow('projected');
  });

  it('reports a truncated file', () => {
    expect(() => parseText(buildGeoJson(buildOsmNode(1)).slice(0, -5))).toThrow(
      'not valid GeoJSON',
    );
  });
});

it('accounts for every feature, whatever its properties and geometry', () => {
  const tagsArbitrary = fc.dictionary(
    fc.constantFrom(
      'name',
      'amenity',
      'phone',
      'website',
      'opening_hours',
      'description',
      '@id',
    ),
    fc.oneof(fc.jsonValue(), fc.string({unit: 'binary'})),
  );
  const featureArbitrary = fc.oneof(
    tagsArbitrary.map(tags => buildFeature({...MUSEUM_TAGS, ...tags})),
    fc
      .jsonValue()
      .map(coordinates =>
        buildFeature(MUSEUM_TAGS, {type: 'Polygon', coordinates}),
      ),
  );
  fc.assert(
    fc.property(fc.array(featureArbitrary), features => {
      const {entries, skippedRows} = parseFeatures(
        buildOsmNode(1),
        ...features,
      );

      expect(entries.length + skippedRows.length).toBe(features.length + 1);
    }),
  );
});

it('rejects arbitrary bytes with an ImportError', () => {
  fc.assert(
    fc.property(fc.uint8Array(), bytes => {
      expect(() =>
        parsePlaces(bytes, {columns: {}}, buildParseContext()),
      ).toThrow(ImportError);
    }),
  );
});
