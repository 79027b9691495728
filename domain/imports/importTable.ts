import * as z from 'zod';

import {PLACE_COLUMN_FIELDS} from './importRequest';

export const MAX_LISTED_HEADER_COUNT = 200;

/** The columns of a CSV file or the properties of a GeoJSON file, from which the user can map fields. */
export const importTableSchema = z.object({
  headers: z.array(z.string()),
  /** The header that each field takes when it is not mapped. */
  recognizedHeaders: z.partialRecord(z.enum(PLACE_COLUMN_FIELDS), z.string()),
});

export type ImportTable = z.output<typeof importTableSchema>;
