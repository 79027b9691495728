import {sql} from 'drizzle-orm';

import type {LocalDatabase} from '../../platform/PlatformServices';
import {PLACE_SUMMARY_COLUMNS} from '../../services/content/contentQueries';
import {places} from '../../services/content/contentTables';
import {defineStatements} from '../../services/database/defineStatements';
import {readPlainRows} from '../../services/database/readPlainRows';
import type {MapPlace} from './placeFilter';

type PlaceLists = [
  MapPlace['photoUrls'],
  MapPlace['hours'],
  MapPlace['hoursExceptions'],
];

const MAP_PLACE_COLUMNS = {
  ...PLACE_SUMMARY_COLUMNS,
  // With several paths, SQLite returns one JSON array.
  listsJson: sql<string>`json_extract(${places.item}, '$.photoUrls', '$.hours', '$.hoursExceptions')`,
};

const getStatements = defineStatements(database => ({
  selectMapPlaces: database
    .select(MAP_PLACE_COLUMNS)
    .from(places)
    .orderBy(places.searchKey, places.id)
    .prepare(),
}));

/** Returns every place in alphabetical order. */
export function getMapPlaces(database: LocalDatabase): MapPlace[] {
  const rows = readPlainRows(
    getStatements(database).selectMapPlaces,
    MAP_PLACE_COLUMNS,
  );
  return rows.map(
    ({id, name, category, address, lat, lon, searchKey, listsJson}) => {
      const [photoUrls, hours, hoursExceptions] = JSON.parse(
        listsJson,
      ) as PlaceLists;
      return {
        id,
        name,
        category,
        address,
        lat,
        lon,
        searchKey,
        photoUrls,
        hours,
        hoursExceptions,
      };
    },
  );
}
