import type {ContentType} from '@townbell/domain/content/contentTypes';
import {PLACE_CATEGORIES} from '@townbell/domain/content/place';
import {createSearchKey} from '@townbell/domain/search/searchText';
import {eq, sql} from 'drizzle-orm';
import type {TFunction} from 'i18next';

import type {LocalDatabase} from '../../platform/PlatformServices';
import {
  events,
  offers,
  places,
  routes,
  tours,
} from '../../services/content/contentTables';
import {defineStatements} from '../../services/database/defineStatements';
import {readPlainRows} from '../../services/database/readPlainRows';
import {getNewsSummaries} from '../news/newsQueries';
import type {SearchEntry, SearchIndex} from './searchContent';

const PLACE_COLUMNS = {
  id: places.id,
  title: places.name,
  searchKey: places.searchKey,
  category: places.category,
  address: places.address,
};

const getStatements = defineStatements(database => ({
  selectPlaces: database
    .select(PLACE_COLUMNS)
    .from(places)
    .orderBy(places.searchKey)
    .prepare(),
  selectEvents: database
    .select({
      id: events.id,
      title: sql<string>`json_extract(${events.item}, '$.title')`,
      searchKey: events.searchKey,
      endsAt: events.endsAt,
      placeKey: places.searchKey,
    })
    .from(events)
    .leftJoin(places, eq(places.id, events.placeId))
    .orderBy(events.startsAt)
    .prepare(),
  selectRoutes: database
    .select({
      id: routes.id,
      title: routes.name,
      searchKey: routes.searchKey,
      type: routes.type,
    })
    .from(routes)
    .orderBy(routes.searchKey)
    .prepare(),
  selectOffers: database
    .select({
      id: offers.id,
      title: sql<string>`json_extract(${offers.item}, '$.title')`,
      searchKey: offers.searchKey,
      startsAt: offers.startsAt,
      endsAt: offers.endsAt,
      placeKey: places.searchKey,
    })
    .from(offers)
    .leftJoin(places, eq(places.id, offers.placeId))
    .orderBy(offers.endsAt)
    .prepare(),
  selectTours: database
    .select({id: tours.id, title: tours.name, searchKey: tours.searchKey})
    .from(tours)
    .orderBy(tours.searchKey)
    .prepare(),
}));

function createEntry(
  type: ContentType,
  {id, title, searchKey}: {id: string; title: string; searchKey: string},
  extraKey: string | null = null,
): SearchEntry {
  return {
    type,
    id,
    title,
    titleKey: searchKey,
    searchKey: `${searchKey} ${extraKey ?? ''}`,
  };
}

function createPlaceEntries(
  database: LocalDatabase,
  t: TFunction,
): SearchEntry[] {
  const categoryKeys = new Map(
    PLACE_CATEGORIES.map(category => [
      category,
      createSearchKey(t(`common.placeCategories.${category}`)),
    ]),
  );
  return readPlainRows(getStatements(database).selectPlaces, PLACE_COLUMNS).map(
    row =>
      createEntry(
        'place',
        row,
        `${categoryKeys.get(row.category)} ${createSearchKey(row.address)}`,
      ),
  );
}

/** Reads the search keys of all stored content. Category names are indexed in the language of `t`. */
export function getSearchIndex(
  database: LocalDatabase,
  t: TFunction,
): SearchIndex {
  const statements = getStatements(database);
  return {
    place: createPlaceEntries(database, t),
    event: statements.selectEvents.all().map(row => ({
      ...createEntry('event', row, row.placeKey),
      visibleUntil: row.endsAt,
    })),
    news: getNewsSummaries(database).map(row => createEntry('news', row)),
    route: statements.selectRoutes
      .all()
      .map(row =>
        createEntry(
          'route',
          row,
          createSearchKey(t(`routes.types.${row.type}`)),
        ),
      ),
    offer: statements.selectOffers.all().map(row => ({
      ...createEntry('offer', row, row.placeKey),
      visibleFrom: row.startsAt,
      visibleUntil: row.endsAt,
    })),
    tour: statements.selectTours.all().map(row => createEntry('tour', row)),
  };
}
