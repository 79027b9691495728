import {skipToken, useQuery} from '@tanstack/react-query';
import {isWithinMunicipality} from '@townbell/domain/geo/boundingBox';
import {
  type NearbyReportQuery,
  nearbyReportPageSchema,
} from '@townbell/domain/reports/publicReport';

import {useMunicipality} from '../../../services/content/useMunicipality';
import {useIsConnected} from '../../../services/device/useIsConnected';
import {useServices} from '../../../services/ServicesContext';

/** `query` holds the report's pin, never the device's position. A failure yields no reports, because they are only a hint. */
export function useNearbyReports(query: NearbyReportQuery) {
  const {deviceApi} = useServices();
  const municipality = useMunicipality();
  const isConnected = useIsConnected();
  const isEnabled =
    isConnected &&
    municipality !== null &&
    isWithinMunicipality(query, municipality.boundingBox);
  const {data, refetch} = useQuery({
    queryKey: ['nearbyReports', query],
    queryFn: isEnabled
      ? ({signal}) =>
          deviceApi.get('/reports/nearby', nearbyReportPageSchema, {
            query,
            signal,
          })
      : skipToken,
  });
  return {reports: isEnabled && data ? data.items : [], refetch};
}
