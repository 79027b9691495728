import type {Offer} from '@townbell/domain/content/offer';
import {
  type Coordinates,
  RADIANS_PER_DEGREE,
} from '@townbell/domain/geo/coordinates';
import {and, eq, gt, lte, sql} from 'drizzle-orm';

import type {LocalDatabase} from '../../platform/PlatformServices';
import {offers, places} from '../../services/content/contentTables';
import {defineStatements} from '../../services/database/defineStatements';

export interface OfferListing extends Offer {
  placeName: string;
}

const getStatements = defineStatements(database => {
  const selectListings = () =>
    database
      .select({item: offers.item, placeName: places.name})
      .from(offers)
      .innerJoin(places, eq(places.id, offers.placeId));
  const northDeg = sql`(${offers.lat} - ${sql.placeholder('lat')})`;
  const eastDeg = sql`(${offers.lon} - ${sql.placeholder('lon')}) * ${sql.placeholder('lonScale')}`;

  return {
    selectAll: selectListings().orderBy(offers.id).prepare(),
    selectByPlace: selectListings()
      .where(eq(offers.placeId, sql.placeholder('placeId')))
      .orderBy(offers.id)
      .prepare(),
    selectNearest: selectListings()
      .where(
        and(
          lte(offers.startsAt, sql.placeholder('now')),
          gt(offers.endsAt, sql.placeholder('now')),
        ),
      )
      // Within a town, the planar distance orders as the haversine distance does. It is null without a position.
      .orderBy(
        sql`${northDeg} * ${northDeg} + ${eastDeg} * ${eastDeg}`,
        offers.endsAt,
        offers.id,
      )
      .limit(sql.placeholder('limit'))
      .prepare(),
  };
});

function createListing({
  item,
  placeName,
}: {
  item: Offer;
  placeName: string;
}): OfferListing {
  return {...item, placeName};
}

/** Returns every stored offer, including those that have not started or have ended since the last sync. */
export function getOfferListings(database: LocalDatabase): OfferListing[] {
  return getStatements(database).selectAll.all().map(createListing);
}

/** Returns the stored offers of one place, whatever their period. */
export function getPlaceOfferListings(
  database: LocalDatabase,
  placeId: string,
): OfferListing[] {
  return getStatements(database)
    .selectByPlace.all({placeId})
    .map(createListing);
}

/** Returns the `limit` current offers nearest to `position`, or those that end first when it is null. */
export function getNearestOfferListings(
  database: LocalDatabase,
  {
    now,
    position,
    limit,
  }: {now: Date; position: Coordinates | null; limit: number},
): OfferListing[] {
  const rows = getStatements(database).selectNearest.all({
    now: now.toISOString(),
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    lonScale: position && Math.cos(position.lat * RADIANS_PER_DEGREE),
    limit,
  });
  return rows.map(createListing);
}
