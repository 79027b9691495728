import {getTownMidnight, getTownTime} from '@townbell/domain/time/townTime';
import {useMemo, useState} from 'react';

import {useTimeZone} from '../../services/content/useMunicipality';
import {useNow} from '../../services/device/useNow';
import {useLocalQuery} from '../../services/query/useLocalQuery';
import {getAgendaItems, getEventCategories, groupEventsByMonth} from './agenda';
import {getUpcomingEvents} from './eventQueries';

/** The Events tab's data and filters. An event is listed until it ends. */
export function useAgenda() {
  const timeZone = useTimeZone();
  const now = useNow();
  const today = getTownTime(now, timeZone).date;
  const [selectedCategory, setCategory] = useState<string | null>(null);
  const [selectedMonth, setMonth] = useState<string | null>(null);
  const query = useLocalQuery(
    ['upcomingEvents', today, timeZone],
    database => getUpcomingEvents(database, getTownMidnight(today, timeZone)),
    {keepsPreviousData: true},
  );
  const events = useMemo(() => {
    const nowInstant = now.toISOString();
    return (query.data ?? []).filter(event => event.endsAt > nowInstant);
  }, [query.data, now]);

  const categories = useMemo(() => getEventCategories(events), [events]);
  // A sync can remove the last event of the selected category or month.
  const category = categories.find(name => name === selectedCategory) ?? null;
  const months = useMemo(() => {
    const matchingEvents = events.filter(
      event => category === null || event.category === category,
    );
    return groupEventsByMonth(matchingEvents, today, timeZone);
  }, [events, category, today, timeZone]);
  const shownMonth =
    months.find(({month}) => month === selectedMonth) ??
    months.find(month => month.events.length > 0) ??
    months[0];
  const items = useMemo(
    () => (shownMonth ? getAgendaItems(shownMonth, today, timeZone) : []),
    [shownMonth, today, timeZone],
  );
  const month = shownMonth?.month ?? today;

  return {
    query,
    items,
    categories,
    category,
    setCategory,
    months,
    month,
    nextMonth: months.find(candidate => candidate.month > month)?.month ?? null,
    setMonth,
  };
}
