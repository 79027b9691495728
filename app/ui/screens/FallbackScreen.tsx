import {hasErrorCode} from '../../services/api/ApiError';
import {ErrorState} from '../states/ErrorState';
import type {QueryState} from '../states/queryState';
import {DetailSkeleton} from '../states/Skeleton';
import {UnavailableContentState} from '../states/UnavailableContentState';
import {ScrollContent} from './ScrollContent';
import {StackScreen} from './StackScreen';

function FallbackContent({isPending, error, refetch}: QueryState) {
  if (isPending) {
    return (
      <ScrollContent>
        <DetailSkeleton />
      </ScrollContent>
    );
  }
  const isMissing = !error || hasErrorCode(error, 'not_found');
  if (isMissing) return <UnavailableContentState />;
  return <ErrorState error={error} onRetry={refetch} />;
}

/** Stands in for a detail screen or an editor whose query has no data: it is loading, has failed or found nothing. */
export function FallbackScreen({
  query,
  title,
}: {
  query: QueryState;
  title?: string;
}) {
  return (
    <StackScreen title={title}>
      <FallbackContent
        isPending={query.isPending}
        error={query.error}
        refetch={query.refetch}
      />
    </StackScreen>
  );
}
