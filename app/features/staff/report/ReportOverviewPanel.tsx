import type {StaffReport} from '@townbell/domain/reports/staffReport';
import {useTranslation} from 'react-i18next';

import {useFormatter} from '../../../ui/format/useFormatter';
import {PhotoTiles} from '../../../ui/images/PhotoTiles';
import {Panel} from '../../../ui/Panel';
import {Text} from '../../../ui/Text';
import {ReportHeading} from '../../reports/ReportHeading';
import {AffectedBadge} from '../inbox/AffectedBadge';
import {getStaffStatusLabel} from '../getStaffStatusLabel';
import {usePrivatePhotos} from './usePrivatePhotos';

export function ReportOverviewPanel({report}: {report: StaffReport}) {
  const {t} = useTranslation();
  const {formatRelativeDateTime} = useFormatter();
  const photos = usePrivatePhotos(report.photoUrls, 'full');

  return (
    <Panel gap="md">
      <ReportHeading
        category={report.category}
        status={report.status}
        statusLabel={getStaffStatusLabel(report.status, t)}
        subtitle={formatRelativeDateTime(report.createdAt)}
      />
      <Text selectable>{report.description}</Text>
      {photos.length > 0 && <PhotoTiles images={photos} />}
      <AffectedBadge affectedCount={report.affectedCount} />
    </Panel>
  );
}
