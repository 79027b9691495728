import {useCallback, useEffect, useState} from 'react';

import {useMunicipality} from '../../../services/content/useMunicipality';
import {useServices} from '../../../services/ServicesContext';
import {getReportDataDeletions} from '../data/deleteReportData';
import {createEmptyReport, getComposingReport} from '../data/reportDrafts';
import {NewReportForm} from './NewReportForm';

export function ReportTab() {
  const services = useServices();
  const municipality = useMunicipality();
  const [report, setReport] = useState(() => getComposingReport(services.platform));
  const resetForm = useCallback(() => setReport(createEmptyReport(services.platform)), [services]);
  useEffect(() => getReportDataDeletions(services).subscribe(resetForm), [services, resetForm]);

  if (!municipality) return null;
  return <NewReportForm key={report.localId} report={report} municipality={municipality} onReset={resetForm} />;
}
