import {pgTable, text} from 'drizzle-orm/pg-core';

import {instant} from '../../database/columns';

/** The offers that staff have ended. Their owners cannot edit or publish them again. */
export const offerTakedowns = pgTable('offer_takedowns', {
  offerId: text().primaryKey(),
  takenDownAt: instant().notNull(),
});
