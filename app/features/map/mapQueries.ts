import type {OpeningSchedule} from '@townbell/domain/hours/openingHours';
import {sql} from 'drizzle-orm';

import type {LocalDatabase} from '../../platform/PlatformServices';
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
      id: places.id,
      name: places.name,
      category: places.category,
      address: places.address,
      lat: places.lat,
      lon: places.lon,
      searchKey: places.searchKey,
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
