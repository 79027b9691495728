import {useLocalQuery} from '../query/useLocalQuery';
import {getPlaceSummaries} from './contentQueries';

export function usePlaceSummaries({enabled = true} = {}) {
  return useLocalQuery(['placeSummaries'], getPlaceSummaries, {enabled});
}
