import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';

import {expect, it} from 'vitest';

import {readMunicipalityConfig} from './municipalityConfig';

const EXAMPLE_PATH = fileURLToPath(
  new URL('../docs/municipality.example.json', import.meta.url),
);

it('accepts every field of the example file', () => {
  expect(readMunicipalityConfig(EXAMPLE_PATH)).toMatchObject(
    JSON.parse(readFileSync(EXAMPLE_PATH, 'utf8')),
  );
});
