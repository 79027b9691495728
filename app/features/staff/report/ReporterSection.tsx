import type {StaffReport} from '@townbell/domain/reports/staffReport';
import {useTranslation} from 'react-i18next';

import {useFormatter} from '../../../ui/format/useFormatter';
import {InfoRow} from '../../../ui/InfoRow';
import {useOpenUrl} from '../../../ui/links/useOpenUrl';
import {MenuSection} from '../../../ui/MenuSection';

export function ReporterSection({report}: {report: StaffReport}) {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const {formatDate} = useFormatter();
  const {contactName, contactEmail, erasedAt} = report;
  const subject = t('staff.report.mailSubject', {
    number: report.referenceNumber,
  });

  return (
    <MenuSection>
      {contactName ? (
        <InfoRow
          icon="person-outline"
          text={contactName}
          description={t('staff.report.reporter')}
        />
      ) : null}
      {contactEmail ? (
        <InfoRow
          icon="mail-outline"
          text={contactEmail}
          onPress={() =>
            openUrl(
              `mailto:${contactEmail}?subject=${encodeURIComponent(subject)}`,
            )
          }
        />
      ) : null}
      {!contactName && !contactEmail && (
        <InfoRow
          icon="person-outline"
          text={
            erasedAt
              ? t('staff.report.erasedOn', {date: formatDate(erasedAt)})
              : t('staff.report.anonymous')
          }
          description={t('staff.report.repliesInApp')}
        />
      )}
    </MenuSection>
  );
}
