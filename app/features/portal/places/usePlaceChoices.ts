import {getPlaceSummaries} from '../../../services/content/contentQueries';
import {useLocalQuery} from '../../../services/query/useLocalQuery';

/** Reads the synced places in name order. */
export function usePlaceChoices() {
  return useLocalQuery(['placeChoices'], database =>
    getPlaceSummaries(database).sort((first, second) =>
      first.searchKey < second.searchKey ? -1 : 1,
    ),
  );
}
