import {
  reportForwardInputSchema,
  STAFF_TEXT_MAX_LENGTH,
  type StaffReport,
  staffReportSchema,
} from '@townbell/domain/reports/staffReport';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {joinDetails} from '../../../ui/format/joinDetails';
import {SwitchField} from '../../../ui/forms/SwitchField';
import {TextField} from '../../../ui/forms/TextField';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {FallbackScreen} from '../../../ui/screens/FallbackScreen';
import {FormScreen} from '../../../ui/screens/FormScreen';
import {useStaffFormSubmit} from '../useStaffFormSubmit';
import {ReportContextCard} from './ReportContextCard';
import {useIdempotencyKey} from './useIdempotencyKey';
import {useStaffReport} from './useStaffReport';

function ForwardForm({report}: {report: StaffReport}) {
  const {t} = useTranslation();
  const form = useSchemaForm(reportForwardInputSchema, {
    recipientEmail: '',
    text: '',
    includesContact: false,
  });
  const idempotencyKey = useIdempotencyKey();
  const submission = useStaffFormSubmit(form, {
    write: (api, forwarding) =>
      api.post(
        `/reports/${report.id}/forward`,
        {...forwarding, idempotencyKey},
        staffReportSchema,
      ),
    successMessage: t('staff.forward.done'),
  });
  const contact = joinDetails(report.contactName, report.contactEmail);

  return (
    <FormScreen
      title={t('staff.forward.title')}
      form={form}
      submission={submission}
      submitLabel={t('staff.forward.submit')}>
      <ReportContextCard report={report} />
      <TextField
        control={form.control}
        name="recipientEmail"
        keypad="email"
        label={t('staff.forward.recipient')}
        hint={t('staff.forward.hint')}
      />
      <TextField
        isOptional
        multiline
        control={form.control}
        name="text"
        label={t('staff.forward.text')}
        maxLength={STAFF_TEXT_MAX_LENGTH}
      />
      {contact ? (
        <SwitchField
          control={form.control}
          name="includesContact"
          label={t('staff.forward.includesContact')}
          hint={contact}
        />
      ) : null}
    </FormScreen>
  );
}

export function ReportForwardScreen({
  route,
}: RootScreenProps<'StaffReportForward'>) {
  const reportQuery = useStaffReport(route.params.reportId);
  if (!reportQuery.data) return <FallbackScreen query={reportQuery} />;
  return <ForwardForm report={reportQuery.data} />;
}
