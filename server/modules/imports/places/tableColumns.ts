import {
  PLACE_COLUMN_FIELDS,
  type PlaceColumnField,
  type PlaceImportOptions,
} from '@townbell/domain/imports/importRequest';
import {
  type ImportTable,
  MAX_LISTED_HEADER_COUNT,
} from '@townbell/domain/imports/importTable';
import {foldText} from '@townbell/domain/search/searchText';

import {ImportError} from '../importIssues';
import {cleanText} from '../parsing/importText';

/** English, German and French headers as `getHeaderKey` spells them, best match first. */
const HEADER_KEYS: Record<PlaceColumnField, string> = {
  id: 'id uuid objectid identifier kennung identifiant',
  name: 'name nom bezeichnung title titel titre placename libelle libel designation designatio denomination intitule einrichtung label',
  category: 'category kategorie categorie rubrik rubrique type typ art',
  lat: 'latitude lat breitengrad geografischebreite geographischebreite geobreite y pointy ycoord coordy ykoordinate ylat northing hochwert nordwert breite',
  lon: 'longitude lon lng long langengrad laengengrad geografischelange geographischelange geolange x pointx xcoord coordx xkoordinate xlong easting rechtswert ostwert lange laenge',
  coordinates:
    'coordinates koordinaten coordonnees geopoint geopoint2d latlon latlng gps wkt geometry geom',
  address: 'address adresse anschrift fulladdress',
  street: 'street strasse str streetaddress rue voie',
  houseNumber: 'housenumber houseno hausnummer hausnr hnr numerodevoie numvoie',
  postcode: 'postcode postalcode zip zipcode plz postleitzahl codepostal cp',
  city: 'city town ort stadt gemeinde ville commune',
  phone: 'phone telephone phonenumber telefon telefonnummer tel',
  website:
    'website webseite homepage siteweb siteinternet url web internet link',
  description: 'description beschreibung descriptif descriptio',
  hours:
    'openinghours hours offnungszeiten oeffnungszeiten horaires horairesdouverture',
};
/** The field type that LibreOffice appends to the headers of a shapefile's table, as in `NOM,C,254`. */
const DBASE_TYPE_SUFFIX = /,[CDFLN](,\d+){0,2}$/;
const QUALIFIER = /\([^()]*\)|\[[^[\]]*\]|wgs ?84/gi;

/** The column index of each field that the table has. */
export type ColumnIndices = Partial<Record<PlaceColumnField, number>>;

function stripHeaderType(header: string): string {
  return header.trim().replace(DBASE_TYPE_SUFFIX, '');
}

function getHeaderKey(header: string): string {
  return foldText(stripHeaderType(header).replace(QUALIFIER, '')).replaceAll(
    ' ',
    '',
  );
}

/** Matches `headers` to fields. A field in `mappedHeaders` matches only that header, which no other field then takes. */
export function findColumns(
  headers: string[],
  mappedHeaders: PlaceImportOptions['columns'],
): ColumnIndices {
  const headerKeys = headers.map(getHeaderKey);
  const columns: ColumnIndices = {};
  for (const field of PLACE_COLUMN_FIELDS) {
    const mappedHeader = mappedHeaders[field];
    if (mappedHeader === undefined) continue;
    const mappedKey = foldText(stripHeaderType(mappedHeader));
    const index = headers.findIndex(
      header => foldText(stripHeaderType(header)) === mappedKey,
    );
    if (index === -1) continue;
    columns[field] = index;
    headerKeys[index] = '';
  }
  for (const field of PLACE_COLUMN_FIELDS.filter(
    name => !(name in mappedHeaders),
  )) {
    const key = HEADER_KEYS[field]
      .split(' ')
      .find(candidate => headerKeys.includes(candidate));
    if (key !== undefined) columns[field] = headerKeys.indexOf(key);
  }
  return columns;
}

/** Lists the headers that a field can be mapped to, and those that are recognised without a mapping. */
export function describeTable(headers: string[]): ImportTable {
  const labels = headers.map(header => cleanText(stripHeaderType(header)));
  const recognizedHeaders = Object.entries(findColumns(headers, {})).map(
    ([field, index]) => [field, labels[index]] as const,
  );
  return {
    headers: [...new Set(labels)]
      .filter(label => label !== '')
      .slice(0, MAX_LISTED_HEADER_COUNT),
    recognizedHeaders: Object.fromEntries(recognizedHeaders),
  };
}

/** Throws if the table lacks a mapped column, the name, or the coordinates that no geometry supplies. */
export function assertColumns(
  headers: string[],
  columns: ColumnIndices,
  {
    mappedHeaders,
    hasGeometry,
  }: {mappedHeaders: PlaceImportOptions['columns']; hasGeometry: boolean},
): void {
  const table = describeTable(headers);
  const params = {
    headers: table.headers.join(', '),
  };
  for (const field of PLACE_COLUMN_FIELDS) {
    const header = mappedHeaders[field];
    if (header !== undefined && !(field in columns))
      throw new ImportError('column_not_found', {header, ...params}, table);
  }
  if (!('name' in columns))
    throw new ImportError('name_column_missing', params, table);
  if (
    hasGeometry ||
    'coordinates' in columns ||
    ('lat' in columns && 'lon' in columns)
  )
    return;
  throw new ImportError('coordinate_columns_missing', params, table);
}
