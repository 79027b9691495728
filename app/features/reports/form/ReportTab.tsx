import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useMunicipality} from '../../../services/content/useMunicipality';
import {useServices} from '../../../services/ServicesContext';
import {TownDataGate} from '../../sync/TownDataGate';
import {getReportDataDeletions} from '../data/deleteReportData';
import {createEmptyReport, getComposingReport} from '../data/reportDrafts';
import {NewReportForm} from './NewReportForm';

export function ReportTab() {
  const {t} = useTranslation();
  const services = useServices();
  const municipality = useMunicipality();
  const [report, setReport] = useState(() =>
    getComposingReport(services.platform),
  );
  const resetForm = useCallback(
    () => setReport(createEmptyReport(services.platform)),
    [services],
  );
  useEffect(
    () => getReportDataDeletions(services).subscribe(resetForm),
    [services, resetForm],
  );

  return (
    <TownDataGate title={t('reports.form.title')}>
      {municipality && (
        <NewReportForm
          key={report.localId}
          report={report}
          municipality={municipality}
          onReset={resetForm}
        />
      )}
    </TownDataGate>
  );
}
