import type {BoundingBox} from '@townbell/domain/geo/boundingBox';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {useMunicipality} from '../../../services/content/useMunicipality';
import {useServices} from '../../../services/ServicesContext';
import {getFieldErrorMessage} from '../../../ui/format/getErrorMessage';
import {SubmitBar} from '../../../ui/forms/SubmitBar';
import {IconButton} from '../../../ui/IconButton';
import {StackScreen} from '../../../ui/screens/StackScreen';
import {UnavailableContentState} from '../../../ui/states/UnavailableContentState';
import type {DraftReport} from '../data/localReport';
import {getLocalReport} from '../data/reportQueries';
import {RefusalBanner} from '../RefusalBanner';
import {ReportFormContent} from './ReportFormContent';
import {useDiscardPrompt} from './useDiscardPrompt';
import {useReportForm} from './useReportForm';

const REFUSABLE_FIELDS = [
  'description',
  'lat',
  'contactName',
  'contactEmail',
] as const;

function DraftForm({
  report,
  boundingBox,
}: {
  report: DraftReport;
  boundingBox: BoundingBox;
}) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const openMyReports = () => navigation.popTo('MyReports');
  const formState = useReportForm({
    report,
    boundingBox,
    onFinish: openMyReports,
  });
  const confirmDiscard = useDiscardPrompt(formState, openMyReports);
  const {setError} = formState.form;

  useEffect(() => {
    for (const name of REFUSABLE_FIELDS) {
      const fieldError = report.refusal.fieldErrors[name];
      if (fieldError)
        setError(name, {message: getFieldErrorMessage(fieldError, t)});
    }
  }, [report, setError, t]);

  return (
    <StackScreen
      title={t('reports.form.editTitle')}
      action={
        <IconButton
          icon="trash-outline"
          accessibilityLabel={t('reports.discard.action')}
          onPress={confirmDiscard}
        />
      }
      bottomBar={
        <SubmitBar
          submission={formState.submission}
          submitLabel={t('reports.form.sendAgain')}
        />
      }>
      <ReportFormContent
        formState={formState}
        header={<RefusalBanner refusal={report.refusal} />}
      />
    </StackScreen>
  );
}

/** Reads the draft once, because the form is its only writer while it is open. */
export function ReportDraftEditorScreen({
  route,
}: RootScreenProps<'ReportDraftEditor'>) {
  const {platform} = useServices();
  const municipality = useMunicipality();
  const [report] = useState(() =>
    getLocalReport(platform.database, route.params.localId),
  );

  if (report?.state !== 'draft' || !municipality) {
    return (
      <StackScreen>
        <UnavailableContentState />
      </StackScreen>
    );
  }
  return <DraftForm report={report} boundingBox={municipality.boundingBox} />;
}
