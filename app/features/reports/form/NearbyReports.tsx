import {useMutation} from '@tanstack/react-query';
import {getDistanceM} from '@townbell/domain/geo/coordinates';
import type {NearbyReportQuery} from '@townbell/domain/reports/publicReport';
import {useTranslation} from 'react-i18next';

import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {useServices} from '../../../services/ServicesContext';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {getErrorMessage} from '../../../ui/format/getErrorMessage';
import {joinDetails} from '../../../ui/format/joinDetails';
import {useFormatter} from '../../../ui/format/useFormatter';
import {useConfirm} from '../../../ui/sheets/useConfirm';
import {showToast} from '../../../ui/showToast';
import {Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {useAnnouncement} from '../../../ui/useAnnouncement';
import {subscribeToReport} from '../data/reportSubscriptions';
import {useListedReports} from '../data/useLocalReports';
import {ReportHeading} from '../ReportHeading';
import {useNearbyReports} from './useNearbyReports';
import type {ReportFormState} from './useReportForm';

const MAX_SHOWN_COUNT = 3;

interface NearbyReportsProps {
  query: NearbyReportQuery;
  formState: ReportFormState;
}

/** Offers to subscribe to an open report in place of sending a duplicate. */
export function NearbyReports({
  query,
  formState: {form, discard, onFinish},
}: NearbyReportsProps) {
  const {t} = useTranslation();
  const {formatDistance, formatRelativeDate} = useFormatter();
  const services = useServices();
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const {reports, refetch} = useNearbyReports(query);
  const listedReports = useListedReports().data ?? [];
  const subscription = useMutation({
    mutationFn: (reportId: string) => subscribeToReport(services, reportId),
    async onSuccess() {
      if (!(await discard())) return;
      showToast(t('reports.toasts.subscribed'));
      onFinish();
    },
    onError(error) {
      showToast(getErrorMessage(error, t), 'error');
      void refetch();
    },
  });
  useAnnouncement(reports.length > 0 ? t('reports.nearby.title') : null);
  if (reports.length === 0) return null;

  async function confirmSubscription(reportId: string) {
    const {description, photoPaths} = form.getValues();
    const isEmpty = description.trim() === '' && photoPaths.length === 0;
    const isConfirmed =
      isEmpty ||
      (await confirm({
        title: t('reports.nearby.confirmTitle'),
        message: t('reports.nearby.confirmMessage'),
        confirmLabel: t('reports.nearby.confirm'),
      }));
    if (isConfirmed) subscription.mutate(reportId);
  }

  function renderAction(reportId: string) {
    const listedReport = listedReports.find(
      listed => listed.state === 'sent' && listed.report.id === reportId,
    );
    return listedReport ? (
      <Button
        variant="text"
        label={t('reports.nearby.alreadyListed')}
        onPress={() =>
          navigation.navigate('MyReportDetail', {localId: listedReport.localId})
        }
      />
    ) : (
      <Button
        variant="tinted"
        label={t('reports.nearby.sameProblem')}
        isPending={
          subscription.isPending && subscription.variables === reportId
        }
        isDisabled={subscription.isPending}
        onPress={() => void confirmSubscription(reportId)}
      />
    );
  }

  return (
    <Card tone="info" gap="md">
      <Stack gap="xxs">
        <Text variant="bodyStrong" color="info" headingLevel={2}>
          {t('reports.nearby.title')}
        </Text>
        <Text variant="small">{t('reports.nearby.message')}</Text>
      </Stack>
      {reports.slice(0, MAX_SHOWN_COUNT).map(report => (
        <Card key={report.id} gap="md">
          <ReportHeading
            category={report.category}
            status={report.status}
            subtitle={joinDetails(
              formatRelativeDate(report.createdAt),
              t('reports.nearby.distance', {
                distance: formatDistance(getDistanceM(query, report)),
              }),
            )}
          />
          {renderAction(report.id)}
        </Card>
      ))}
    </Card>
  );
}
