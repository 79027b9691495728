import {useFocusEffect} from '@react-navigation/native';
import type {Municipality} from '@townbell/domain/municipality/municipality';
import {useCallback} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {Button} from '../../../ui/Button';
import {SubmitBar} from '../../../ui/forms/SubmitBar';
import {TabScreen} from '../../../ui/screens/TabScreen';
import type {ComposingReport} from '../data/localReport';
import {EmergencyLine} from './EmergencyLine';
import {MyReportsButton} from './MyReportsButton';
import {ReportFormContent} from './ReportFormContent';
import {useDiscardPrompt} from './useDiscardPrompt';
import {useReportForm} from './useReportForm';

interface NewReportFormProps {
  report: ComposingReport;
  municipality: Municipality;
  /** Replaces this form with an empty one. */
  onReset: () => void;
}

export function NewReportForm({
  report,
  municipality,
  onReset,
}: NewReportFormProps) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const openMyReports = () => navigation.navigate('MyReports');
  const formState = useReportForm({
    report,
    boundingBox: municipality.boundingBox,
    onFinish() {
      openMyReports();
      onReset();
    },
  });
  const confirmDiscard = useDiscardPrompt(formState, onReset);
  const {control, clearErrors} = formState.form;
  const hasContent = useWatch({
    control,
    compute: values => Object.values(values).flat().some(Boolean),
  });

  // The second half of a double tap on Send can validate the empty form that replaced the sent one.
  useFocusEffect(useCallback(() => clearErrors(), [clearErrors]));

  return (
    <TabScreen
      title={t('reports.form.title')}
      action={<MyReportsButton onPress={openMyReports} />}
      bottomBar={
        <SubmitBar
          submission={formState.submission}
          submitLabel={t('reports.form.send')}
        />
      }>
      <ReportFormContent
        formState={formState}
        header={<EmergencyLine phone={municipality.emergencyPhone} />}
        footer={
          hasContent && (
            <Button
              variant="text"
              color="danger"
              icon="trash-outline"
              label={t('reports.discard.action')}
              onPress={confirmDiscard}
            />
          )
        }
      />
    </TabScreen>
  );
}
