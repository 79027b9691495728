import {useLocalQuery} from '../../services/query/useLocalQuery';
import {getOfferListings} from './offerQueries';

export function useOfferListings() {
  return useLocalQuery(['offerListings'], getOfferListings);
}
