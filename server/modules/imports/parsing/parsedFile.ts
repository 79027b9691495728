import type {EventInput} from '@townbell/domain/content/event';
import type {PlaceInput} from '@townbell/domain/content/place';
import type {RouteInput} from '@townbell/domain/content/route';
import type {BoundingBox} from '@townbell/domain/geo/boundingBox';
import type {ImportIssue, RowIssue} from '@townbell/domain/imports/importIssue';
import type {ImportResult} from '@townbell/domain/imports/importResult';
import type {Locale} from '@townbell/domain/municipality/locale';

/** The settings of the municipality that parsers depend on. */
export interface ImportTown {
  timeZone: string;
  locale: Locale;
  countryCode: string;
  regionName: string | null;
  boundingBox: BoundingBox;
}

export interface ParseContext {
  town: ImportTown;
  now: Date;
  onProgress?: (completedCount: number, totalCount: number) => void;
}

export type SourceLocation = Pick<RowIssue, 'sourcePosition' | 'label'>;
export type AddWarning = (issue: ImportIssue) => void;

interface ImportItem<Input> {
  /** Derived from the source, so that a repeated import yields the same id. */
  id: string;
  input: Input;
}

export interface PlaceItem extends ImportItem<PlaceInput> {
  /** The opening_hours expression that `input`'s hours were generated from. */
  hoursExpression: string | null;
  /** The value of a table's id column, which is unique only within that table. */
  rowId: string | null;
  hasGlobalId: boolean;
}

export interface EventItem extends ImportItem<
  EventInput & {seriesId: string | null}
> {
  /** Identifies the calendar's event, which has one item for each occurrence. */
  groupId: string;
}

export type RouteItem = ImportItem<RouteInput>;

export interface ParsedFile<Item> extends Pick<
  ImportResult,
  'positionUnit' | 'skippedRows' | 'warnings' | 'table'
> {
  entries: (Item & SourceLocation)[];
}

export interface ImportFile {
  bytes: Uint8Array;
  fileName: string;
}
