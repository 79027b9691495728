import type {PlaceImportOptions} from '@townbell/domain/imports/importRequest';
import type {ImportTable} from '@townbell/domain/imports/importTable';

import {createHoursConverter} from '../hours/hoursConverter';
import {ImportError} from '../importIssues';
import {collectEntries} from '../parsing/collectEntries';
import {decodeFile} from '../parsing/decodeFile';
import type {
  ParseContext,
  ParsedFile,
  PlaceItem,
  SourceLocation,
} from '../parsing/parsedFile';
import {countCells, readCsvTable} from './csvTable';
import {
  type GeoJsonFeature,
  readGeoJsonFeatures,
  RECORD_SEPARATOR,
} from './geoJsonFeatures';
import {getOsmName, hasOsmTags, readOsmFeature} from './osmFeatures';
import {convertPlaceRecord, type PlaceRecord} from './placeRecord';
import {assertColumns, describeTable, findColumns} from './tableColumns';
import {getRowValues, readTableRow, type Table} from './tableRows';

/** The first bytes of a ZIP archive (xlsx, ods) and of a compound file (xls), decoded as Windows-1252. */
const WORKBOOK_SIGNATURES = ['PK\u0003\u0004', 'ÐÏ\u0011à'];
const BINARY_CONTENT = /\0.?\0/s;
/** XML, iCalendar or a JSON array. */
const OTHER_TEXT_FORMAT = /^\s*(<[?!a-z]|BEGIN:|\[\s*\{)/i;

type PlaceOptions = Pick<PlaceImportOptions, 'category' | 'columns'>;

interface PlaceSource extends SourceLocation {
  readRecord: () => PlaceRecord;
}

interface SourceList {
  sources: PlaceSource[];
  table?: ImportTable;
}

function listTableSources(
  {headers, rows}: Table,
  options: PlaceOptions,
  {town}: ParseContext,
): SourceList {
  const columns = findColumns(headers, options.columns);
  assertColumns(headers, columns, {
    mappedHeaders: options.columns,
    hasGeometry: rows.some(row => row.geometry),
  });
  const sources = rows.map(row => {
    const values = getRowValues(row, columns);
    function readRecord(): PlaceRecord {
      const cellCount = countCells(row.cells);
      if (cellCount > headers.length)
        throw new ImportError('column_count_mismatch', {
          cellCount,
          headerCount: headers.length,
        });
      return readTableRow(
        {values, geometry: row.geometry},
        town,
        options.category,
      );
    }
    return {
      sourcePosition: row.sourcePosition,
      label: values.name ?? '',
      readRecord,
    };
  });
  return {sources, table: describeTable(headers)};
}

function listFeatureSources(
  features: GeoJsonFeature[],
  options: PlaceOptions,
  context: ParseContext,
): SourceList {
  if (features.length === 0) return {sources: []};
  if (Object.keys(options.columns).length === 0 && features.some(hasOsmTags)) {
    const sources = features.map(feature => ({
      sourcePosition: feature.sourcePosition,
      label: getOsmName(feature, context.town),
      readRecord: () => readOsmFeature(feature, context.town, options.category),
    }));
    return {sources};
  }
  const headers = [
    ...new Set(features.flatMap(feature => feature.propertyNames)),
  ];
  const rows = features.map(({sourcePosition, geometry, properties}) => ({
    sourcePosition,
    geometry,
    cells: headers.map(header =>
      Object.hasOwn(properties, header) ? properties[header] : undefined,
    ),
  }));
  return listTableSources({headers, rows}, options, context);
}

/** Fails the import when one cause that concerns the whole file has left no place to import. */
function assertUsableFile({
  entries,
  skippedRows,
  table,
}: ParsedFile<PlaceItem>): void {
  if (entries.length > 0) return;
  if (skippedRows.length === 0) throw new ImportError('file_empty');
  const projectedRow = skippedRows.find(
    ({code}) => code === 'coordinates_projected',
  );
  if (projectedRow)
    throw new ImportError(projectedRow.code, projectedRow.params, table);
  if (
    skippedRows.some(
      ({code}) => code === 'category_missing' || code === 'category_unknown',
    )
  ) {
    throw new ImportError('category_required', {}, table);
  }
}

/** Parses CSV, GeoJSON with OpenStreetMap tags, or GeoJSON whose properties are read like CSV columns. */
export function parsePlaces(
  bytes: Uint8Array,
  options: PlaceOptions,
  context: ParseContext,
): ParsedFile<PlaceItem> {
  const text = decodeFile(bytes);
  if (WORKBOOK_SIGNATURES.some(signature => text.startsWith(signature)))
    throw new ImportError('spreadsheet_file');
  if (BINARY_CONTENT.test(text) || OTHER_TEXT_FORMAT.test(text)) {
    throw new ImportError('wrong_format', {expectedFormat: 'CSV / GeoJSON'});
  }
  const isGeoJson =
    text.trimStart().startsWith('{') || text.startsWith(RECORD_SEPARATOR);
  const {sources, table} = isGeoJson
    ? listFeatureSources(readGeoJsonFeatures(text), options, context)
    : listTableSources(readCsvTable(text, options.columns), options, context);

  const placeContext = {
    town: context.town,
    convertHours: createHoursConverter(context),
  };
  const parsedFile: ParsedFile<PlaceItem> = {
    positionUnit: isGeoJson ? 'feature' : 'row',
    table,
    ...collectEntries(
      sources,
      (source, addWarning) => [
        convertPlaceRecord(source.readRecord(), placeContext, addWarning),
      ],
      context,
    ),
  };
  assertUsableFile(parsedFile);
  return parsedFile;
}
