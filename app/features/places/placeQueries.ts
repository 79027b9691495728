import type {TownEvent} from '@townbell/domain/content/event';
import {and, eq, gt, sql} from 'drizzle-orm';

import type {LocalDatabase} from '../../platform/PlatformServices';
import {events} from '../../services/content/contentTables';
import {defineStatements} from '../../services/database/defineStatements';

const MAX_PLACE_EVENT_COUNT = 5;

const getStatements = defineStatements(database => ({
  selectUpcomingEvents: database
    .select({item: events.item})
    .from(events)
    .where(
      and(
        eq(events.placeId, sql.placeholder('placeId')),
        gt(events.endsAt, sql.placeholder('now')),
      ),
    )
    .orderBy(events.startsAt, events.id)
    .limit(MAX_PLACE_EVENT_COUNT)
    .prepare(),
}));

/** Returns the next events at the place that have not ended at `now`. */
export function getUpcomingPlaceEvents(
  database: LocalDatabase,
  placeId: string,
  now: Date,
): TownEvent[] {
  return getStatements(database)
    .selectUpcomingEvents.all({placeId, now: now.toISOString()})
    .map(row => row.item);
}
