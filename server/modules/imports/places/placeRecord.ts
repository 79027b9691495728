import {
  type PlaceCategory,
  placeInputSchema,
} from '@townbell/domain/content/place';
import {
  type BoundingBox,
  isWithinMunicipality,
} from '@townbell/domain/geo/boundingBox';
import {
  type Coordinates,
  coordinatesSchema,
} from '@townbell/domain/geo/coordinates';
import {foldText} from '@townbell/domain/search/searchText';

import type {ConvertHours} from '../hours/hoursConverter';
import {createImportIssue, ImportError} from '../importIssues';
import {
  createHashedId,
  fitText,
  roundDegrees,
  validateInput,
} from '../parsing/importFields';
import {cleanMultilineText, cleanText} from '../parsing/importText';
import type {AddWarning, ImportTown, PlaceItem} from '../parsing/parsedFile';

/** Countries that write the house number before the street. */
const NUMBER_FIRST_COUNTRY_CODES = new Set([
  'au',
  'ca',
  'fr',
  'gb',
  'ie',
  'lu',
  'mc',
  'nz',
  'us',
]);
/** Projected coordinates are metres from a distant origin. */
const MIN_PROJECTED_COORDINATE = 1000;

type PlaceTextField =
  | 'name'
  | 'address'
  | 'street'
  | 'houseNumber'
  | 'postcode'
  | 'city'
  | 'phone'
  | 'website'
  | 'description'
  | 'hours';

/** A place as one of the formats describes it, before cleaning and validation. */
export interface PlaceRecord {
  /** The id that the source guarantees to be globally unique, if any. */
  globalId: string | null;
  rowId: string | null;
  category: PlaceCategory;
  position: Coordinates;
  texts: Partial<Record<PlaceTextField, string>>;
}

interface PlaceContext {
  town: ImportTown;
  convertHours: ConvertHours;
}

/** Returns `position` rounded, or throws if it is not in degrees or not in the municipality. */
export function validatePosition(
  position: Coordinates | null,
  box: BoundingBox,
): Coordinates {
  if (!position || (position.lat === 0 && position.lon === 0))
    throw new ImportError('coordinates_missing');
  const {lat, lon} = position;
  const value = `${roundDegrees(lat)}, ${roundDegrees(lon)}`;
  if (Math.max(Math.abs(lat), Math.abs(lon)) > MIN_PROJECTED_COORDINATE)
    throw new ImportError('coordinates_projected', {value});
  if (!isWithinMunicipality(position, box)) {
    if (isWithinMunicipality({lat: lon, lon: lat}, box))
      throw new ImportError('coordinates_swapped', {value});
    const isValid = coordinatesSchema.safeParse(position).success;
    throw new ImportError(
      isValid ? 'outside_municipality' : 'coordinates_invalid',
      {value},
    );
  }
  return {lat: roundDegrees(lat), lon: roundDegrees(lon)};
}

function joinParts(parts: (string | undefined)[], separator: string): string {
  return parts
    .map(part => cleanText(part ?? ''))
    .filter(part => part !== '')
    .join(separator);
}

function formatAddress(
  {address = '', street, houseNumber, postcode, city}: PlaceRecord['texts'],
  countryCode: string,
): string {
  const streetName = street ?? joinParts(address.split('\n'), ', ');
  const isNumberFirst = NUMBER_FIRST_COUNTRY_CODES.has(
    countryCode.toLowerCase(),
  );
  const streetLine =
    streetName &&
    joinParts(
      isNumberFirst ? [houseNumber, streetName] : [streetName, houseNumber],
      ' ',
    );
  const cityLine = joinParts([postcode, city], ' ');
  return streetLine.endsWith(` ${cityLine}`)
    ? streetLine
    : joinParts([streetLine, cityLine], ', ');
}

/** Returns the first of the semicolon-separated values, or null with a warning if it is invalid. */
function readContact(
  field: 'phone' | 'website',
  text: string,
  addWarning: AddWarning,
): string | null {
  const value = cleanText(
    text.split(field === 'phone' ? ';' : /;\s*(?=https?:|www\.)/)[0] ?? '',
  );
  const result = placeInputSchema.shape[field].safeParse(value);
  if (
    result.success &&
    (field === 'website' ||
      value === '' ||
      /\d{3}/.test(value.replace(/\W/g, '')))
  )
    return result.data;
  addWarning(createImportIssue('field_ignored', {field, value}));
  return null;
}

export function convertPlaceRecord(
  {globalId, rowId, category, position, texts}: PlaceRecord,
  {town, convertHours}: PlaceContext,
  addWarning: AddWarning,
): PlaceItem {
  const {shape} = placeInputSchema;
  const name = fitText(
    'name',
    cleanText(texts.name ?? ''),
    shape.name,
    addWarning,
  );
  if (name === '') throw new ImportError('name_missing');

  const hoursExpression =
    joinParts((texts.hours ?? '').split(/;?\s*\n/), '; ') || null;
  const conversion =
    hoursExpression === null ? null : convertHours(hoursExpression);
  if (conversion?.warning) addWarning(conversion.warning);

  const input = validateInput(placeInputSchema, {
    name,
    category,
    ...position,
    address: fitText(
      'address',
      formatAddress(texts, town.countryCode),
      shape.address.unwrap(),
      addWarning,
    ),
    phone: readContact('phone', texts.phone ?? '', addWarning),
    website: readContact('website', texts.website ?? '', addWarning),
    description: fitText(
      'description',
      cleanMultilineText(texts.description ?? ''),
      shape.description.unwrap(),
      addWarning,
    ),
    ...conversion?.schedule,
  });
  const id =
    globalId ??
    createHashedId('p', [foldText(name), position.lat, position.lon]);
  return {id, input, hoursExpression, rowId, hasGlobalId: globalId !== null};
}
