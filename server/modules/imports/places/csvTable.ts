import type {PlaceImportOptions} from '@townbell/domain/imports/importRequest';
import Papa from 'papaparse';

import {ImportError} from '../importIssues';
import {findColumns} from './tableColumns';
import type {Table} from './tableRows';

const DELIMITERS = [';', '\t', ',', '|'];
/** Title rows and empty rows can precede the header. */
const MAX_HEADER_ROW_NUMBER = 30;

export function countCells(cells: (string | undefined)[]): number {
  return cells.findLastIndex(cell => cell?.trim()) + 1;
}

/** Finds the delimiter and the row that together yield the most known headers, or else the most cells. */
function findHeader(
  text: string,
  mappedHeaders: PlaceImportOptions['columns'],
) {
  const candidates = DELIMITERS.flatMap(delimiter =>
    Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_HEADER_ROW_NUMBER,
    }).data.map((headers, rowIndex) => ({
      delimiter,
      rowIndex,
      headers,
      fieldCount: Object.keys(findColumns(headers, mappedHeaders)).length,
      cellCount: countCells(headers),
    })),
  );
  const [header] = candidates.sort(
    (left, right) =>
      right.fieldCount - left.fieldCount ||
      right.cellCount - left.cellCount ||
      left.rowIndex - right.rowIndex,
  );
  if (!header) throw new ImportError('file_empty');
  return header;
}

/** Reads the rows below the header, without empty ones. Positions are the row numbers that a spreadsheet shows. */
export function readCsvTable(
  fileText: string,
  mappedHeaders: PlaceImportOptions['columns'],
): Table {
  const text = fileText.replace(/\r\n?/g, '\n');
  const {delimiter, rowIndex, headers} = findHeader(text, mappedHeaders);
  const {data, errors} = Papa.parse<string[]>(text, {delimiter});
  // A stray quotation mark joins the following rows into one cell, so no later row can be trusted.
  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError)
    throw new ImportError('unbalanced_quotes', {
      row: (quoteError.row ?? 0) + 1,
    });
  const rows = data
    .map((cells, index) => ({sourcePosition: index + 1, cells}))
    .slice(rowIndex + 1)
    .filter(({cells}) => countCells(cells) > 0);
  return {headers, rows};
}
