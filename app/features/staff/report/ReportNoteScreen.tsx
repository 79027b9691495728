import {
  reportNoteInputSchema,
  STAFF_TEXT_MAX_LENGTH,
  type StaffReport,
  staffReportSchema,
} from '@townbell/domain/reports/staffReport';
import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {TextField} from '../../../ui/forms/TextField';
import {useSchemaForm} from '../../../ui/forms/useSchemaForm';
import {FallbackScreen} from '../../../ui/screens/FallbackScreen';
import {FormScreen} from '../../../ui/screens/FormScreen';
import {useStaffFormSubmit} from '../useStaffFormSubmit';
import {ReportContextCard} from './ReportContextCard';
import {useIdempotencyKey} from './useIdempotencyKey';
import {useStaffReport} from './useStaffReport';

function NoteForm({report}: {report: StaffReport}) {
  const {t} = useTranslation();
  const form = useSchemaForm(reportNoteInputSchema, {text: ''});
  const idempotencyKey = useIdempotencyKey();
  const submission = useStaffFormSubmit(form, {
    write: (api, note) =>
      api.post(
        `/reports/${report.id}/notes`,
        {...note, idempotencyKey},
        staffReportSchema,
      ),
    successMessage: t('staff.note.done'),
  });

  return (
    <FormScreen
      title={t('staff.note.title')}
      form={form}
      submission={submission}
      submitLabel={t('staff.note.submit')}>
      <ReportContextCard report={report} />
      <TextField
        autoFocus
        multiline
        control={form.control}
        name="text"
        label={t('reports.history.note')}
        maxLength={STAFF_TEXT_MAX_LENGTH}
        hint={t('staff.note.hint')}
      />
    </FormScreen>
  );
}

export function ReportNoteScreen({route}: RootScreenProps<'StaffReportNote'>) {
  const reportQuery = useStaffReport(route.params.reportId);
  if (!reportQuery.data) return <FallbackScreen query={reportQuery} />;
  return <NoteForm report={reportQuery.data} />;
}
