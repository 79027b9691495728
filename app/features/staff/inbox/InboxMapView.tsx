import {
  type InboxFilter,
  inboxMapSchema,
} from '@townbell/domain/reports/staffReport';

import {usePortalQuery} from '../../../services/query/usePortalQuery';
import {Spinner} from '../../../ui/Spinner';
import {Stack} from '../../../ui/Stack';
import {ErrorState} from '../../../ui/states/ErrorState';
import {ReportPinMap} from './ReportPinMap';

import type {ReactElement} from 'react';
interface InboxMapViewProps {
  filter: InboxFilter;
  emptyState: ReactElement;
  onOpenReport: (reportId: string) => void;
}

export function InboxMapView({
  filter,
  emptyState,
  onOpenReport,
}: InboxMapViewProps) {
  const {data, error, refetch} = usePortalQuery(
    'staff',
    '/staff/reports/map',
    inboxMapSchema,
    {query: filter},
  );

  if (!data && error) return <ErrorState error={error} onRetry={refetch} />;
  if (!data)
    return (
      <Stack fill justify="center">
        <Spinner />
      </Stack>
    );
  if (data.items.length === 0) return emptyState;
  // The key fits the camera to the reports of each filter.
  return (
    <ReportPinMap
      key={JSON.stringify(filter)}
      pins={data.items}
      isTruncated={data.isTruncated}
      onOpenReport={onOpenReport}
    />
  );
}
