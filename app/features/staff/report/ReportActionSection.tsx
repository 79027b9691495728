import type {
  ErasureScope,
  StaffReport,
} from '@townbell/domain/reports/staffReport';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {MenuRow} from '../../../ui/MenuRow';
import {MenuSection} from '../../../ui/MenuSection';
import {useActionSheet} from '../../../ui/sheets/useActionSheet';
import {showToast} from '../../../ui/showToast';
import {usePortalAction} from '../../portal/usePortalAction';

export function ReportActionSection({report}: {report: StaffReport}) {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const chooseAction = useActionSheet();
  const erasure = usePortalAction('staff', {
    write: (api, scope: ErasureScope) =>
      api.delete(`/reports/${report.id}/personal-data`, {query: {scope}}),
    onSuccess: () => showToast(t('staff.erasure.done')),
  });

  async function requestErasure() {
    const scope = await chooseAction({
      title: t('staff.erasure.action'),
      options: [
        {
          value: 'report',
          icon: 'document-outline',
          label: t('staff.erasure.report.label'),
        },
        {
          value: 'reporter',
          icon: 'documents-outline',
          label: t('staff.erasure.reporter.label'),
          description: t('staff.erasure.reporter.description'),
        },
      ],
    });
    if (scope === null) return;
    erasure.confirmAction(
      {
        title: t(`staff.erasure.${scope}.question`),
        message: t('staff.erasure.message'),
        confirmLabel: t('staff.erasure.confirm'),
      },
      scope,
    );
  }

  return (
    <MenuSection>
      <MenuRow
        icon="arrow-redo-outline"
        label={t('staff.forward.title')}
        onPress={() =>
          navigation.navigate('StaffReportForward', {reportId: report.id})
        }
      />
      {report.erasedAt === null && (
        <MenuRow
          icon="trash-outline"
          color="danger"
          trailing={null}
          label={t('staff.erasure.action')}
          isDisabled={erasure.isPending}
          onPress={() => void requestErasure()}
        />
      )}
    </MenuSection>
  );
}
