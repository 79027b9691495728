import {LATEST_NEWS_COUNT} from '@townbell/domain/content/news';
import {getTownMidnight, getTownTime} from '@townbell/domain/time/townTime';

import {getLatestNews} from '../../services/content/contentQueries';
import {useTimeZone} from '../../services/content/useMunicipality';
import {useNow} from '../../services/device/useNow';
import {useLocalQuery} from '../../services/query/useLocalQuery';
import {getNextEvents} from '../events/eventQueries';
import {getCurrentWarnings} from '../news/newsQueries';

const NEXT_EVENT_COUNT = 3;

/** Reads only the rows that Home shows, and again each minute, so that warnings and events expire offline. */
export function useHomeContent() {
  const now = useNow();
  const timeZone = useTimeZone();

  return useLocalQuery(
    ['homeContent', now.toISOString(), timeZone],
    database => ({
      warnings: getCurrentWarnings(database, now),
      news: getLatestNews(database, LATEST_NEWS_COUNT),
      events: getNextEvents(database, {
        startsFrom: getTownMidnight(getTownTime(now, timeZone).date, timeZone),
        endsAfter: now,
        limit: NEXT_EVENT_COUNT,
      }),
    }),
    {keepsPreviousData: true},
  );
}
