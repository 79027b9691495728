import {
  PLACE_CATEGORIES,
  type PlaceCategory,
} from '@townbell/domain/content/place';
import {
  PLACE_COLUMN_FIELDS,
  type PlaceColumnField,
} from '@townbell/domain/imports/importRequest';
import {foldText} from '@townbell/domain/search/searchText';

import {ImportError} from '../importIssues';
import {cleanText} from '../parsing/importText';
import type {ImportTown} from '../parsing/parsedFile';
import {parseCoordinateCells} from './coordinateText';
import {getGeometryPosition} from './geometryPosition';
import {type PlaceRecord, validatePosition} from './placeRecord';
import type {ColumnIndices} from './tableColumns';

/** The English, German and French names of each category, folded and without spaces. */
const CATEGORY_NAMES: Record<PlaceCategory, RegExp> = {
  sight:
    /^(sights?|attractions?|sehenswue?rdigkeit(en)?|sitetouristique|patrimoine|monuments?|museum|musee)$/,
  public_facility:
    /^(publicfacilit(y|ies)|oe?ffentlicheeinrichtung(en)?|(equipement|service)s?publics?)$/,
  infrastructure: /^(infrastructures?|infrastruktur)$/,
  retail:
    /^(retail|shops?|shopping|(einzel)?handel|einkaufen|geschae?fte?|commerces?)$/,
  business:
    /^(business(es)?|gewerbe|unternehmen|dienstleistung(en)?|entreprises?)$/,
  gastronomy: /^(gastronom(y|ie)|restaurants?|restauration|cafes?)$/,
};
/** What spreadsheets and database exports write for an empty value. */
const EMPTY_VALUE = /^(|-|–|null|<null>|\\N|#?n\/a|#nv|nan|k\. ?a\.)$/i;

/** A row of a CSV file, or the properties of a GeoJSON feature. */
interface TableRow {
  sourcePosition: number;
  cells: (string | undefined)[];
  geometry?: unknown;
}

export interface Table {
  headers: string[];
  rows: TableRow[];
}

type RowValues = Partial<Record<PlaceColumnField, string>>;

const DIGIT_FIELDS: PlaceColumnField[] = ['id', 'postcode', 'houseNumber'];
const FORMATTED_INTEGER = /^(\d{1,3}[,.'\s]\d{3}|\d+)(?:[,.]0{1,2})?$/;

/** Undoes a spreadsheet's number format, as in `72.379` or `12.0`. */
function removeNumberFormat(cell: string): string {
  return FORMATTED_INTEGER.exec(cell)?.[1]?.replace(/\D/, '') ?? cell;
}

export function getRowValues(
  {cells}: TableRow,
  columns: ColumnIndices,
): RowValues {
  const values: RowValues = {};
  for (const field of PLACE_COLUMN_FIELDS) {
    const cell = cells[columns[field] ?? -1]?.trim() ?? '';
    if (EMPTY_VALUE.test(cell)) continue;
    values[field] = DIGIT_FIELDS.includes(field)
      ? removeNumberFormat(cell)
      : cell;
  }
  return values;
}

function getRowCategory(
  value: string | undefined,
  fallback?: PlaceCategory,
): PlaceCategory {
  const key = foldText(value ?? '').replaceAll(' ', '');
  const category =
    PLACE_CATEGORIES.find(candidate => CATEGORY_NAMES[candidate].test(key)) ??
    fallback;
  if (category) return category;
  throw value === undefined
    ? new ImportError('category_missing')
    : new ImportError('category_unknown', {value});
}

export function readTableRow(
  {values, geometry}: {values: RowValues; geometry?: unknown},
  town: ImportTown,
  fallbackCategory?: PlaceCategory,
): PlaceRecord {
  const position =
    getGeometryPosition(geometry) ?? parseCoordinateCells(values);
  return {
    globalId: null,
    rowId: values.id === undefined ? null : cleanText(values.id),
    position: validatePosition(position, town.boundingBox),
    category: getRowCategory(values.category, fallbackCategory),
    texts: values,
  };
}
