import {useTranslation} from 'react-i18next';

import type {RootScreenProps} from '../../../navigation/routes';
import {useRootNavigation} from '../../../navigation/useRootNavigation';
import {usePlatform} from '../../../platform/PlatformContext';
import {Button} from '../../../ui/Button';
import {IconText} from '../../../ui/IconText';
import {PhotoTiles} from '../../../ui/images/PhotoTiles';
import {InfoRow} from '../../../ui/InfoRow';
import {MapPreview} from '../../../ui/map/MapPreview';
import {usePinDescription} from '../../../ui/map/usePinDescription';
import {MenuSection} from '../../../ui/MenuSection';
import {Panel} from '../../../ui/Panel';
import {FallbackScreen} from '../../../ui/screens/FallbackScreen';
import {ScrollContent} from '../../../ui/screens/ScrollContent';
import {StackScreen} from '../../../ui/screens/StackScreen';
import {Text} from '../../../ui/Text';
import {
  getPhotoPaths,
  isSubscription,
  type ListedReport,
} from '../data/localReport';
import {useListedReport} from '../data/useLocalReports';
import {ReportHeading} from '../ReportHeading';
import {ReportHistory} from '../ReportHistory';
import {ReportStateNotice} from './ReportStateNotice';
import {UnsubscribeButton} from './UnsubscribeButton';
import {useReportRefresh} from './useReportRefresh';
import {useReportSummary} from './useReportSummary';

function MyReportDetails({report}: {report: ListedReport}) {
  const {t} = useTranslation();
  const {files} = usePlatform();
  const navigation = useRootNavigation();
  const {refetch} = useReportRefresh();
  const {fields, privateFields, ownReport, status, subtitle} =
    useReportSummary(report);
  const location = usePinDescription(fields);
  const images = getPhotoPaths(report).map(path => ({uri: files.getUri(path)}));
  const {contactName, contactEmail} = privateFields ?? {};

  function renderAction() {
    if (isSubscription(report))
      return <UnsubscribeButton subscription={report} />;
    if (report.state !== 'draft') return null;
    return (
      <Button
        fill
        label={t('reports.form.editTitle')}
        onPress={() =>
          navigation.navigate('ReportDraftEditor', {localId: report.localId})
        }
      />
    );
  }

  return (
    <StackScreen title={t('reports.detail.title')} bottomBar={renderAction()}>
      <ScrollContent onRefresh={refetch}>
        <Panel>
          <ReportHeading
            category={fields.category}
            status={status}
            subtitle={subtitle}
          />
          {privateFields && <Text selectable>{privateFields.description}</Text>}
          {images.length > 0 && <PhotoTiles images={images} />}
        </Panel>
        <ReportStateNotice report={report} />
        {ownReport && (
          <Panel title={t('reports.detail.history')}>
            <ReportHistory entries={ownReport.history} />
          </Panel>
        )}
        <Panel
          title={t(
            privateFields
              ? 'reports.detail.location'
              : 'reports.detail.approximateLocation',
          )}>
          <MapPreview
            center={fields}
            accessibilityLabel={t('reports.detail.map')}
          />
          {location.description && (
            <IconText icon="location-outline" text={location.description} />
          )}
        </Panel>
        {contactName || contactEmail ? (
          <MenuSection title={t('reports.detail.contact')}>
            {contactName ? (
              <InfoRow icon="person-outline" text={contactName} />
            ) : null}
            {contactEmail ? (
              <InfoRow icon="mail-outline" text={contactEmail} />
            ) : null}
          </MenuSection>
        ) : null}
      </ScrollContent>
    </StackScreen>
  );
}

export function MyReportDetailScreen({
  route,
}: RootScreenProps<'MyReportDetail'>) {
  const reportQuery = useListedReport(route.params.localId);

  if (!reportQuery.data) return <FallbackScreen query={reportQuery} />;
  return <MyReportDetails report={reportQuery.data} />;
}
