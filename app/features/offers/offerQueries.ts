import type {Offer} from '@townbell/domain/content/offer';
import {eq} from 'drizzle-orm';

import type {LocalDatabase} from '../../platform/PlatformServices';
import {offers, places} from '../../services/content/contentTables';
import {defineStatements} from '../../services/database/defineStatements';

export interface OfferListing extends Offer {
  placeName: string;
}

const getStatements = defineStatements(database => ({
  selectListings: database
    .select({item: offers.item, placeName: places.name})
    .from(offers)
    .innerJoin(places, eq(places.id, offers.placeId))
    .orderBy(offers.id)
    .prepare(),
}));

/** Returns every stored offer, including those that have not started or have ended since the last sync. */
export function getOfferListings(database: LocalDatabase): OfferListing[] {
  const rows = getStatements(database).selectListings.all();
  return rows.map(({item, placeName}) => ({...item, placeName}));
}
