import {describe, expect, it} from 'vitest';

import {buildParseContext} from '../testing/importFiles';
import {parsePlaces} from './parsePlaces';
import {describeTable} from './tableColumns';

describe('describeTable', () => {
  it('lists each header once and omits blank ones', () => {
    expect(
      describeTable(['Objekt', '', 'Objekt', 'Lage, genau']).headers,
    ).toEqual(['Objekt', 'Lage, genau']);
  });

  it('names the header of each recognised field', () => {
    expect(
      describeTable(['NOM,C,254', 'Breite', 'Objekt']).recognizedHeaders,
    ).toEqual({name: 'NOM', lat: 'Breite'});
  });

  it('is included in the error for a file without a name column', () => {
    const parseFile = () =>
      parsePlaces(
        Buffer.from('Objekt;lat;lon\nWell;48.4;9.2'),
        {columns: {}},
        buildParseContext(),
      );
    const table = {
      headers: ['Objekt', 'lat', 'lon'],
      recognizedHeaders: {lat: 'lat', lon: 'lon'},
    };

    expect(parseFile).toThrow(
      expect.objectContaining({issue: expect.objectContaining({table})}),
    );
  });
});
