import {useTranslation} from 'react-i18next';

import {useNow} from '../../services/device/useNow';
import {useLocalQuery} from '../../services/query/useLocalQuery';
import {SectionHeader} from '../../ui/SectionHeader';
import {EventRow} from '../events/EventRow';
import {getUpcomingPlaceEvents} from './placeQueries';

/** Renders nothing for a place without upcoming events. */
export function PlaceEvents({placeId}: {placeId: string}) {
  const {t} = useTranslation();
  const now = useNow();
  const {data: events = []} = useLocalQuery(
    ['placeEvents', placeId, now],
    database => getUpcomingPlaceEvents(database, placeId, now),
    {keepsPreviousData: true},
  );
  if (events.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('places.events')} />
      {events.map(event => (
        <EventRow key={event.id} event={event} />
      ))}
    </>
  );
}
