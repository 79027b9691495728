import {useAccount} from '../../auth/useAccount';

/** `business` holds the name and the own places. It is null until the query has data. */
export function useBusinessAccount() {
  const query = useAccount('business');
  return {query, business: query.data?.role === 'business' ? query.data : null};
}
