import type {StaffReport} from '@townbell/domain/reports/staffReport';
import {useTranslation} from 'react-i18next';

import {GlyphTile} from '../../../ui/GlyphTile';
import {RowCard} from '../../../ui/RowCard';
import {REPORT_CATEGORY_ICONS} from '../../reports/reportCategoryIcons';

/** Names the report that a form is about. */
export function ReportContextCard({report}: {report: StaffReport}) {
  const {t} = useTranslation();
  return (
    <RowCard
      title={t('reports.referenceNumber', {number: report.referenceNumber})}
      subtitle={report.description}
      leading={
        <GlyphTile
          icon={REPORT_CATEGORY_ICONS[report.category]}
          size={42}
          isRound
        />
      }
    />
  );
}
