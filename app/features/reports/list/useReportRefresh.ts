import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';

import {useServices} from '../../../services/ServicesContext';
import {refreshReports, REPORT_REFRESH_QUERY_KEY} from '../data/refreshReports';

/** Refreshes the stored reports each time the screen gains focus. The query only carries the failure. */
export function useReportRefresh() {
  const services = useServices();
  return useQuery({
    queryKey: REPORT_REFRESH_QUERY_KEY,
    queryFn: () => refreshReports(services).then(() => null),
    enabled: useIsFocused(),
  });
}
