import type {StaffReport} from '@townbell/domain/reports/staffReport';
import {useMemo, useSyncExternalStore} from 'react';

import {useServices} from '../../../services/ServicesContext';
import {useFormatter} from '../../../ui/format/useFormatter';
import {PhotoTiles} from '../../../ui/images/PhotoTiles';
import {Panel} from '../../../ui/Panel';
import {Text} from '../../../ui/Text';
import {ReportHeading} from '../../reports/ReportHeading';
import {AffectedBadge} from '../inbox/AffectedBadge';

export function ReportOverviewPanel({report}: {report: StaffReport}) {
  const {platform, sessions, store} = useServices();
  const {formatRelativeDateTime} = useFormatter();
  const token = useSyncExternalStore(store.subscribe, sessions.staff.getToken);
  const photos = useMemo(
    () =>
      token === null
        ? []
        : report.photoUrls.map(photoUrl => ({
            uri: platform.apiUrl + photoUrl,
            headers: {Authorization: `Bearer ${token}`},
          })),
    [platform, report.photoUrls, token],
  );

  return (
    <Panel gap="md">
      <ReportHeading
        category={report.category}
        status={report.status}
        subtitle={formatRelativeDateTime(report.createdAt)}
      />
      <Text selectable>{report.description}</Text>
      {photos.length > 0 && <PhotoTiles images={photos} />}
      <AffectedBadge affectedCount={report.affectedCount} />
    </Panel>
  );
}
