import {useLocalQuery} from '../../../services/query/useLocalQuery';
import {
  getListedReports,
  getLocalReport,
  REPORTS_QUERY_KEY,
} from './reportQueries';

export function useListedReports() {
  return useLocalQuery(REPORTS_QUERY_KEY, getListedReports);
}

export function useListedReport(localId: string) {
  return useLocalQuery([...REPORTS_QUERY_KEY, localId], database => {
    const report = getLocalReport(database, localId);
    return report?.state === 'composing' ? null : report;
  });
}
