import {eventInputSchema} from '@townbell/domain/content/event';
import {PLACE_CATEGORIES} from '@townbell/domain/content/place';
import {ROUTE_TYPES} from '@townbell/domain/content/route';
import {
  type ImportKind,
  type ImportOptions,
  PLACE_COLUMN_FIELDS,
} from '@townbell/domain/imports/importRequest';
import {createOptionalSchema} from '@townbell/domain/validation/fields';
import type {Control} from 'react-hook-form';
import * as z from 'zod';

export const IMPORT_KINDS = [
  'places',
  'events',
  'routes',
] as const satisfies ImportKind[];

/** Holds the options of every kind at once. A null value leaves the choice to the file. */
export const importFormSchema = z.object({
  kind: z.enum(IMPORT_KINDS),
  placeCategory: z.enum(PLACE_CATEGORIES).nullable(),
  columns: z.partialRecord(z.enum(PLACE_COLUMN_FIELDS), z.string().nullish()),
  eventCategory: createOptionalSchema(eventInputSchema.shape.category),
  routeType: z.enum(ROUTE_TYPES),
});

export type ImportFormValues = z.output<typeof importFormSchema>;
export type ImportControl = Control<
  z.input<typeof importFormSchema>,
  unknown,
  ImportFormValues
>;

export function createImportDefaults(kind: ImportKind): ImportFormValues {
  return {
    kind,
    placeCategory: null,
    columns: Object.fromEntries(
      PLACE_COLUMN_FIELDS.map(field => [field, null]),
    ),
    eventCategory: null,
    routeType: 'hiking',
  };
}

export function getDryRunOptions({
  kind,
  placeCategory,
  columns,
  eventCategory,
  routeType,
}: ImportFormValues): ImportOptions {
  switch (kind) {
    case 'places':
      return {
        kind,
        isDryRun: true,
        category: placeCategory ?? undefined,
        columns: Object.fromEntries(
          Object.entries(columns).filter(([, header]) => header),
        ),
      };
    case 'events':
      return {kind, isDryRun: true, category: eventCategory ?? undefined};
    case 'routes':
      return {kind, isDryRun: true, type: routeType};
  }
}
