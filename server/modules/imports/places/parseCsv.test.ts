import fc from 'fast-check';
import Papa from 'papaparse';
import {describe, expect, it} from 'vitest';

import {buildParseContext} from '../testing/importFiles';
import {parsePlaces} from './parsePlaces';

const CLEAN_CSV = 'name,lat,lon\nCafé Cœur,48.4,9.2\n';

function parseCsv(content: string | Buffer, options = {}) {
  return parsePlaces(
    Buffer.from(content),
    {columns: {}, category: 'sight', ...options},
    buildParseContext(),
  );
}

describe('CSV', () => {
  it.each([
    ['English headers', CLEAN_CSV],
    [
      'German headers, semicolons and decimal commas',
      'Bezeichnung;Breitengrad;Längengrad\r\nCafé Cœur;48,4;9,2\r\n',
    ],
    [
      'French headers and quoted decimal commas',
      '"Libellé","Longitude","Latitude"\n"Café Cœur","9,2","48,4"',
    ],
    [
      'Windows-1252',
      Buffer.from('name,lat,lon\nCaf\xe9 C\x9cur,48.4,9.2', 'latin1'),
    ],
    ['a byte order mark', `\ufeff${CLEAN_CSV}`],
    [
      'UTF-16 and tabs',
      Buffer.from(`\ufeff${CLEAN_CSV.replaceAll(',', '\t')}`, 'utf16le'),
    ],
    [
      'title rows and empty rows',
      'Sights, as of May;;\n;;\nname;lat;lon\n\nCafé Cœur;48.4;9.2\n;;\n',
    ],
    ['a separator line', 'sep=;\nname;lat;lon\nCafé Cœur;48.4;9.2'],
    ['dBASE field types', 'NOM,C,254;X,N,19,11;Y,N,19,11\nCafé Cœur;9,2;48,4'],
    [
      'one column for both coordinates',
      'name;geo_point_2d\nCafé Cœur;48.4, 9.2',
    ],
    ['a WKT column', 'WKT;name\nPOINT (9.2 48.4);Café Cœur'],
    ['degrees and minutes', "name;lat;lon\nCafé Cœur;48°24' N;9°12' E"],
  ])('reads a file with %s', (_title, content) => {
    expect(parseCsv(content)).toMatchObject({
      entries: [{input: {name: 'Café Cœur', lat: 48.4, lon: 9.2}}],
      skippedRows: [],
      warnings: [],
    });
  });

  it.each(['72.379', '72379.0'])(
    'reads the postcode %s as digits',
    postcode => {
      const {entries} = parseCsv(
        `Name;PLZ;Ort;lat;lon\nRathaus;${postcode};Lindenbrück;48.4;9.2`,
      );

      expect(entries[0]?.input.address).toBe('72379 Lindenbrück');
    },
  );

  it('prefers a mapped column to a recognised one', () => {
    const {entries} = parseCsv('name,Objekt,lat,lon\n17,Town hall,48.4,9.2', {
      columns: {name: 'objekt'},
    });

    expect(entries[0]?.input.name).toBe('Town hall');
  });

  it("prefers a row's own category to the option", () => {
    const {entries} = parseCsv(
      'Name;Kategorie;lat;lon\nRathaus;Öffentliche Einrichtung;48.4;9.2',
    );

    expect(entries[0]?.input.category).toBe('public_facility');
  });

  it.each([
    ['coordinates_missing', 'Well,,'],
    ['coordinates_invalid', 'Well,48.400.123,9.2'],
    ['coordinates_swapped', 'Well,9.2,48.4'],
    ['column_count_mismatch', 'Well,48,4,9,2'],
    ['name_missing', ',48.4,9.2'],
  ])('skips a row with the reason %s and its row number', (code, row) => {
    expect(parseCsv(`${CLEAN_CSV}\n${row}`).skippedRows).toMatchObject([
      {sourcePosition: 4, code},
    ]);
  });

  it.each([
    ['coordinates_projected', 'name;x;y\nWell;768049,88;6280920,57', {}],
    ['coordinate_columns_missing', 'name;area\nWell;12', {}],
    ['name_column_missing', 'Objekt;lat;lon\nWell;48.4;9.2', {}],
    ['column_not_found', CLEAN_CSV, {columns: {phone: 'Ruf'}}],
    ['category_required', CLEAN_CSV, {category: undefined}],
    ['unbalanced_quotes', 'name,lat,lon\n"Well,48.4,9.2\nTower,48.4,9.2', {}],
    ['spreadsheet_file', 'PK\u0003\u0004', {}],
    ['file_empty', 'name,lat,lon\n', {}],
    ['too_many_entries', `name,lat,lon\n${'a\n'.repeat(50_001)}`, {}],
  ])('rejects a file with the reason %s', (code, content, options) => {
    expect(() => parseCsv(content, options)).toThrow(
      expect.objectContaining({issue: expect.objectContaining({code})}),
    );
  });

  it('reads the same names with any delimiter and line ending', () => {
    const nameArbitrary = fc
      .stringMatching(/^[A-Zäß][a-z,;"|' ]{0,12}z$/)
      .filter(name => !name.includes('  '));
    const formatArbitrary = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
    });
    fc.assert(
      fc.property(
        fc.array(nameArbitrary, {minLength: 1}),
        formatArbitrary,
        (names, format) => {
          const rows = names.map((name, index) => ({
            name,
            lat: 48.4 + index / 1000,
            lon: '9,2',
          }));

          const {entries} = parseCsv(Papa.unparse(rows, format));

          expect(entries.map(({input}) => input.name)).toEqual(names);
        },
      ),
    );
  });
});
