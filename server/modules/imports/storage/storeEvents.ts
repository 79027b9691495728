import {and, eq, gt, not, or, sql} from 'drizzle-orm';

import {equalsAny} from '../../../database/columns';
import {findItems} from '../../content/contentQueries';
import {deleteImportedItems} from '../../content/deleteItems';
import {contentItems, importRecords} from '../../content/schema';
import {storeItems} from '../../content/storeItems';
import type {ParsedCalendar} from '../events/parseEvents';
import type {ImportSession} from './importSession';
import {skipDeletedEntry, storeEntries} from './storeEntries';

const FILE_SOURCE = 'calendar-file';

/**
 * Returns the last stored occurrence id of each series that staff have ended, so that expansion does not continue it.
 * A series counts as ended when its last two occurrences were deleted. Occurrence ids sort by date.
 */
async function findEndedSeries(
  {database}: ImportSession,
  groupIds: string[],
): Promise<Map<string, string>> {
  const {type, id, sourceKey, isDeleted} = importRecords;
  const rows = await database
    .select({groupId: sourceKey, lastId: sql<string>`max(${id})`})
    .from(importRecords)
    .where(and(eq(type, 'event'), equalsAny(sourceKey, groupIds)))
    .groupBy(sourceKey)
    .having(
      sql`(array_agg(${isDeleted} order by ${id} desc))[1:2] = array[true, true]`,
    );
  return new Map(rows.map(({groupId, lastId}) => [groupId, lastId]));
}

async function findObsoleteRecords(
  {database, now}: ImportSession,
  calendar: ParsedCalendar,
  feedSource: string | null,
) {
  const {type, id, source, sourceKey, editedFields} = importRecords;
  const hasLeftFeed =
    feedSource === null
      ? undefined
      : and(
          eq(source, feedSource),
          not(equalsAny(sourceKey, calendar.incompleteGroupIds)),
        );
  const records = await database
    .select({id, editedFields})
    .from(importRecords)
    .innerJoin(
      contentItems,
      and(eq(contentItems.type, type), eq(contentItems.id, id)),
    )
    .where(
      and(
        eq(type, 'event'),
        gt(contentItems.endsAt, now.toISOString()),
        or(equalsAny(sourceKey, calendar.completeGroupIds), hasLeftFeed),
      ),
    );
  const currentIds = new Set(calendar.entries.map(entry => entry.id));
  return records.filter(record => !currentIds.has(record.id));
}

/** Deletes the upcoming events that the calendar no longer has. One that staff edited is cancelled, which keeps their work. */
async function removeObsoleteEvents(
  session: ImportSession,
  calendar: ParsedCalendar,
  feedSource: string | null,
): Promise<void> {
  const {database, transaction, result} = session;
  const records = await findObsoleteRecords(session, calendar, feedSource);
  const uneditedIds = records
    .filter(({editedFields}) => editedFields.length === 0)
    .map(({id}) => id);
  const editedIds = records
    .filter(
      ({editedFields}) =>
        editedFields.length > 0 && !editedFields.includes('isCancelled'),
    )
    .map(({id}) => id);
  const eventsToCancel = (await findItems(database, 'event', editedIds)).filter(
    event => !event.isCancelled,
  );
  result.removedCount += uneditedIds.length;
  result.updatedCount += eventsToCancel.length;
  if (!transaction) return;
  await deleteImportedItems(transaction, 'event', uneditedIds);
  await storeItems(
    transaction,
    'event',
    eventsToCancel.map(event => ({...event, isCancelled: true})),
  );
}

/** `feedSource` names a feed, whose content is complete. It is null for a file, which affects only the events that it contains. */
export async function storeEvents(
  session: ImportSession,
  calendar: ParsedCalendar,
  feedSource: string | null,
): Promise<void> {
  const lastIdsByEndedGroup = await findEndedSeries(
    session,
    calendar.completeGroupIds,
  );
  const entries = calendar.entries.flatMap(
    ({id, groupId, input, ...location}) => {
      const lastId = lastIdsByEndedGroup.get(groupId);
      if (lastId !== undefined && id > lastId) {
        skipDeletedEntry(session, location);
        return [];
      }
      return [
        {
          ...location,
          draft: {...input, id},
          provenance: {source: feedSource ?? FILE_SOURCE, sourceKey: groupId},
        },
      ];
    },
  );
  await storeEntries(session, 'event', entries);
  await removeObsoleteEvents(session, calendar, feedSource);
}
