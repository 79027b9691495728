import type {TownEvent} from '@townbell/domain/content/event';
import {and, eq, gt, gte, not, sql} from 'drizzle-orm';

import type {LocalDatabase} from '../../platform/PlatformServices';
import {events, places} from '../../services/content/contentTables';
import {defineStatements} from '../../services/database/defineStatements';

/** What a row shows of an event. A complete event is a summary without `placeName`. */
export interface EventSummary extends Omit<
  TownEvent,
  'description' | 'placeId' | 'seriesId' | 'updatedAt'
> {
  placeName?: string | null;
}

const getStatements = defineStatements(database => {
  const isCancelled =
    sql`json_extract(${events.item}, '$.isCancelled')`.mapWith(Boolean);
  const hasNotEnded = gt(events.endsAt, sql.placeholder('endsAfter'));
  const selectSummaries = () =>
    database
      .select({
        id: events.id,
        title: sql<string>`json_extract(${events.item}, '$.title')`,
        startsAt: events.startsAt,
        endsAt: events.endsAt,
        isAllDay: sql`json_extract(${events.item}, '$.isAllDay')`.mapWith(
          Boolean,
        ),
        isCancelled,
        category: events.category,
        venueText: sql<
          string | null
        >`json_extract(${events.item}, '$.venueText')`,
        placeName: places.name,
      })
      .from(events)
      .leftJoin(places, eq(places.id, events.placeId))
      .orderBy(events.startsAt, events.endsAt);

  return {
    selectUpcoming: selectSummaries().where(hasNotEnded).prepare(),
    selectNext: selectSummaries()
      .where(
        and(
          gte(events.startsAt, sql.placeholder('startsFrom')),
          hasNotEnded,
          not(isCancelled),
        ),
      )
      .limit(sql.placeholder('limit'))
      .prepare(),
  };
});

/** Returns the events that end after `endsAfter`, in order of their start. */
export function getUpcomingEvents(
  database: LocalDatabase,
  endsAfter: Date,
): EventSummary[] {
  return getStatements(database).selectUpcoming.all({
    endsAfter: endsAfter.toISOString(),
  });
}

/** Returns the first `limit` events that are not cancelled. `startsFrom` excludes long-running ones. */
export function getNextEvents(
  database: LocalDatabase,
  {
    startsFrom,
    endsAfter,
    limit,
  }: {startsFrom: Date; endsAfter: Date; limit: number},
): EventSummary[] {
  return getStatements(database).selectNext.all({
    startsFrom: startsFrom.toISOString(),
    endsAfter: endsAfter.toISOString(),
    limit,
  });
}
