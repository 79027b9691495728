import {staffReportSchema} from '@townbell/domain/reports/staffReport';

import {usePortalQuery} from '../../../services/query/usePortalQuery';

export function useStaffReport(reportId: string) {
  return usePortalQuery(
    'staff',
    `/staff/reports/${reportId}`,
    staffReportSchema,
  );
}
