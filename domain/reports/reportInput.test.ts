import {expect, it} from 'vitest';

import {offsetCoordinates} from '../geo/coordinates';
import {buildMunicipality, TOWN_CENTER} from '../testing/builders';
import {buildReportInput} from '../testing/reportBuilders';
import {getFieldErrors} from '../validation/fieldErrors';
import {createReportFormSchema} from './reportInput';

const {boundingBox} = buildMunicipality();
const schema = createReportFormSchema(boundingBox);
const northEdge = {lat: boundingBox.north, lon: TOWN_CENTER.lon};

function getErrors(overrides) {
  return getFieldErrors(
    schema.safeParse(buildReportInput(overrides)).error?.issues ?? [],
  );
}

it('accepts a location 1.9 km outside the bounding box', () => {
  expect(getErrors(offsetCoordinates(northEdge, {northM: 1900}))).toEqual({});
});

it('rejects a location 2.1 km outside the bounding box', () => {
  expect(getErrors(offsetCoordinates(northEdge, {northM: 2100}))).toEqual({
    lat: {code: 'outside_municipality'},
  });
});

it.each([
  [9, {description: {code: 'too_short', limit: 10}}],
  [10, {}],
  [1000, {}],
  [1001, {description: {code: 'too_long', limit: 1000}}],
])('validates a description of %i characters', (length, expectedErrors) => {
  expect(getErrors({description: 'a'.repeat(length)})).toEqual(expectedErrors);
});

it('parses blank contact fields to null', () => {
  const form = schema.parse(
    buildReportInput({contactName: ' ', contactEmail: ''}),
  );

  expect(form).toMatchObject({contactName: null, contactEmail: null});
});

it('rejects a malformed e-mail address', () => {
  expect(getErrors({contactEmail: 'anna@'})).toEqual({
    contactEmail: {code: 'invalid_email'},
  });
});
