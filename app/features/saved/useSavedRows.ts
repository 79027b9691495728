import type {Place} from '@townbell/domain/content/place';

import type {LocalDatabase} from '../../platform/PlatformServices';
import {getContentItem} from '../../services/content/contentQueries';
import {useTimeZone} from '../../services/content/useMunicipality';
import {useNow} from '../../services/device/useNow';
import {useLocalQuery} from '../../services/query/useLocalQuery';
import type {SavedItem} from '../../services/settings/savedItem';
import {useSetting} from '../../services/settings/useSetting';
import type {EventSummary} from '../events/eventQueries';
import {getReminderTime} from './reminderTime';

export type SavedRow =
  | {kind: 'heading'; id: 'events' | 'places'}
  | {kind: 'event'; id: string; event: EventSummary; hasReminder: boolean}
  | {kind: 'place'; id: string; place: Place};

/** Leaves out the items that sync has removed. Events are in order of their start, places most recently saved first. */
function getSavedContent(database: LocalDatabase, savedItems: SavedItem[]) {
  const events = savedItems.flatMap(({type, id, reminderTiming}) => {
    const event = type === 'event' && getContentItem(database, 'event', id);
    if (!event) return [];
    const place = event.placeId
      ? getContentItem(database, 'place', event.placeId)
      : null;
    return {event: {...event, placeName: place?.name}, reminderTiming};
  });
  const places = savedItems
    .filter(({type}) => type === 'place')
    .flatMap(({id}) => getContentItem(database, 'place', id) ?? []);
  events.sort(
    (first, second) =>
      Date.parse(first.event.startsAt) - Date.parse(second.event.startsAt),
  );
  return {events, places};
}

function addHeading(id: 'events' | 'places', rows: SavedRow[]): SavedRow[] {
  return rows.length > 0 ? [{kind: 'heading', id}, ...rows] : [];
}

export function useSavedRows() {
  const [savedItems] = useSetting('savedItems');
  const now = useNow();
  const timeZone = useTimeZone();
  const query = useLocalQuery(
    ['savedContent', savedItems],
    database => getSavedContent(database, savedItems),
    {keepsPreviousData: true},
  );
  const {events = [], places = []} = query.data ?? {};

  const eventRows = events
    .filter(({event}) => new Date(event.endsAt) > now)
    .map(({event, reminderTiming}) => ({
      kind: 'event' as const,
      id: event.id,
      event,
      hasReminder:
        reminderTiming !== null &&
        !event.isCancelled &&
        getReminderTime(event, reminderTiming, timeZone) > now,
    }));
  const placeRows = places.map(place => ({
    kind: 'place' as const,
    id: place.id,
    place,
  }));

  return {
    query,
    rows: [
      ...addHeading('events', eventRows),
      ...addHeading('places', placeRows),
    ],
    hasReminders: eventRows.some(row => row.hasReminder),
  };
}
