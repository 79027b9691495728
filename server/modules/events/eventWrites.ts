import {randomUUID} from 'node:crypto';

import type {EventInput, TownEvent} from '@townbell/domain/content/event';
import {
  createNewEventSchema,
  getOccurrenceDates,
  type NewEvent,
  type SeriesScope,
  shiftPeriod,
} from '@townbell/domain/content/eventSeries';
import {getDayDifference} from '@townbell/domain/time/calendarDate';
import {getTownTime} from '@townbell/domain/time/townTime';
import type {Patch} from '@townbell/domain/validation/patchSchema';
import {and, eq, gt} from 'drizzle-orm';

import type {CoreContext} from '../../context';
import type {Queryable} from '../../database/database';
import {getItem, selectItems} from '../content/contentQueries';
import {deleteItems} from '../content/deleteItems';
import {getChangedFields} from '../content/getChangedFields';
import {saveItems} from '../content/saveItems';
import {contentItems} from '../content/schema';
import {writeContent} from '../content/writeContent';
import {applyPatch} from '../editing/applyPatch';
import {
  createItemOnce,
  type CreationResult,
  saveEditedItem,
} from '../editing/editItems';

interface EventSelection {
  id: string;
  scope: SeriesScope;
}

async function findLaterOccurrences(
  database: Queryable,
  event: TownEvent,
  scope: SeriesScope,
): Promise<TownEvent[]> {
  if (scope === 'this' || event.seriesId === null) return [];
  return selectItems(
    database,
    'event',
    and(
      eq(contentItems.seriesId, event.seriesId),
      gt(contentItems.sortKey, event.startsAt),
    ),
  );
}

/** Gives `occurrence` the fields that the edit changed, so that it keeps its own exceptions, such as a cancellation. */
function repeatEdit(
  occurrence: TownEvent,
  previousEvent: TownEvent,
  event: TownEvent,
  timeZone: string,
): TownEvent {
  const changedFields = getChangedFields(previousEvent, event);
  const changedValues = Object.fromEntries(
    Object.entries(event).filter(([field]) => changedFields.includes(field)),
  );
  if (
    !changedFields.some(field =>
      ['startsAt', 'endsAt', 'isAllDay'].includes(field),
    )
  )
    return {...occurrence, ...changedValues};

  const dayCount = getDayDifference(
    getTownTime(previousEvent.startsAt, timeZone).date,
    getTownTime(occurrence.startsAt, timeZone).date,
  );
  return {
    ...occurrence,
    ...changedValues,
    ...shiftPeriod(event, dayCount, timeZone),
    isAllDay: event.isAllDay,
  };
}

/** Stores each occurrence as an event of its own, and returns the first. */
export function createEvent(
  context: CoreContext,
  {repetition, ...input}: NewEvent,
): Promise<CreationResult<TownEvent>> {
  const {timeZone} = context.municipality;
  const firstDate = getTownTime(input.startsAt, timeZone).date;
  const laterDates = repetition
    ? getOccurrenceDates(firstDate, repetition).slice(1)
    : [];

  return createItemOnce(context, 'event', input, async (transaction, id) => {
    const event = await saveEditedItem(transaction, 'event', {
      ...input,
      id,
      seriesId: laterDates.length > 0 ? randomUUID() : null,
    });
    const laterOccurrences = laterDates.map(date => ({
      ...event,
      ...shiftPeriod(event, getDayDifference(firstDate, date), timeZone),
      id: randomUUID(),
    }));
    await saveItems(transaction, 'event', laterOccurrences);
    return event;
  });
}

export function updateEvent(
  context: CoreContext,
  {id, scope}: EventSelection,
  patch: Patch<EventInput>,
): Promise<TownEvent> {
  const {timeZone} = context.municipality;
  return writeContent(context, async transaction => {
    const previousEvent = await getItem(transaction, 'event', id);
    const laterOccurrences = await findLaterOccurrences(
      transaction,
      previousEvent,
      scope,
    );
    const draft = applyPatch<EventInput, TownEvent>(
      previousEvent,
      patch,
      createNewEventSchema(timeZone),
    );
    const event = await saveEditedItem(
      transaction,
      'event',
      draft,
      previousEvent,
    );
    await saveItems(
      transaction,
      'event',
      laterOccurrences.map(occurrence =>
        repeatEdit(occurrence, previousEvent, event, timeZone),
      ),
    );
    return event;
  });
}

export function deleteEvent(
  context: CoreContext,
  {id, scope}: EventSelection,
): Promise<void> {
  return writeContent(context, async transaction => {
    const laterOccurrences = await findLaterOccurrences(
      transaction,
      await getItem(transaction, 'event', id),
      scope,
    );
    await deleteItems(transaction, 'event', [
      id,
      ...laterOccurrences.map(occurrence => occurrence.id),
    ]);
  });
}
