import * as z from 'zod';

import {importTableSchema} from './importTable';

/**
 * The English text of each problem that an import reports. The placeholders use i18next's syntax and name the
 * issue's `params`, so the app's translations take the same ones.
 */
export const IMPORT_ISSUE_TEMPLATES = {
  // The file cannot be imported.
  file_empty: 'The file contains no entries.',
  file_too_large: 'The file is larger than {{limitMb}} MB.',
  file_too_complex:
    'The file needs too much time or memory. Split it into smaller files.',
  too_many_entries:
    'The file has more than {{limit}} entries. Split it into smaller files.',
  wrong_format: 'The file is not in {{expectedFormat}} format.',
  spreadsheet_file:
    'The file is a spreadsheet workbook or an archive. Save the table as CSV.',
  malformed_file: 'The file is not valid {{expectedFormat}}: {{detail}}',
  incomplete_calendar:
    'The calendar is incomplete: it does not end with END:VCALENDAR.',
  unbalanced_quotes: 'Row {{row}} has a misplaced or unclosed quotation mark.',
  name_column_missing:
    'No column holds the name. The columns are: {{headers}}.',
  coordinate_columns_missing:
    'The file has no coordinates: latitude and longitude columns are missing. The columns are: {{headers}}.',
  column_not_found:
    'The file has no column "{{header}}". The columns are: {{headers}}.',
  category_required:
    'The file names no known category. Choose a category for its places.',
  no_track: 'The file contains no track or route with at least two points.',
  download_failed: 'The calendar could not be downloaded: {{detail}}',
  import_failed:
    'The import stopped because of a server error. Nothing was changed.',

  // An entry is skipped.
  name_missing: 'The entry has no name.',
  coordinates_missing: 'The entry has no coordinates.',
  coordinates_invalid:
    'The coordinates "{{value}}" are not latitude and longitude in degrees.',
  coordinates_projected:
    'The coordinates "{{value}}" are projected, not degrees. Export the file in WGS 84 (EPSG:4326).',
  coordinates_swapped:
    'Latitude and longitude seem to be swapped in "{{value}}".',
  outside_municipality: 'The position {{value}} is outside the municipality.',
  not_a_place: 'Objects tagged {{tag}} are not shown as places.',
  category_missing: 'The entry has no category.',
  category_unknown:
    'The category "{{value}}" is not known. Choose a category for such entries.',
  column_count_mismatch:
    'The row has {{cellCount}} cells, but the header has {{headerCount}}.',
  duplicate_entry: 'The entry repeats the one at position {{firstPosition}}.',
  invalid_field: 'The field "{{field}}" is invalid or too long.',
  malformed_event: 'The event cannot be read: {{detail}}',
  time_zone_unknown: 'The time zone "{{value}}" is not known.',
  recurrence_unsupported:
    'The repetition "{{value}}" is too frequent or not supported.',
  end_before_start: 'The event ends before it starts.',
  event_private: 'The event is marked as private.',
  event_not_upcoming: 'The event is over or has no date in the next 12 months.',
  deleted_by_staff: 'The entry was deleted in the portal and is not restored.',

  // The entry is imported with a warning.
  hours_unreadable:
    'The opening hours "{{value}}" cannot be read. The place shows "Hours unknown".',
  hours_holidays_unknown:
    'The opening hours "{{value}}" depend on holidays that are not known for this region. The place shows "Hours unknown".',
  hours_indefinite:
    'The opening hours "{{value}}" give no fixed opening and closing times. The place shows "Hours unknown".',
  field_ignored:
    'The value "{{value}}" of the field "{{field}}" is invalid and was left out.',
  text_truncated:
    'The field "{{field}}" was shortened to {{limit}} characters.',
  end_missing: 'The event has no end time and is shown as lasting one hour.',
  elevation_missing: 'The file has no elevations, so the ascent is 0 m.',
  route_has_gaps:
    'The route has gaps, which do not count toward its length. Number of gaps: {{gapCount}}.',
  edits_kept:
    'These fields were edited in the portal and keep their values: {{fields}}.',
} as const;

export type ImportIssueCode = keyof typeof IMPORT_ISSUE_TEMPLATES;

export const importIssueSchema = z.object({
  code: z.enum(Object.keys(IMPORT_ISSUE_TEMPLATES) as ImportIssueCode[]),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
  /** The English text, with `params` filled in. */
  reason: z.string(),
  /** Present when a column mapping can solve the issue. */
  table: importTableSchema.optional(),
});

export const rowIssueSchema = importIssueSchema.extend({
  /** Counts from 1, in the result's `positionUnit`. */
  sourcePosition: z.int(),
  /** The entry's name or title; empty if it has none. */
  label: z.string(),
});

export type ImportIssue = z.output<typeof importIssueSchema>;
export type RowIssue = z.output<typeof rowIssueSchema>;
