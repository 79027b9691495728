import {STAFF_SET_STATUSES} from '@townbell/domain/reports/reportStatus';
import {
  reportChangeSchema,
  STAFF_TEXT_MAX_LENGTH,
  type StaffReport,
  staffReportSchema,
} from '@townbell/domain/reports/staffReport';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {ChipField} from '../../../ui/forms/ChipField';
import {TextField} from '../../../ui/forms/TextField';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {FallbackScreen} from '../../../ui/screens/FallbackScreen';
import {FormScreen} from '../../../ui/screens/FormScreen';
import {REPORT_STATUS_GLYPHS} from '../../reports/ReportStatusBadge';
import {useStaffFormSubmit} from '../useStaffFormSubmit';
import {ReportContextCard} from './ReportContextCard';
import {useStaffReport} from './useStaffReport';

function ReplyForm({report}: {report: StaffReport}) {
  const {t} = useTranslation();
  const [initialStatus] = useState(report.status);
  const form = useSchemaForm(reportChangeSchema, {
    status: initialStatus === 'submitted' ? 'received' : initialStatus,
    staffReply: '',
  });
  const submission = useStaffFormSubmit(form, {
    // An unchanged status is left out, or a reply would undo a colleague's newer change.
    write: (api, {status, staffReply}) =>
      api.patch(
        `/reports/${report.id}`,
        {status: status === initialStatus ? undefined : status, staffReply},
        staffReportSchema,
      ),
    successMessage: t('staff.reply.done'),
  });
  const statusOptions = STAFF_SET_STATUSES.map(status => ({
    value: status,
    label: t(`reports.statuses.${status}`),
    icon: REPORT_STATUS_GLYPHS[status].icon,
  }));

  return (
    <FormScreen
      title={t('staff.reply.title')}
      form={form}
      submission={submission}
      submitLabel={t('staff.reply.submit')}>
      <ReportContextCard report={report} />
      <ChipField
        control={form.control}
        name="status"
        label={t('staff.reply.status')}
        options={statusOptions}
      />
      <TextField
        isOptional
        multiline
        control={form.control}
        name="staffReply"
        label={t('staff.reply.label')}
        maxLength={STAFF_TEXT_MAX_LENGTH}
        hint={t(
          report.contactEmail
            ? 'staff.reply.hintWithEmail'
            : 'staff.reply.hint',
        )}
      />
    </FormScreen>
  );
}

export function ReportReplyScreen({
  route,
}: RootScreenProps<'StaffReportReply'>) {
  const reportQuery = useStaffReport(route.params.reportId);
  if (!reportQuery.data) return <FallbackScreen query={reportQuery} />;
  return <ReplyForm report={reportQuery.data} />;
}
