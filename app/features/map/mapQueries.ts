import type {OpeningSchedule} from '@townbell/domain/hours/openingHours';
import {sql} from 'drizzle-orm';

import type {LocalDatabase} from '../../platform/PlatformServices';
import {PLACE_SUMMARY_COLUMNS} from '../../services/content/contentQueries';
import {places} from '../../services/content/contentTables';
import {defineStatements} from '../../services/database/defineStatements';
import type {MapPlace} from './placeFilter';

function extractJson<Field extends keyof OpeningSchedule>(field: Field) {
  return sql`json_extract(${places.item}, ${`$.${field}`})`.mapWith(
    (json: string) => JSON.parse(json) as OpeningSchedule[Field],
  );
}

const getStatements = defineStatements(database => ({
  selectMapPlaces: database
    .select({
      ...PLACE_SUMMARY_COLUMNS,
      photoUrls: places.imageUrls,
      hours: extractJson('hours'),
      hoursExceptions: extractJson('hoursExceptions'),
    })
    .from(places)
    .orderBy(places.searchKey, places.id)
    .prepare(),
}));

/** Returns every place in alphabetical order. */
export function getMapPlaces(database: LocalDatabase): MapPlace[] {
  return getStatements(database).selectMapPlaces.all();
}
