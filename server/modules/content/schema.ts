import {
  CONTENT_TYPES,
  type ContentByType,
  type ContentType,
} from '@townbell/domain/content/contentTypes';
import {sql} from 'drizzle-orm';
import {
  boolean,
  index,
  json,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

function createItemFieldColumn(fieldName: string) {
  return text().generatedAlwaysAs(sql.raw(`item ->> '${fieldName}'`));
}

/** The source rows of all six content types. Only `writeContent` transactions change them. */
export const contentItems = pgTable(
  'content_items',
  {
    type: text({enum: CONTENT_TYPES}).notNull(),
    id: text().notNull(),
    /** The item as the API serves it, validated by its domain schema. `json` keeps the text, so sync only copies it. */
    item: json().$type<ContentByType[ContentType]>().notNull(),
    searchKey: text().notNull(),
    /** The folded name, or the start or publication instant. */
    sortKey: text().notNull(),
    placeId: createItemFieldColumn('placeId'),
    businessId: createItemFieldColumn('businessId'),
    seriesId: createItemFieldColumn('seriesId'),
    panoramaTourId: createItemFieldColumn('panoramaTourId'),
    status: createItemFieldColumn('status'),
    /** ISO instants in UTC compare correctly as text. */
    endsAt: createItemFieldColumn('endsAt'),
  },
  table => [
    primaryKey({columns: [table.type, table.id]}),
    index('content_items_list_index').on(table.type, table.sortKey, table.id),
    index('content_items_place_index').on(table.placeId),
    index('content_items_business_index').on(table.businessId),
    index('content_items_series_index').on(table.seriesId),
  ],
);

/** The provenance of imported items. A record outlives its item, so that a repeated import does not restore it. */
export const importRecords = pgTable(
  'import_records',
  {
    type: text({enum: CONTENT_TYPES}).notNull(),
    id: text().notNull(),
    /** Names the data set or feed. */
    source: text().notNull(),
    /** Identifies the item within its source. */
    sourceKey: text().notNull(),
    /** The OpenStreetMap `opening_hours` value of a place, until someone edits its hours. */
    openingHoursExpression: text(),
    /** The fields that staff or an owner changed. */
    editedFields: text().array().notNull().default([]),
    /** Whether staff deleted the item. */
    isDeleted: boolean().notNull().default(false),
  },
  table => [
    primaryKey({columns: [table.type, table.id]}),
    index('import_records_source_index').on(table.type, table.source),
  ],
);
