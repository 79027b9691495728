import type {RouteType} from '@townbell/domain/content/route';
import type {ImportIssue} from '@townbell/domain/imports/importIssue';
import type {PlaceImportOptions} from '@townbell/domain/imports/importRequest';

import type {ParsedCalendar} from '../events/parseEvents';
import type {HoursConversion} from '../hours/hoursConverter';
import type {ParsedGpx} from '../routes/parseGpx';
import type {
  ImportFile,
  ImportTown,
  ParsedFile,
  PlaceItem,
  RouteItem,
} from './parsedFile';

export type ParserTask =
  | ({kind: 'places'; file: ImportFile} & Pick<
      PlaceImportOptions,
      'category' | 'columns'
    >)
  | {kind: 'events'; file: ImportFile; category?: string}
  | {kind: 'routes'; file: ImportFile; type: RouteType}
  | {kind: 'gpx'; file: ImportFile}
  | {kind: 'hours'; expressions: string[]};

export interface ParserOutputs {
  places: ParsedFile<PlaceItem>;
  events: ParsedCalendar;
  routes: ParsedFile<RouteItem>;
  gpx: ParsedGpx;
  hours: {entries: ({expression: string} & HoursConversion)[]};
}

export interface ParserRequest {
  task: ParserTask;
  town: ImportTown;
  now: Date;
}

/** Entries arrive in batches, so that deserializing a large file does not block the server's event loop. */
export type ParserMessage =
  | {type: 'progress'; completedCount: number; totalCount: number}
  | {type: 'entries'; entries: unknown[]}
  | {type: 'succeeded'; summary: object}
  | {type: 'failed'; issue: ImportIssue};
